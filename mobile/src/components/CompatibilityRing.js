import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../styles/ThemeProvider';
import { Text } from './Text';

const STROKE_WIDTH = 4;

export function CompatibilityRing({ percent, size = 52, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.percentCompatible', { percent })}
      style={[styles.ring, { width: size, height: size }, style]}
    >
      <Svg width={size} height={size} style={styles.circles}>
        <Circle {...circleProps} stroke={colors.border} />
        <Circle
          {...circleProps}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[(circumference * percent) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text variant="ringLabel">{t('common.percent', { percent })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  circles: { position: 'absolute' },
});
