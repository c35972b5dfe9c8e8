import { ZODIAC_SIGNS } from '@toran/domain/enums';
import { ZODIAC_METHODS } from '@toran/domain/profileForm';
import { getSunSign } from '@toran/domain/sunSign';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '../../../components/FormChipGroup';
import { FormOptionGroup } from '../../../components/FormOptionGroup';
import { Notice } from '../../../components/Notice';
import { MoonSignFields } from './MoonSignFields';
import { useEnumOptions } from './useEnumOptions';

const ICON_BY_METHOD = {
  birthDetails: 'moon-outline',
  manual: 'sparkles-outline',
  none: 'remove-circle-outline',
};

function SignField({ control, birthDate }) {
  const { t } = useTranslation();
  const options = useEnumOptions('profile.zodiac', ZODIAC_SIGNS);

  return (
    <>
      <Notice
        tone="accent"
        icon="sunny"
        message={t('profileForm.zodiac.sunSignHint', {
          sign: t(`profile.zodiac.${getSunSign(birthDate)}`),
        })}
      />
      <FormChipGroup
        control={control}
        name="zodiac.sign"
        label={t('profileForm.zodiac.sign')}
        options={options}
      />
    </>
  );
}

export function ZodiacFields({ control, birthDate }) {
  const method = useWatch({ control, name: 'zodiac.method' });
  const methodOptions = useEnumOptions('profileForm.zodiac.method', ZODIAC_METHODS).map(option => ({
    ...option,
    icon: ICON_BY_METHOD[option.value],
  }));

  return (
    <>
      <FormOptionGroup control={control} name="zodiac.method" options={methodOptions} />
      {method === 'birthDetails' && <MoonSignFields control={control} birthDate={birthDate} />}
      {method === 'manual' && <SignField control={control} birthDate={birthDate} />}
    </>
  );
}
