import { type DestinationName, isDestination } from '@/components/layout/destinations';

import type { RouteName } from './routes';

const CHILD_ROUTE_NAMES: Partial<Record<DestinationName, RouteName[]>> = {
  Assets: [
    'Asset',
    'AssetForm',
    'BatchRegister',
    'FindItem',
    'Labels',
    'Model',
    'ModelForm',
    'Models',
    'PackCase',
    'WriteTags',
  ],
  Checks: ['CheckReport', 'CheckSession', 'StartInventory'],
  Clients: ['Client', 'ClientForm'],
  Events: ['Event', 'EventCrew', 'EventForm', 'PickList', 'PickListScan'],
  Finance: ['FinanceEntry'],
  More: [
    'Account',
    'CompanySettings',
    'Export',
    'Import',
    'PendingOperations',
    'Portals',
    'PrinterSettings',
    'ReaderSettings',
    'Users',
  ],
  Quotes: ['Quote'],
};

function getParentDestination(routeName: string): DestinationName | undefined {
  return Object.keys(CHILD_ROUTE_NAMES)
    .filter(isDestination)
    .find(name => CHILD_ROUTE_NAMES[name]?.some(childName => childName === routeName));
}

/**
 * Returns the sidebar entry for the stack `routeNames`: the last destination that the user opened,
 * or the parent of the screen that a link or Home opened.
 */
export function getCurrentDestination(routeNames: string[]): DestinationName {
  const namesAboveHome = routeNames.filter(name => name !== 'Home');
  return (
    namesAboveHome.filter(isDestination).pop() ??
    namesAboveHome.map(getParentDestination).find(Boolean) ??
    'Home'
  );
}
