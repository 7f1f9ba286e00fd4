import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function registerRoot(appName: string, children: ReactNode): void {
  AppRegistry.registerComponent(appName, () => () => (
    <GestureHandlerRootView>{children}</GestureHandlerRootView>
  ));
}
