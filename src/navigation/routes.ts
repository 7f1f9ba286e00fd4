import { type RouteProp, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Schema } from '@/lib/api/types';

/** The sort and the filters of a list page, which validates them with `useRouteParams`. */
type ListParams = Record<string, string | undefined> | undefined;

/** Every screen and its parameters, which are ids and filters that fit in a URL. */
export type RouteParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  AcceptInvite: undefined;
  CompanyPicker: undefined;
  CreateCompany: undefined;

  Home: undefined;
  More: undefined;
  Search: undefined;
  PendingOperations: undefined;

  Assets:
    | { folderId?: string; modelId?: string; status?: Schema<'AssetStatus'>; sort?: string }
    | undefined;
  Asset: { id: string };
  AssetForm: { id?: string; folderId?: string; code?: string } | undefined;
  BatchRegister: { folderId?: string; model?: string } | undefined;
  PackCase: { id: string };
  Models: ListParams;
  Model: { id: string };
  ModelForm: { id?: string; tracking?: 'bulk' } | undefined;

  Scan: undefined;
  Labels: { assetIds: string[] };
  WriteTags: { assetIds: string[]; method?: 'rfid' | 'nfc' };
  FindItem: { assetId: string };
  ReaderSettings: undefined;
  PrinterSettings: undefined;

  Checks: ListParams;
  CheckSession: { id: string };
  CheckReport: { id: string };
  StartInventory: undefined;

  Events: ListParams;
  Event: { id: string };
  EventForm: { id?: string; clientId?: string } | undefined;
  EventCrew: { eventId: string };
  PickList: { eventId: string };
  PickListScan: { eventId: string };
  Staff: ListParams;
  Fleet: ListParams;

  Clients: ListParams;
  Client: { id: string };
  ClientForm: { id?: string } | undefined;
  Quotes: ListParams;
  Quote: { id?: string; clientId?: string } | undefined;

  Finance: ListParams;
  FinanceEntry: { id?: string; eventId?: string } | undefined;
  Reports: undefined;

  Users: ListParams;
  CompanySettings: undefined;
  Account: undefined;
  Portals: undefined;
  Import: { kind: 'assets' | 'clients' };
  Export: undefined;
};

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<RouteParams, Name>;
  navigation: NativeStackNavigationProp<RouteParams, Name>;
}

/** For a component below a screen. A screen itself receives `navigation` as a prop. */
export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
