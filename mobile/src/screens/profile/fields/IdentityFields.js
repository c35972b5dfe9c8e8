import { GENDERS } from '@toran/domain/enums';
import { MAX_LENGTH } from '@toran/domain/limits';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '../../../components/FormChipGroup';
import { FormTextField } from '../../../components/FormTextField';
import { BirthDateField } from './BirthDateField';
import { useEnumOptions } from './useEnumOptions';

export function IdentityFields({ control }) {
  const { t } = useTranslation();
  const genderOptions = useEnumOptions('profile.gender', GENDERS);

  return (
    <>
      <FormTextField
        control={control}
        name="firstName"
        label={t('profileForm.firstName.label')}
        hint={t('profileForm.firstName.hint')}
        maxLength={MAX_LENGTH.firstName}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField control={control} />
      <FormChipGroup
        control={control}
        name="gender"
        label={t('profileForm.gender')}
        options={genderOptions}
      />
    </>
  );
}
