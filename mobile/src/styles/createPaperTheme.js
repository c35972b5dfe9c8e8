import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { TYPOGRAPHY } from './theme';

export function createPaperTheme({ colors, isDark }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: TYPOGRAPHY.body.fontFamily } }),
    colors: {
      ...baseTheme.colors,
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
