import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';

// The largest diaspora and home countries. Any other number is typed with its own + prefix.
const CALLING_CODE_BY_REGION = {
  IN: '+91',
  GB: '+44',
  US: '+1',
  CA: '+1',
  AU: '+61',
  NZ: '+64',
  LK: '+94',
  NP: '+977',
  AE: '+971',
  SG: '+65',
  MY: '+60',
  TH: '+66',
  KE: '+254',
  ZA: '+27',
  MU: '+230',
  FJ: '+679',
  DE: '+49',
  FR: '+33',
  IE: '+353',
  IT: '+39',
  NL: '+31',
};

/** Edits the `regionCode` and `address` fields of a form. */
export function PhoneField({ control, ...props }) {
  const { t } = useTranslation();
  const { field: regionField } = useController({ control, name: 'regionCode' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getRegionLabel(regionCode) {
    const callingCode = CALLING_CODE_BY_REGION[regionCode];
    if (!callingCode) return regionCode;
    return t('auth.regionWithCode', { region: t(`auth.regions.${regionCode}`), callingCode });
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectRegion(regionCode) {
    regionField.onChange(regionCode);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="globe-outline"
          title={getRegionLabel(regionField.value)}
          caption={t('auth.changeCountry')}
          onPress={openPicker}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="address"
        label={t('auth.mobileNumber')}
        inputMode="tel"
        autoComplete="tel"
        {...props}
      />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('auth.country')}
        message={t('auth.otherCountry')}
      >
        <ListGroup>
          {Object.keys(CALLING_CODE_BY_REGION).map(regionCode => (
            <RadioRow
              key={regionCode}
              title={getRegionLabel(regionCode)}
              isSelected={regionCode === regionField.value}
              onPress={() => selectRegion(regionCode)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
