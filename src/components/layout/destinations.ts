import type { IconName } from '@/components/common/Icon';
import type { Permission } from '@/lib/workspace';
import type { RouteName } from '@/navigation/routes';

interface Destination {
  icon: IconName;
  permission?: Permission;
}

/** The top-level screens. The tab bar and the sidebar each show some of them. */
export const DESTINATIONS = {
  Home: { icon: 'home-outline' },
  Assets: { icon: 'cube-outline' },
  Events: { icon: 'calendar-outline' },
  Scan: { icon: 'scan-outline' },
  Checks: { icon: 'checkmark-done-outline' },
  Clients: { icon: 'people-outline' },
  Quotes: { icon: 'document-text-outline' },
  Finance: { icon: 'wallet-outline', permission: 'read_finance' },
  Staff: { icon: 'id-card-outline' },
  Fleet: { icon: 'bus-outline' },
  Reports: { icon: 'bar-chart-outline', permission: 'read_finance' },
  More: { icon: 'grid-outline' },
} satisfies Partial<Record<RouteName, Destination>>;

export type DestinationName = keyof typeof DESTINATIONS;

export const TABS = ['Assets', 'Events', 'Scan', 'Clients', 'More'] as const;

export function isDestination(routeName: string): routeName is DestinationName {
  return routeName in DESTINATIONS;
}

export function isTab(routeName: string): boolean {
  return TABS.some(tab => tab === routeName);
}

export function canOpenDestination(name: DestinationName, permissions: Permission[]): boolean {
  const { permission }: Destination = DESTINATIONS[name];
  return permission === undefined || permissions.includes(permission);
}
