import { DIETS, DRINKING_HABITS, LIFESTYLE_TAGS } from '@toran/domain/enums';
import { MAX_TAG_COUNT } from '@toran/domain/profileSchemas';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '../../../components/FormChipGroup';
import { useEnumOptions } from './useEnumOptions';

export function LifestyleFields({ control }) {
  const { t } = useTranslation();
  const dietOptions = useEnumOptions('profile.diet', DIETS);
  const drinkOptions = useEnumOptions('profileForm.drinks', DRINKING_HABITS);
  const smokeOptions = useEnumOptions('profileForm.smokes', [false, true]);
  const tagOptions = useEnumOptions('profile.tag', LIFESTYLE_TAGS);

  return (
    <>
      <FormChipGroup
        control={control}
        name="diet"
        label={t('profileForm.diet')}
        options={dietOptions}
      />
      <FormChipGroup
        control={control}
        name="drinks"
        label={t('profileForm.drinks.label')}
        options={drinkOptions}
      />
      <FormChipGroup
        control={control}
        name="smokes"
        label={t('profileForm.smokes.label')}
        options={smokeOptions}
      />
      <FormChipGroup
        control={control}
        name="lifestyleTags"
        label={t('profileForm.tags')}
        hint={t('profileForm.chooseUpTo', { maxCount: MAX_TAG_COUNT })}
        options={tagOptions}
        maxCount={MAX_TAG_COUNT}
        isMultiple
        isOptional
      />
    </>
  );
}
