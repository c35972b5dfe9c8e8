import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Text } from './Text';

const FLOWER_CENTERS = [
  [20.5, 30],
  [25.5, 34.5],
  [32, 36],
  [38.5, 34.5],
  [43.5, 30],
];

export function Logo({ size = 36, hasWordmark = false, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
        <Path
          d="M13 56V31C13 19 24 16 32 7C40 16 51 19 51 31V56"
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {FLOWER_CENTERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={3.2} fill={colors.marigold} />
        ))}
        <Path d="M32 40C36 43 35.5 48 32 52C28.5 48 28 43 32 40Z" fill={colors.marigold} />
      </Svg>
      {hasWordmark && <Text variant="wordmark">{t('app.name')}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
