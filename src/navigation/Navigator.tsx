import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { isTab } from '@/components/layout/destinations';
import { Sidebar } from '@/components/layout/Sidebar';
import { joinDetails } from '@/helpers/text';
import { usePalette } from '@/theme/PaletteScope';
import { useIsDesk } from '@/theme/useIsDesk';

import { getCurrentDestination } from './getCurrentDestination';
import { createLinking } from './linking';
import { useNavigatorHandover } from './NavigatorHandover';
import type { RouteName, RouteParams, ScreenProps } from './routes';

export type Screens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

interface NavigatorProps {
  screens: Screens;
  initialRouteName: RouteName;
  hasSidebar?: boolean;
}

const Stack = createNativeStackNavigator<RouteParams>();

/** One stack holds all screens. Pages draw their own header and tab bar. */
export function Navigator({ screens, initialRouteName, hasSidebar }: NavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { background } = usePalette();
  const isDesk = useIsDesk();
  const handover = useNavigatorHandover();
  const containerRef = useNavigationContainerRef<RouteParams>();
  const [initialState] = useState(() => handover.getInitialState(initialRouteName));
  const routeNames = useMemo(() => Object.keys(screens) as RouteName[], [screens]);
  const linking = useMemo(
    () => createLinking(routeNames, initialRouteName, handover),
    [routeNames, initialRouteName, handover]
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );
  const recordRoute = (): void => handover.recordRoute(containerRef.getCurrentRoute());
  return (
    <NavigationContainer
      ref={containerRef}
      initialState={initialState}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: options => formatDocumentTitle(options?.title, t('appName')) }}
      onReady={recordRoute}
      onStateChange={recordRoute}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: isDesk || isTab(route.name) ? 'none' : 'default',
        })}
        layout={({ state, children }) =>
          renderLayout(state, children, Boolean(hasSidebar) && isDesk)
        }
        screenLayout={({ route, navigation, children }) =>
          renderScreenLayout(
            children,
            route.name === initialRouteName ? undefined : navigation.goBack
          )
        }>
        {routeNames.map(name => (
          <Stack.Screen key={name} name={name} component={screens[name] as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function formatDocumentTitle(screenTitle: string | undefined, appName: string): string {
  return joinDetails(screenTitle !== appName && screenTitle, appName);
}

function renderLayout(
  state: Pick<NavigationState, 'routes'>,
  stack: ReactNode,
  hasSidebar: boolean
): ReactElement {
  const routeNames = state.routes.map(route => route.name);
  return (
    <View className="flex-1 flex-row">
      {hasSidebar && <Sidebar current={getCurrentDestination(routeNames)} />}
      <View className="flex-1">{stack}</View>
    </View>
  );
}

function renderScreenLayout(screen: ReactNode, onBack: (() => void) | undefined): ReactElement {
  return <ErrorBoundary onBack={onBack}>{screen}</ErrorBoundary>;
}
