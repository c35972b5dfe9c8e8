import { useContext, useState } from 'react';
import { View } from 'react-native';

import { TextInputContext } from '../contexts/TextInputContext';
import { createStyles } from '../styles/createStyles';
import { getFontStyle } from '../styles/getFontStyle';
import { useTheme } from '../styles/ThemeProvider';

/** The bordered text input that `TextField` and `SearchField` share. */
export function InputBox({ left, right, hasError, onFocus, onBlur, style, ...inputProps }) {
  const { Input } = useContext(TextInputContext);
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight, ...fontStyle } = getFontStyle(
    'body',
    inputProps.value || inputProps.placeholder
  );

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        inputProps.editable === false && styles.readOnly,
        style,
      ]}
    >
      {left}
      <Input
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          fontStyle,
          inputProps.multiline && [styles.multiline, { lineHeight }],
        ]}
        {...inputProps}
      />
      {right}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  readOnly: { backgroundColor: colors.surfaceMuted },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
}));
