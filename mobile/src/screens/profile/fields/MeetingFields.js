import { GENDERS } from '@toran/domain/enums';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '../../../components/FormChipGroup';
import { LocationField } from './LocationField';
import { useEnumOptions } from './useEnumOptions';

/** Whom the member would like to meet, and where. */
export function MeetingFields({ control }) {
  const { t } = useTranslation();
  const seekingOptions = useEnumOptions('profile.seeking', GENDERS);

  return (
    <>
      <FormChipGroup
        control={control}
        name="seeking"
        label={t('profileForm.seeking')}
        options={seekingOptions}
        isMultiple
      />
      <LocationField control={control} />
    </>
  );
}
