import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';

/** Returns a hook that provides the style sheet `buildStyles(theme)`, built once per theme. */
export function createStyles(buildStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
