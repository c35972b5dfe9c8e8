import { MAX_AGE, MIN_AGE } from '@toran/domain/age';
import { DEFAULT_DISCOVER_FILTERS, DISTANCE_STEPS_KM } from '@toran/domain/discoverFilters';
import { DIETS, TRADITIONS } from '@toran/domain/enums';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/Field';
import { RangeSlider } from '../../components/RangeSlider';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { formatAgeFilter } from './filterText';

// The upper thumb at this age means "no upper limit".
const SLIDER_MAX_AGE = 70;

function AgeField({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('discover.filters.age', { range: formatAgeFilter(t, filters) })}>
      <RangeSlider
        min={MIN_AGE}
        max={SLIDER_MAX_AGE}
        range={[filters.minAge, Math.min(filters.maxAge, SLIDER_MAX_AGE)]}
        lowLabel={t('discover.filters.minAge')}
        highLabel={t('discover.filters.maxAge')}
        onChange={([minAge, maxAge]) =>
          onChange({ minAge, maxAge: maxAge === SLIDER_MAX_AGE ? MAX_AGE : maxAge })
        }
      />
    </Field>
  );
}

/** Edits `draft`, which takes effect only through `onApply`. */
export function FilterSheet({ isOpen, draft, onChangeDraft, onApply, onClose }) {
  const { t } = useTranslation();
  const updateDraft = changes => onChangeDraft({ ...draft, ...changes });
  const createOptions = (values, labelKey) =>
    values.map(value => ({ value, label: t(`${labelKey}.${value}`) }));
  const distanceOptions = [
    ...DISTANCE_STEPS_KM.map(distanceKm => ({
      value: distanceKm,
      label: t('discover.filters.kilometres', { distanceKm }),
    })),
    { value: null, label: t('discover.filters.anywhere') },
  ];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('discover.filters.title')}
      footer={
        <ButtonRow>
          <Button
            variant="neutral"
            label={t('discover.filters.reset')}
            onPress={() => onChangeDraft(DEFAULT_DISCOVER_FILTERS)}
          />
          <Button label={t('discover.filters.apply')} onPress={onApply} />
        </ButtonRow>
      }
    >
      <ChipGroup
        label={t('discover.filters.distance')}
        options={distanceOptions}
        value={draft.maxDistanceKm}
        onChange={maxDistanceKm => updateDraft({ maxDistanceKm })}
      />
      <SwitchRow
        title={t('discover.filters.myCityOnly')}
        caption={t('discover.filters.myCityOnlyCaption')}
        value={draft.isMyCityOnly}
        onValueChange={isMyCityOnly => updateDraft({ isMyCityOnly })}
      />
      <AgeField filters={draft} onChange={updateDraft} />
      <ChipGroup
        isMultiple
        label={t('discover.filters.tradition')}
        options={createOptions(TRADITIONS, 'profile.tradition')}
        value={draft.traditions}
        onChange={traditions => updateDraft({ traditions })}
      />
      <ChipGroup
        isMultiple
        label={t('discover.filters.diet')}
        options={createOptions(DIETS, 'profile.diet')}
        value={draft.diets}
        onChange={diets => updateDraft({ diets })}
      />
    </Sheet>
  );
}
