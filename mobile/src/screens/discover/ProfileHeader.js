import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';

/** Buttons over the main photo. With `isOpaque`, a bar with `title` fades in behind them. */
export function ProfileHeader({ title, isOpaque, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { durations } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: durations.short }),
  }));
  const buttonProps = isOpaque ? {} : { variant: 'surface', style: styles.raisedButton };

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.statusBarBackdrop, { height: top }]} />
      <Animated.View style={[styles.bar, fadeStyle]} />
      <View style={styles.row}>
        <IconButton
          {...buttonProps}
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {isOpaque && (
          <Text variant="headerName" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
        {onOpenMenu && (
          <IconButton
            {...buttonProps}
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  // Keeps the status bar legible over the photo.
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.7,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  raisedButton: { borderRadius: radii.full, boxShadow: shadows.raised },
}));
