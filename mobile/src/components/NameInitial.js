import { StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_NAMES = ['primary', 'secondary', 'accent'];

function getToneName(name) {
  const checksum = Array.from(name).reduce(
    (sum, character, index) => sum + (index + 1) * character.codePointAt(0),
    0
  );
  return TONE_NAMES[checksum % TONE_NAMES.length];
}

/** Fills its parent with the first letter of `name` on a tint. `size` is the parent's width. */
export function NameInitial({ name, size }) {
  const { colors, tones } = useTheme();
  const [initial] = Array.from(name ?? '');
  const { background, foreground } = tones[initial ? getToneName(name) : 'neutral'];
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
