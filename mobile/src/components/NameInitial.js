import { StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_NAMES = ['primary', 'secondary', 'accent'];

/** Fills its parent with the first letter of `name` on a tint. `size` is the parent's width. */
export function NameInitial({ name, size }) {
  const { colors, tones } = useTheme();
  const [initial] = Array.from(name ?? '');
  const toneName = initial ? TONE_NAMES[initial.codePointAt(0) % TONE_NAMES.length] : 'neutral';
  const { background, foreground } = tones[toneName];
  const fontSize = Math.round(size * 0.42);

  return (
    <View aria-hidden style={[styles.fill, { backgroundColor: colors[background] }]}>
      {initial ? (
        <Text
          variant="heading"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.5 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.5} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
