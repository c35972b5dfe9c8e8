import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';

export function NewPasswordField(props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="password"
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      secureTextEntry
      autoComplete="new-password"
      autoCapitalize="none"
      {...props}
    />
  );
}
