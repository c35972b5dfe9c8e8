import { configureFonts, DefaultTheme } from 'react-native-paper';

import { TYPOGRAPHY } from './theme';

// Paper's Babel plugin cannot isolate MD3DarkTheme or MD3LightTheme; either bundles every component.
export function createPaperTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: TYPOGRAPHY.body.fontFamily } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondary: colors.secondary,
      onSecondary: colors.onSecondary,
      secondaryContainer: colors.secondaryTint,
      onSecondaryContainer: colors.secondary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorTint,
      onErrorContainer: colors.error,
    },
  };
}
