import {
  getStateFromPath,
  type LinkingOptions,
  type PathConfig,
  type PathConfigMap,
} from '@react-navigation/native';
import { Linking } from 'react-native';

import type { NavigatorHandover } from './NavigatorHandover';
import type { RouteName, RouteParams } from './routes';

const SCHEME = 'gearcall://';
/** The web version is served under this path. */
const BASE_PATH = '/app';

const ASSET_IDS_CODEC = {
  parse: { assetIds: (text: string) => text.split(',') },
  stringify: { assetIds: (ids: string[]) => ids.join(',') },
};

const PATHS: Record<RouteName, string | PathConfig<object>> = {
  // These two match any URL and leave it unchanged, so a label's link opens after sign-in.
  SignIn: { path: '', alias: ['*'] },
  CompanyPicker: { path: '', alias: ['*'] },
  SignUp: 'sign-up',
  ForgotPassword: 'forgot-password',
  ResetPassword: 'reset-password',
  AcceptInvite: 'invite',
  CreateCompany: 'new-company',

  Home: '',
  More: 'more',
  Search: 'search',
  PendingOperations: 'pending',

  Assets: 'assets',
  Asset: { path: 'assets/:id', alias: ['a/:id'] },
  AssetForm: 'assets/edit',
  BatchRegister: 'assets/batch',
  PackCase: 'assets/:id/pack',
  Models: 'models',
  Model: 'models/:id',
  ModelForm: 'models/edit',

  Scan: 'scan',
  Labels: { path: 'labels/:assetIds', ...ASSET_IDS_CODEC },
  WriteTags: { path: 'write-tags/:assetIds', ...ASSET_IDS_CODEC },
  FindItem: 'find/:assetId',
  ReaderSettings: 'reader',
  PrinterSettings: 'printer',

  Checks: 'checks',
  CheckSession: 'checks/:id',
  CheckReport: 'checks/:id/report',
  StartInventory: 'inventory',

  Events: 'events',
  Event: 'events/:id',
  EventForm: 'events/edit',
  EventCrew: 'events/:eventId/crew',
  PickList: 'events/:eventId/pick-list',
  PickListScan: 'events/:eventId/pick-list/scan',
  Staff: 'staff',
  Fleet: 'fleet',

  Clients: 'clients',
  Client: 'clients/:id',
  ClientForm: 'clients/edit',
  Quotes: 'quotes',
  Quote: 'quote/:id?',

  Finance: 'finance',
  FinanceEntry: 'finance/entry',
  Reports: 'reports',

  Users: 'users',
  CompanySettings: 'company',
  Account: 'account',
  Portals: 'portals',
  Import: 'import/:kind',
  Export: 'export',
};

/** Maps URLs to the screens `routeNames`, with `initialRouteName` beneath any linked screen. */
export function createLinking(
  routeNames: RouteName[],
  initialRouteName: RouteName,
  handover: NavigatorHandover
): LinkingOptions<RouteParams> {
  const screens = Object.fromEntries(
    routeNames.map(name => [name, PATHS[name]])
  ) as PathConfigMap<RouteParams>;
  const config = { initialRouteName, screens, path: BASE_PATH };

  // A phone's deep link has no base path.
  const parsePath = (path: string): ReturnType<typeof getStateFromPath> =>
    getStateFromPath(
      path.startsWith(BASE_PATH) ? path : `${BASE_PATH}/${path.replace(/^\//, '')}`,
      config
    );

  /** Returns whether `url` has to wait until the user has signed in and chosen a company. */
  function shouldDefer(url: string): boolean {
    const routeName = parsePath(url.replace(SCHEME, ''))?.routes.at(-1)?.name;
    return routeName === 'SignIn' || routeName === 'CompanyPicker';
  }

  return {
    prefixes: [SCHEME],
    config,
    getStateFromPath: parsePath,
    // Only a phone calls these two. A browser keeps a deferred link in its address bar.
    getInitialURL: () => handover.takePendingUrl(shouldDefer),
    subscribe(openUrl) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        shouldDefer(url) ? handover.deferUrl(url) : openUrl(url)
      );
      return () => subscription.remove();
    },
  };
}
