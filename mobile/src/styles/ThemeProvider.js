import AsyncStorage from '@react-native-async-storage/async-storage';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './createPaperTheme';
import { THEMES } from './theme';

export const APPEARANCES = ['system', 'light', 'dark'];

const APPEARANCE_STORAGE_KEY = 'appearance';
const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Ionicons name={name} color={color} size={size} />,
};

const ThemeContext = createContext(THEMES.light);
const AppearanceContext = createContext(null);

/** Provides the theme that the stored appearance and the device's colour scheme select. */
export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(APPEARANCE_STORAGE_KEY).then(
      storedValue => setAppearance(APPEARANCES.includes(storedValue) ? storedValue : 'system'),
      () => setAppearance('system')
    );
  }, []);

  const appearanceState = useMemo(
    () => ({
      appearance,
      changeAppearance(nextAppearance) {
        setAppearance(nextAppearance);
        return AsyncStorage.setItem(APPEARANCE_STORAGE_KEY, nextAppearance);
      },
    }),
    [appearance]
  );
  const theme = THEMES[appearance] ?? THEMES[systemScheme];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  // Rendering before the stored appearance loads would flash the wrong theme.
  if (appearance === null) {
    return null;
  }
  return (
    <AppearanceContext value={appearanceState}>
      <ThemeContext value={theme}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </ThemeContext>
    </AppearanceContext>
  );
}

/** Applies `scheme`, a key of `THEMES`, to a subtree. Without `scheme` it changes nothing. */
export function ThemeScope({ scheme, children }) {
  const parentTheme = useTheme();
  return <ThemeContext value={THEMES[scheme] ?? parentTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `{ appearance, changeAppearance }`, where `appearance` is one of `APPEARANCES`. */
export function useAppearance() {
  return useContext(AppearanceContext);
}
