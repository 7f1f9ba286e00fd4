import '../global.css';
import './web.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { enableKeyboardActivation } from './keyboardActivation';

export function renderRoot(children: ReactNode): void {
  enableKeyboardActivation();
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('index.html has no element with id "root"');
  }
  createRoot(container).render(<GestureHandlerRootView>{children}</GestureHandlerRootView>);
}
