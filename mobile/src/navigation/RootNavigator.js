import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetProvider } from '../components/SheetProvider';
import { usePendingRoute } from '../contexts/PendingRouteContext';
import { useSession } from '../contexts/SessionContext';
import { useTheme } from '../styles/ThemeProvider';
import { AUDIENCE } from './audiences';
import { listOverlays, listScreens } from './routeTable';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const HOME_ROUTE_BY_AUDIENCE = {
  [AUDIENCE.SIGNED_OUT]: 'Welcome',
  [AUDIENCE.ONBOARDING]: 'Onboarding',
  [AUDIENCE.SUSPENDED]: 'Suspended',
  [AUDIENCE.MEMBER]: 'Tabs',
  [AUDIENCE.FAMILY]: 'Tabs',
  [AUDIENCE.MODERATOR]: 'Tabs',
};

function useOpenPendingRoute(navigationRef, { audience, isReady }) {
  const { pendingRoute, setPendingRoute } = usePendingRoute();

  useEffect(() => {
    if (!isReady || !pendingRoute || pendingRoute.originAudience === audience) return;
    if (!navigationRef.getRootState().routeNames.includes(pendingRoute.name)) return;
    navigationRef.navigate(pendingRoute.name, pendingRoute.params, { pop: true });
    setPendingRoute(null);
  }, [navigationRef, isReady, audience, pendingRoute, setPendingRoute]);
}

function AudienceNavigator({ audience }) {
  const { t } = useTranslation();
  const { navigationTheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const homeRouteName = HOME_ROUTE_BY_AUDIENCE[audience];
  useOpenPendingRoute(navigationRef, { audience, isReady });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>
        <Stack.Navigator
          initialRouteName={homeRouteName}
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            animation: isMotionReduced ? 'none' : 'slide_from_right',
          }}
        >
          {homeRouteName === 'Tabs' && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {listScreens(audience).map(({ name, component, options, getId }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
              getId={getId}
            />
          ))}
        </Stack.Navigator>
      </SheetProvider>
      {isReady &&
        listOverlays(audience).map(({ component: Overlay }, index) => <Overlay key={index} />)}
    </NavigationContainer>
  );
}

/** A change of audience discards the navigation history. */
export function RootNavigator() {
  const { audience } = useSession();
  return <AudienceNavigator key={audience} audience={audience} />;
}
