import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../contexts/ServicesContext';
import { TextInputContext } from '../contexts/TextInputContext';
import { useBackButton } from '../hooks/useBackButton';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { createStyles } from '../styles/createStyles';
import { useTheme } from '../styles/ThemeProvider';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetProvider';
import { Text } from './Text';
import { useToastDismissal } from './ToastProvider';

// The library's backdrop, background and handle have English-only accessibility labels.
const NO_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...NO_ACCESSIBILITY_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetContent({ title, message, footer, onClose, children }) {
  const { t } = useTranslation();
  const { SheetTextInput } = useServices();
  const styles = useStyles();

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.content}
    >
      <View>
        <View style={styles.titleRow}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textSecondary"
            onPress={() => onClose()}
            style={styles.closeButton}
          />
        </View>
        {message ? <Text variant="secondary">{message}</Text> : null}
      </View>
      <TextInputContext value={{ Input: SheetTextInput }}>{children}</TextInputContext>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

function PresentedSheet({ onClose, ...contentProps }) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const modalRef = useRef(null);
  const topInset = insets.top + spacing.xl;
  useSheetRegistration();
  useBackButton(onClose);
  // An earlier toast would cover the sheet's buttons.
  useToastDismissal();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  // The library also reports the dismissal that follows unmounting. Calling `onClose` then could
  // close the next sheet that the parent opened.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...NO_ACCESSIBILITY_PROPS}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset}
      keyboardBlurBehavior="restore"
      // Over-drag reserves padding below the content, which a focused field scrolls into view.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.screen }}
      >
        {/* The content renders in a portal, outside the screen's contexts. */}
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <SheetContent onClose={onClose} {...contentProps} />
          </NavigationRouteContext>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal bottom sheet. Its content is mounted while `isOpen` is true and its screen has focus. */
export function Sheet({ isOpen, ...sheetProps }) {
  const isScreenFocused = useIsScreenFocused();
  return isOpen && isScreenFocused ? <PresentedSheet {...sheetProps} /> : null;
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  background: {
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    borderWidth: isDark ? 1 : 0,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, paddingVertical: spacing.sm },
  closeButton: { marginRight: -spacing.md },
  footer: { gap: 10, paddingTop: spacing.xs },
}));
