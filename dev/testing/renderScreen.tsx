import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/common/OverlayHost';
import '@/i18n/i18n';
import { ApiClient } from '@/lib/api/ApiClient';
import { AdaptersContext } from '@/lib/ports/adapters';
import { WorkspaceContext } from '@/lib/workspace';
import { Navigator } from '@/navigation/Navigator';
import { ReaderProvider } from '@/scanning/components/ReaderProvider';
import { SyncProvider } from '@/sync/components/SyncProvider';

import { createFakeAdapters } from '../fakes/fakeAdapters';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const USER = { id: 'user-1', name: 'Company admin', email: 'admin@example.com' };

const COMPANY = {
  id: 'company-1',
  name: 'Northlight Rental',
  time_zone: 'UTC',
  currency: 'USD',
  minor_unit_digits: 2,
  role: 'admin',
  permissions: [
    'read',
    'scan',
    'manage_assets',
    'edit_pick_lists',
    'edit_sales',
    'read_finance',
    'edit_finance',
    'administer',
  ],
  asset_link_prefix: 'https://gearcall.example.com/a/',
};

/**
 * Renders `screens` in a workspace with fake adapters, starting at the first. `routes` maps a
 * request such as `POST /clients` to a function from its body to `{status?, data}`. Any other
 * request fails as it does offline. An in-memory `server` replaces `routes`.
 */
export async function renderScreen(
  screens,
  { routes = {}, company = {}, server = undefined } = {}
) {
  const { adapters, controls } = createFakeAdapters();
  adapters.openSocket = server?.openSocket ?? adapters.openSocket;
  const api =
    server?.api ??
    new ApiClient({
      serverUrl: adapters.serverUrl,
      adapter: async ({ method, url, data }) => ({
        status: 200,
        headers: { 'content-type': 'application/json' },
        ...(await routes[`${method.toUpperCase()} ${url}`](data && JSON.parse(data))),
      }),
    });
  // A finite `gcTime` leaves a timer that keeps Jest from exiting.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  render(
    <AdaptersContext value={adapters}>
      <WorkspaceContext value={{ user: USER, company: { ...COMPANY, ...company }, api }}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={PHONE_METRICS}>
            <ReaderProvider>
              <SyncProvider>
                <Navigator screens={screens} initialRouteName={Object.keys(screens)[0]} />
              </SyncProvider>
            </ReaderProvider>
            <OverlayHost />
          </SafeAreaProvider>
        </QueryClientProvider>
      </WorkspaceContext>
    </AdaptersContext>
  );
  await screen.findAllByRole('heading', {}, { timeout: 10_000 });
  return { controls };
}
