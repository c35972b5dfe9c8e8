import { parseTimeParts } from '@toran/domain/birthDetails';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { Footnote } from '../../../components/Footnote';
import { Notice } from '../../../components/Notice';
import { SelectField } from '../../../components/SelectField';
import { useFormField } from '../../../hooks/useFormField';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
import { CitySheet } from '../CitySheet';
import { BirthTimeField } from './BirthTimeField';

function MoonSignResult({ birthDetails }) {
  const { t } = useTranslation();
  const query = useOperationQuery('getMoonSign', birthDetails, { staleTime: Infinity });

  if (query.data) {
    return (
      <Notice
        tone="accent"
        icon="moon"
        title={t(`profile.zodiac.${query.data.zodiacSign}`)}
        message={t('profileForm.zodiac.result')}
      />
    );
  }
  if (query.error) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Notice
      icon="moon-outline"
      message={t(query.isPaused ? 'profileForm.zodiac.offline' : 'profileForm.zodiac.calculating')}
    />
  );
}

export function MoonSignFields({ control, birthDate }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const birthCity = useFormField({ control, name: 'zodiac.birthCity' });
  const birthTime = parseTimeParts(useWatch({ control, name: 'zodiac.timeParts' }));

  return (
    <>
      <BirthTimeField control={control} />
      <SelectField
        label={t('profileForm.birthPlace.label')}
        placeholder={t('profileForm.birthPlace.placeholder')}
        icon="location-outline"
        value={birthCity.value?.name}
        error={birthCity.error}
        onPress={() => setIsOpen(true)}
      />
      <CitySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('profileForm.birthPlace.label')}
        onSelect={city => birthCity.onChange({ cityId: city.id, name: city.name })}
      />
      {birthTime && birthCity.value && (
        <MoonSignResult
          birthDetails={{ birthDate, birthTime, birthCityId: birthCity.value.cityId }}
        />
      )}
      <Footnote icon="lock-closed-outline" text={t('profileForm.zodiac.privacy')} />
    </>
  );
}
