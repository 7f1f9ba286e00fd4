import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { AppProviders } from '@/AppProviders';
import type { Adapters } from '@/lib/ports/adapters';
import { SessionRoot } from '@/navigation/SessionRoot';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AppProviders adapters={adapters}>
      <StatusBar barStyle="light-content" />
      <SessionRoot />
    </AppProviders>
  );
}
