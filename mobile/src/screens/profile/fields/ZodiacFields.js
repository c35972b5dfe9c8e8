import { ZODIAC_SIGNS } from '@toran/domain/enums';
import { ZODIAC_METHODS } from '@toran/domain/profileForm';
import { getSunSign } from '@toran/domain/sunSign';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChipGroup } from '../../../components/FormChipGroup';
import { FormOptionGroup } from '../../../components/FormOptionGroup';
import { MoonSignFields } from './MoonSignFields';
import { useEnumOptions } from './useEnumOptions';

const ICON_BY_METHOD = {
  birthDetails: 'moon-outline',
  manual: 'sparkles-outline',
  none: 'remove-circle-outline',
};

function SignField({ control, birthDate }) {
  const { t } = useTranslation();
  const sunSign = getSunSign(birthDate);
  const options = useEnumOptions('profile.zodiac', [
    sunSign,
    ...ZODIAC_SIGNS.filter(sign => sign !== sunSign),
  ]);

  return (
    <FormChipGroup
      control={control}
      name="zodiac.sign"
      label={t('profileForm.zodiac.sign')}
      hint={t('profileForm.zodiac.sunSignHint', { sign: t(`profile.zodiac.${sunSign}`) })}
      options={options.map(option =>
        option.value === sunSign ? { ...option, icon: 'sunny-outline' } : option
      )}
    />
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
