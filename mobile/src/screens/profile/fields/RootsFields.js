import { INTENTS, SPOKEN_LANGUAGES, TRADITIONS } from '@toran/domain/enums';
import { MAX_LENGTH } from '@toran/domain/limits';
import { MAX_LANGUAGE_COUNT } from '@toran/domain/profileSchemas';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '../../../components/FormChipGroup';
import { FormOptionGroup } from '../../../components/FormOptionGroup';
import { FormTextField } from '../../../components/FormTextField';
import { useFormField } from '../../../hooks/useFormField';
import { ChoiceField } from './ChoiceField';
import { useEnumOptions } from './useEnumOptions';

const ICON_BY_INTENT = {
  match: 'heart-outline',
  friends: 'people-outline',
  community: 'home-outline',
};

export function RootsFields({ control }) {
  const { t } = useTranslation();
  const languages = useFormField({ control, name: 'languages' });
  const traditionOptions = useEnumOptions('profile.tradition', TRADITIONS);
  const languageOptions = useEnumOptions('profile.language', SPOKEN_LANGUAGES);
  const intentOptions = useEnumOptions('profile.intent', INTENTS).map(option => ({
    ...option,
    icon: ICON_BY_INTENT[option.value],
    caption: option.value === 'community' ? t('profileForm.intent.communityCaption') : undefined,
  }));

  return (
    <>
      <FormChipGroup
        control={control}
        name="tradition"
        label={t('profileForm.tradition')}
        options={traditionOptions}
      />
      <FormTextField
        control={control}
        name="community"
        label={t('profileForm.community.label')}
        placeholder={t('profileForm.community.placeholder')}
        maxLength={MAX_LENGTH.community}
        autoCapitalize="words"
        isOptional
      />
      <ChoiceField
        label={t('profileForm.languages.label')}
        placeholder={t('profileForm.languages.placeholder')}
        options={languageOptions}
        maxCount={MAX_LANGUAGE_COUNT}
        value={languages.value}
        onChange={languages.onChange}
        error={languages.error}
      />
      <FormOptionGroup
        control={control}
        name="intent"
        label={t('profileForm.intent.label')}
        options={intentOptions}
      />
    </>
  );
}
