import { MAX_LENGTH } from '@toran/domain/limits';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/FormTextField';

export function BioField({ control }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="bio"
      label={t('profileForm.bio.label')}
      placeholder={t('profileForm.bio.placeholder')}
      maxLength={MAX_LENGTH.bio}
      multiline
      isOptional
    />
  );
}
