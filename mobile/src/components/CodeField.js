import { normalizeDigits } from '@toran/domain/text';
import { useContext, useState } from 'react';
import { View } from 'react-native';

import { TextInputContext } from '../contexts/TextInputContext';
import { createStyles } from '../styles/createStyles';
import { Field } from './Field';
import { Text } from './Text';

const CODE_LENGTH = 6;

/**
 * A whole code in the newly inserted text replaces `previousCode`. That also skips the other
 * numbers of a pasted message, such as "valid for 10 minutes".
 */
function extractCodeDigits(text, previousCode) {
  const normalizedText = normalizeDigits(text);
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const wholeCode = insertedText.match(/\b\d{3}[ -]?\d{3}\b/)?.[0];
  return (wholeCode ?? normalizedText).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One transparent input covers the digit cells, so paste and one-time-code autofill work. */
export function CodeField({ label, value, onChangeText, onComplete, error, style, ...inputProps }) {
  const { Input } = useContext(TextInputContext);
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function handleChangeText(text) {
    const digits = extractCodeDigits(text, value);
    onChangeText(digits);
    if (digits.length === CODE_LENGTH && digits !== value) {
      onComplete?.(digits);
    }
  }

  return (
    <Field label={label} error={error} style={style}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, index === activeIndex && styles.active, error && styles.invalid]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS does not deliver touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
}));
