import { focusManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Appearance, AppRegistry, AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePreferences } from '../preferences.store';

export function registerRoot(appName: string, children: ReactNode): void {
  // Queries refetch when the app returns. iOS is only `inactive` under its NFC sheet or a prompt.
  AppState.addEventListener('change', state => focusManager.setFocused(state !== 'background'));
  // The system draws the date pickers and the iOS keyboard, so it has to know the chosen theme.
  usePreferences.subscribe(({ theme }) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)
  );
  AppRegistry.registerComponent(appName, () => () => (
    <GestureHandlerRootView>{children}</GestureHandlerRootView>
  ));
}
