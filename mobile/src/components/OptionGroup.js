import { View } from 'react-native';

import { useTheme } from '../styles/ThemeProvider';
import { Field } from './Field';
import { OptionCard } from './OptionCard';

export function OptionGroup({ options, value, onChange, disabled, ...fieldProps }) {
  const { spacing } = useTheme();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={{ gap: spacing.sm }}>
        {options.map(option => (
          <OptionCard
            key={String(option.value)}
            label={option.label}
            caption={option.caption}
            icon={option.icon}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
