import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isDestination, isTab } from '@/components/layout/destinations';
import { Sidebar } from '@/components/layout/Sidebar';
import { usePalette } from '@/theme/PaletteScope';
import { useIsDesk } from '@/theme/useIsDesk';

import { createLinking } from './linking';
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
  const routeNames = useMemo(() => Object.keys(screens) as RouteName[], [screens]);
  const linking = useMemo(
    () => createLinking(routeNames, initialRouteName),
    [routeNames, initialRouteName]
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('appName') }}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: isDesk || isTab(route.name) ? 'none' : 'default',
        })}
        layout={({ state, children }) =>
          renderLayout(state, children, Boolean(hasSidebar) && isDesk)
        }>
        {routeNames.map(name => (
          <Stack.Screen key={name} name={name} component={screens[name] as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderLayout(
  state: Pick<NavigationState, 'routes'>,
  stack: ReactNode,
  hasSidebar: boolean
): ReactElement {
  const currentDestination = state.routes
    .map(route => route.name)
    .filter(isDestination)
    .pop();
  return (
    <View className="flex-1 flex-row">
      {hasSidebar && <Sidebar current={currentDestination ?? 'Home'} />}
      <View className="flex-1">{stack}</View>
    </View>
  );
}
