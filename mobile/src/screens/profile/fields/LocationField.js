import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Footnote } from '../../../components/Footnote';
import { SelectField } from '../../../components/SelectField';
import { useDeviceCity } from '../../../hooks/cities/useDeviceCity';
import { useFormField } from '../../../hooks/useFormField';
import { CitySheet } from '../CitySheet';

export function LocationField({ control }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField({ control, name: 'location' });
  const [isOpen, setIsOpen] = useState(false);
  const deviceCity = useDeviceCity();

  function closeSheet() {
    // A position that arrives later must not replace a city chosen by name.
    deviceCity.reset();
    setIsOpen(false);
  }

  function selectCity(city, geoHash = null) {
    onChange({ cityId: city.id, name: city.name, geoHash });
  }

  function selectDeviceCity() {
    deviceCity.mutate(undefined, {
      onSuccess({ city, geoHash }) {
        selectCity(city, geoHash);
        setIsOpen(false);
      },
    });
  }

  return (
    <>
      <SelectField
        label={t('profileForm.city.label')}
        placeholder={t('profileForm.city.placeholder')}
        icon="location-outline"
        value={value?.name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <CitySheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('profileForm.city.label')}
        onSelect={selectCity}
      >
        <Button
          variant="tonal"
          icon="navigate"
          label={t('profileForm.city.useLocation')}
          isLoading={deviceCity.isPending}
          onPress={selectDeviceCity}
        />
        <ErrorNotice error={deviceCity.error} />
        <Footnote icon="lock-closed-outline" text={t('profileForm.city.privacy')} />
      </CitySheet>
    </>
  );
}
