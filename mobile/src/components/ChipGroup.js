import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { Chip } from './Chip';
import { Field } from './Field';

/** With `isMultiple`, `value` is an array of at most `maxCount` option values. */
export function ChipGroup({
  options,
  value,
  onChange,
  isMultiple = false,
  maxCount = Infinity,
  disabled = false,
  ...fieldProps
}) {
  const styles = useStyles();
  const selectedValues = isMultiple ? (value ?? []) : [value];
  const isFull = isMultiple && selectedValues.length >= maxCount;

  function selectValue(optionValue) {
    if (!isMultiple) {
      onChange(optionValue);
    } else if (selectedValues.includes(optionValue)) {
      onChange(selectedValues.filter(selectedValue => selectedValue !== optionValue));
    } else {
      onChange([...selectedValues, optionValue]);
    }
  }

  return (
    <Field {...fieldProps}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={fieldProps.label}
        style={styles.chips}
      >
        {options.map(option => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={String(option.value)}
              role={isMultiple ? 'checkbox' : 'radio'}
              label={option.label}
              icon={option.icon}
              isSelected={isSelected}
              disabled={disabled || (isFull && !isSelected)}
              onPress={() => selectValue(option.value)}
            />
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
