import { Children } from 'react';
import { Dimensions, Text as NativeText } from 'react-native';

import { getFontStyle, getMaxFontScale } from '../styles/getFontStyle';
import { TYPOGRAPHY } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';

/** `variant` is a key of `TYPOGRAPHY`; `color` is the name of a colour token. */
export function Text({ variant = 'body', color, align, style, children, ...textProps }) {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  const plainText = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant, plainText, Dimensions.get('window').width)}
      style={[
        getFontStyle(variant, plainText),
        { color: colors[color ?? typography.color ?? 'text'], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {children}
    </NativeText>
  );
}
