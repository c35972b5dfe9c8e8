import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import brotherPortrait from '../../assets/portraits/brother.webp';
import fatherPortrait from '../../assets/portraits/father.webp';
import manPortrait from '../../assets/portraits/man.webp';
import motherPortrait from '../../assets/portraits/mother.webp';
import womanPortrait from '../../assets/portraits/woman.webp';
import { useTheme } from '../styles/ThemeProvider';
import { ArchFrame } from './ArchFrame';

// Widths are fractions of the illustration's width.
const VARIANTS = {
  welcome: [
    { source: motherPortrait, widthFraction: 0.275, heightRatio: 1.56 },
    { source: womanPortrait, widthFraction: 0.43, heightRatio: 1.52, outline: 'accent' },
    { source: manPortrait, widthFraction: 0.275, heightRatio: 1.56 },
  ],
  family: [
    { source: fatherPortrait, widthFraction: 0.29, heightRatio: 1.37 },
    { source: motherPortrait, widthFraction: 0.365, heightRatio: 1.4 },
    { source: brotherPortrait, widthFraction: 0.29, heightRatio: 1.37 },
  ],
};

/** A decorative illustration of three portraits in arches, at most `width` wide. */
export function PortraitTrio({ variant = 'welcome', width = 350, style }) {
  const { spacing } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const fittedWidth = Math.min(width, windowWidth - 2 * spacing.screen);

  return (
    <View aria-hidden style={[styles.row, { width: fittedWidth }, style]}>
      {VARIANTS[variant].map(({ source, widthFraction, heightRatio, outline }, index) => (
        <ArchFrame
          key={index}
          width={fittedWidth * widthFraction}
          height={fittedWidth * widthFraction * heightRatio}
          outline={outline}
          style={outline && styles.outlined}
        >
          <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        </ArchFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: 6,
  },
  outlined: { marginBottom: -6 },
});
