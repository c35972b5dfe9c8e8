import { StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/ThemeProvider';
import { ArchFrame } from './ArchFrame';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', size = 36, shape = 'square', style }) {
  const { colors, radii, tones } = useTheme();
  const { background, foreground } = tones[tone];
  const glyph = <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />;

  if (shape === 'arch') {
    return (
      <ArchFrame width={size} height={size * 1.14} tone={tone} style={style}>
        {glyph}
      </ArchFrame>
    );
  }
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: radii.sm,
    backgroundColor: colors[background],
  };
  return <View style={[styles.tile, tileStyle, style]}>{glyph}</View>;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
