import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { SelectField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';

/** A field whose many `options` open in a sheet. With `maxCount`, `value` is an array. */
export function ChoiceField({ options, value, onChange, maxCount, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isMultiple = Boolean(maxCount);
  const closeSheet = () => setIsOpen(false);
  const selectedLabels = options
    .filter(option => [value].flat().includes(option.value))
    .map(option => option.label);

  function handleChange(nextValue) {
    onChange(nextValue);
    if (!isMultiple) {
      closeSheet();
    }
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={selectedLabels.join(', ')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={fieldProps.label}
        message={isMultiple ? t('profileForm.chooseUpTo', { maxCount }) : undefined}
        footer={isMultiple ? <Button label={t('common.done')} onPress={closeSheet} /> : undefined}
      >
        <ChipGroup
          options={options}
          value={value}
          onChange={handleChange}
          isMultiple={isMultiple}
          maxCount={maxCount}
        />
      </Sheet>
    </>
  );
}
