import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const ERROR_TOAST_DURATION_MS = 6000;

const ToastContext = createContext(null);
const OffsetContext = createContext(() => {});
const SetToastContext = createContext(() => {});

function Toast({ toast, offsets }) {
  const { durations } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const message = toast.error ? getErrorMessage(toast.error) : toast.message;
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.layer, { bottom: Math.max(insets.bottom, ...offsets) }]}
    >
      <Animated.View
        accessible
        role={toast.error ? 'alert' : 'status'}
        entering={FadeInDown.duration(durations.short)}
        style={styles.toast}
      >
        {toast.error && <Icon name="alert-circle" size={20} color="background" />}
        <Text variant="label" color="background" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </KeyboardStickyView>
  );
}

/** Shows one toast at a time. A new toast replaces the current one, so repeats never stack. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [offsetById, setOffsetById] = useState({});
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
      <SetToastContext value={setToast}>
        <OffsetContext value={setOffsetById}>{children}</OffsetContext>
      </SetToastContext>
      {toast && <Toast toast={toast} offsets={Object.values(offsetById)} />}
    </ToastContext>
  );
}

/** Returns `{ showToast(message), showErrorToast(error) }`. */
export function useToast() {
  return useContext(ToastContext);
}

/** Keeps toasts above the bottom `offset` points of the window while the screen has focus. */
export function useToastOffset(offset) {
  const setOffsetById = useContext(OffsetContext);
  const isScreenFocused = useIsScreenFocused();
  const id = useId();

  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    setOffsetById(offsetById => ({ ...offsetById, [id]: offset }));
    return () => setOffsetById(({ [id]: _offset, ...otherOffsets }) => otherOffsets);
  }, [id, isScreenFocused, offset, setOffsetById]);
}

/** Dismisses the current toast when the calling component mounts. */
export function useToastDismissal() {
  const setToast = useContext(SetToastContext);
  useEffect(() => setToast(null), [setToast]);
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'none',
  },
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
