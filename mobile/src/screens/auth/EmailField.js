import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.emailAddress')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
