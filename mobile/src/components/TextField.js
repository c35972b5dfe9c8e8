import { getTextLength } from '@toran/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from './Field';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { Text } from './Text';

// A single-line field shows its counter only from this fraction of `maxLength`.
const COUNTER_THRESHOLD = 0.8;

/** Text over `maxLength` is kept and marked as an error, so that a long paste loses nothing. */
export function TextField({
  label,
  isLabelHidden = false,
  isOptional,
  hint,
  error,
  value,
  maxLength = Infinity,
  secureTextEntry = false,
  right,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const text = value ?? '';
  const textLength = getTextLength(text);
  const isTooLong = textLength > maxLength;
  const errorMessage = isTooLong ? t('validation.tooLong', { maxLength }) : error;
  const hasCounter =
    Number.isFinite(maxLength) &&
    (inputProps.multiline || textLength >= maxLength * COUNTER_THRESHOLD);

  const counter = hasCounter && (
    <Text variant="caption" color={isTooLong ? 'error' : 'textSecondary'}>
      {`${textLength}/${maxLength}`}
    </Text>
  );
  const revealButton = secureTextEntry && (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
      color="textSecondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      isOptional={isOptional}
      hint={hint}
      error={errorMessage}
      counter={counter}
      style={style}
    >
      <InputBox
        aria-label={label}
        accessibilityHint={errorMessage || hint}
        value={text}
        hasError={Boolean(errorMessage)}
        secureTextEntry={secureTextEntry && !isRevealed}
        right={right ?? revealButton}
        {...inputProps}
      />
    </Field>
  );
}
