import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppErrorBoundary } from './components/AppErrorBoundary';
import { OfflineBanner } from './components/OfflineBanner';
import { ToastProvider } from './components/ToastProvider';
import { AccountProvider } from './contexts/AccountContext';
import { PendingRouteProvider } from './contexts/PendingRouteContext';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionProvider } from './contexts/SessionContext';
import { useSignedInUserId } from './hooks/auth/useSignedInUserId';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/auth/LaunchScreen';
import { createApi } from './services/api';
import { createI18n } from './services/i18n';
import { createMemberSummaryLoader } from './services/memberSummaries';
import { watchDeviceState } from './services/network';
import { FONT_ASSETS } from './styles/fonts';
import { ThemeProvider } from './styles/ThemeProvider';

function SessionRoot() {
  const userId = useSignedInUserId();

  if (userId === undefined) return <LaunchScreen />;
  return (
    <AccountProvider key={userId} userId={userId}>
      <SessionProvider renderLoading={props => <LaunchScreen {...props} />}>
        <OfflineBanner>
          <RootNavigator />
        </OfflineBanner>
      </SessionProvider>
    </AccountProvider>
  );
}

/**
 * Returns the root component. `adapters` holds whatever differs by environment: `auth`, `db`,
 * `functions`, `fileService`, `shareService`, `screenCaptureGuard`, `pushService`, `callService`,
 * `locationService` and `SheetTextInput`.
 */
export function createApp(adapters) {
  const api = createApi(adapters.functions);
  const services = { api, memberSummaryLoader: createMemberSummaryLoader(api), ...adapters };
  SplashScreen.preventAutoHideAsync();

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const [i18n, setI18n] = useState(null);
    const isReady = Boolean(i18n) && (areFontsLoaded || Boolean(fontError));

    useEffect(() => {
      createI18n().then(setI18n);
      return watchDeviceState(services.db);
    }, []);
    useEffect(() => {
      if (isReady) SplashScreen.hideAsync();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <ServicesContext value={services}>
                <ThemeProvider>
                  <AppErrorBoundary>
                    <ToastProvider>
                      <PendingRouteProvider>
                        <SessionRoot />
                      </PendingRouteProvider>
                    </ToastProvider>
                  </AppErrorBoundary>
                </ThemeProvider>
              </ServicesContext>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
