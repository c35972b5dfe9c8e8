import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOnline } from '../hooks/useIsOnline';
import { createStyles } from '../styles/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';

function Banner({ topInset }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('common.offlineBanner');
  useAnnouncement(message);

  return (
    <View accessible role="status" style={[styles.banner, { marginTop: topInset }]}>
      <Icon name="cloud-offline-outline" size={16} color="background" />
      <Text variant="banner" color="background" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Shows a banner above `children` while offline. The banner then consumes the top inset. */
export function OfflineBanner({ children }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline]
  );

  return (
    <View style={styles.container}>
      {!isOnline && <Banner topInset={insets.top} />}
      <SafeAreaInsetsContext.Provider value={remainingInsets}>
        <View style={styles.container}>{children}</View>
      </SafeAreaInsetsContext.Provider>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 7,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
