import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { ArchFrame } from './ArchFrame';
import { Button } from './Button';
import { Garland } from './Garland';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  tone = 'primary',
  hasGarland = true,
  children,
  style,
}) {
  const { tones } = useTheme();
  const styles = useStyles();
  const iconColor = tones[tone].foreground;

  return (
    <View style={[styles.container, style]}>
      {hasGarland ? (
        <ArchFrame width={150} height={190} tone={tone}>
          <Garland swagWidth={75} style={styles.garland} />
          <Icon name={icon} size={44} color={iconColor} style={styles.iconBelowGarland} />
        </ArchFrame>
      ) : (
        <ArchFrame width={128} height={156} tone={tone}>
          <Icon name={icon} size={56} color={iconColor} />
        </ArchFrame>
      )}
      <View style={styles.texts}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {onAction && (
        <Button
          label={actionLabel}
          variant="tonal"
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingVertical: spacing.xxl,
  },
  garland: { position: 'absolute', top: 38, left: 0 },
  iconBelowGarland: { marginTop: 76 },
  texts: { width: '100%', maxWidth: 296, gap: spacing.xs },
  action: { minWidth: 200 },
}));
