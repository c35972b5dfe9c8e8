import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOnline } from '../hooks/useIsOnline';
import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const ERROR_TOAST_DURATION_MS = 6000;

const ToastContext = createContext(null);

// Below the header, a toast covers neither the pinned buttons nor the keyboard.
function Toast({ toast }) {
  const { durations } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const message = toast.error ? getErrorMessage(toast.error) : toast.message;
  useAnnouncement(message);

  return (
    <View style={[styles.layer, { top: insets.top }, !isOnline && styles.belowOfflineBanner]}>
      <Animated.View
        accessible
        role={toast.error ? 'alert' : 'status'}
        entering={FadeInUp.duration(durations.short)}
        style={styles.toast}
      >
        {toast.error && <Icon name="alert-circle" size={20} color="background" />}
        <Text variant="label" color="background" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

/** Shows one toast at a time. A new toast replaces the current one, so repeats never stack. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showToast: message => setToast({ message }),
      showErrorToast: error => setToast({ error }),
    }),
    []
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.error ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast toast={toast} />}
    </ToastContext>
  );
}

/** Returns `{ showToast(message), showErrorToast(error) }`. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingTop: sizes.header,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'none',
  },
  belowOfflineBanner: { marginTop: spacing.xxl },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.photo,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
}));
