import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { ApiClient } from '@/lib/api/ApiClient';
import { Navigator } from '@/navigation/Navigator';
import { WorkspaceProviders } from '@/navigation/WorkspaceProviders';

import { createFakeAdapters } from '../fakes/fakeAdapters';
import { COMPANY, USER } from './account';
import { createRouteAdapter } from './createRouteAdapter';
import { renderOnPhone } from './renderOnPhone';

/**
 * Renders `screens` in a workspace with fake adapters, starting at the first. Requests go to
 * `routes`, as `createRouteAdapter` describes, or to an in-memory `server`. Timers are fake.
 */
export async function renderScreen(
  screens,
  { routes = {}, company = {}, server = undefined } = {}
) {
  // A real timer, such as the sync banner's throttle, could fire between two `act` scopes.
  jest.useFakeTimers();
  const { adapters, controls } = createFakeAdapters();
  adapters.openSocket = server?.openSocket ?? adapters.openSocket;
  const api =
    server?.api ??
    new ApiClient({ serverUrl: adapters.serverUrl, adapter: createRouteAdapter(routes) });
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const workspace = { user: USER, company: { ...COMPANY, ...company }, api };
  renderOnPhone(
    <AppProviders adapters={adapters}>
      <WorkspaceProviders workspace={workspace} queryClient={queryClient}>
        <Navigator screens={screens} initialRouteName={Object.keys(screens)[0]} />
      </WorkspaceProviders>
    </AppProviders>
  );
  await screen.findAllByRole('heading');
  return { controls };
}
