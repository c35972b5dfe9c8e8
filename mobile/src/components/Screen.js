import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useRefreshControlProps } from '../hooks/useRefreshControlProps';
import { createStyles } from '../styles/createStyles';
import { ThemeScope, useTheme } from '../styles/ThemeProvider';
import { useToastOffset } from './ToastProvider';

const SCHEME_BY_BACKGROUND = { brand: 'brand', sacred: 'dark', dark: 'dark' };
// Leaves room for a field's error message between the caret and the footer or keyboard.
const CARET_MARGIN = 48;

function LightStatusBar() {
  return useIsScreenFocused() ? <StatusBar style="light" /> : null;
}

// Content fades out above the footer, so that a partly hidden line reads as scrollable.
function FooterFade() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
  );
}

function ScrollingContent({ scrollRef, onScroll, onRefresh, footerHeight, style, children }) {
  const styles = useStyles();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      onScroll={onScroll}
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      bottomOffset={footerHeight + CARET_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
      style={styles.scrollView}
      contentContainerStyle={style}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

function ScreenLayout({
  header,
  footer,
  background,
  isScrollable = true,
  isPadded = true,
  hasTopInset = true,
  contentStyle,
  style,
  scrollRef,
  onScroll,
  onRefresh,
  children,
}) {
  const { gradients, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [measuredFooterHeight, setFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;

  const gradient = gradients[background];
  // The tab bar is in the layout flow and already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const insetStyle = { paddingTop: hasTopInset ? insets.top : 0, paddingBottom: bottomInset };
  const sharedContentStyle = [isPadded && styles.padded, contentStyle];
  useToastOffset((tabBarHeight ?? bottomInset) + footerHeight);

  return (
    <View style={[styles.screen, insetStyle, style]}>
      {gradient && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
      {header}
      {isScrollable ? (
        <ScrollingContent
          scrollRef={scrollRef}
          onScroll={onScroll}
          onRefresh={onRefresh}
          footerHeight={footerHeight}
          style={[styles.scrollingContent, sharedContentStyle]}
        >
          {children}
        </ScrollingContent>
      ) : (
        <View style={[styles.fixedContent, sharedContentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: (tabBarHeight ?? bottomInset) + spacing.xs }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, !gradient && styles.opaque]}
          >
            {isScrollable && !gradient && <FooterFade />}
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/**
 * The frame of every screen: safe areas, a fixed `header`, content that scrolls clear of the
 * keyboard, and a pinned `footer`. `background` is 'default', 'brand', 'sacred' or 'dark'.
 */
export function Screen({ background = 'default', ...layoutProps }) {
  const scheme = SCHEME_BY_BACKGROUND[background];
  return (
    <ThemeScope scheme={scheme}>
      {scheme && <LightStatusBar />}
      <ScreenLayout background={background} {...layoutProps} />
    </ThemeScope>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // A modal focuses its first element on opening, which would outline the whole screen.
  scrollView: { outlineStyle: 'solid', outlineWidth: 0 },
  scrollingContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  padded: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  footer: {
    gap: 10,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  opaque: { backgroundColor: colors.background },
}));
