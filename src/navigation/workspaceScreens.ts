import { AcceptInvitePage } from '@/auth/pages/AcceptInvitePage';
import { SignOutToResetPage } from '@/auth/pages/SignOutToResetPage';
import { StartInventoryPage } from '@/checks/pages/inventory/StartInventoryPage';
import { ChecksPage } from '@/checks/pages/list/ChecksPage';
import { CheckReportPage } from '@/checks/pages/report/CheckReportPage';
import { CheckSessionPage } from '@/checks/pages/session/CheckSessionPage';
import { AccountPage } from '@/company/pages/account/AccountPage';
import { CompanySettingsPage } from '@/company/pages/CompanySettingsPage';
import { ExportPage } from '@/company/pages/ExportPage';
import { ImportPage } from '@/company/pages/import/ImportPage';
import { PortalsPage } from '@/company/pages/portals/PortalsPage';
import { UsersPage } from '@/company/pages/users/UsersPage';
import { requirePermission } from '@/components/layout/requirePermission';
import { EventCrewPage } from '@/events/pages/crew/EventCrewPage';
import { FleetPage } from '@/events/pages/crew/FleetPage';
import { StaffPage } from '@/events/pages/crew/StaffPage';
import { EventFormPage } from '@/events/pages/event/EventFormPage';
import { EventPage } from '@/events/pages/event/EventPage';
import { EventsPage } from '@/events/pages/events/EventsPage';
import { PickListPage } from '@/events/pages/pickList/PickListPage';
import { PickListScanPage } from '@/events/pages/pickList/PickListScanPage';
import { FinanceEntryPage } from '@/finance/pages/FinanceEntryPage';
import { FinancePage } from '@/finance/pages/FinancePage';
import { ReportsPage } from '@/finance/pages/reports/ReportsPage';
import { HomePage } from '@/home/pages/HomePage';
import { MorePage } from '@/home/pages/MorePage';
import { SearchPage } from '@/home/pages/search/SearchPage';
import { ClientFormPage } from '@/sales/pages/clients/ClientFormPage';
import { ClientPage } from '@/sales/pages/clients/ClientPage';
import { ClientsPage } from '@/sales/pages/clients/ClientsPage';
import { QuotePage } from '@/sales/pages/quotes/QuotePage';
import { QuotesPage } from '@/sales/pages/quotes/QuotesPage';
import { FindItemPage } from '@/scanning/pages/FindItemPage';
import { ReaderSettingsPage } from '@/scanning/pages/ReaderSettingsPage';
import { PendingOperationsPage } from '@/sync/pages/PendingOperationsPage';
import { AssetFormPage } from '@/warehouse/pages/asset/AssetFormPage';
import { AssetPage } from '@/warehouse/pages/asset/AssetPage';
import { AssetsPage } from '@/warehouse/pages/assets/AssetsPage';
import { BatchRegisterPage } from '@/warehouse/pages/batch/BatchRegisterPage';
import { PackCasePage } from '@/warehouse/pages/cases/PackCasePage';
import { LabelsPage } from '@/warehouse/pages/labels/LabelsPage';
import { PrinterSettingsPage } from '@/warehouse/pages/labels/PrinterSettingsPage';
import { ModelFormPage } from '@/warehouse/pages/models/ModelFormPage';
import { ModelPage } from '@/warehouse/pages/models/ModelPage';
import { ModelsPage } from '@/warehouse/pages/models/ModelsPage';
import { ScanPage } from '@/warehouse/pages/scan/ScanPage';
import { WriteTagsPage } from '@/warehouse/pages/tagWriting/WriteTagsPage';

import type { Screens } from './Navigator';

type EntryRouteName = 'CompanyPicker' | 'CreateCompany' | 'ForgotPassword' | 'SignIn' | 'SignUp';

export const WORKSPACE_SCREENS: Required<Omit<Screens, EntryRouteName>> = {
  AcceptInvite: AcceptInvitePage,
  Account: AccountPage,
  Asset: AssetPage,
  AssetForm: requirePermission('manage_assets', AssetFormPage),
  Assets: AssetsPage,
  BatchRegister: requirePermission('manage_assets', BatchRegisterPage),
  CheckReport: CheckReportPage,
  Checks: ChecksPage,
  CheckSession: CheckSessionPage,
  Client: ClientPage,
  ClientForm: requirePermission('edit_sales', ClientFormPage),
  Clients: ClientsPage,
  CompanySettings: requirePermission('administer', CompanySettingsPage),
  Event: EventPage,
  EventCrew: EventCrewPage,
  EventForm: requirePermission('edit_sales', EventFormPage),
  Events: EventsPage,
  Export: requirePermission('read_finance', ExportPage),
  Finance: requirePermission('read_finance', FinancePage),
  FinanceEntry: requirePermission('read_finance', FinanceEntryPage),
  FindItem: FindItemPage,
  Fleet: FleetPage,
  Home: HomePage,
  Import: requirePermission('administer', ImportPage),
  Labels: requirePermission('manage_assets', LabelsPage),
  Model: ModelPage,
  ModelForm: ModelFormPage,
  Models: ModelsPage,
  More: MorePage,
  PackCase: PackCasePage,
  PendingOperations: PendingOperationsPage,
  PickList: PickListPage,
  PickListScan: requirePermission('edit_pick_lists', PickListScanPage),
  Portals: requirePermission('administer', PortalsPage),
  PrinterSettings: PrinterSettingsPage,
  Quote: QuotePage,
  Quotes: QuotesPage,
  ReaderSettings: ReaderSettingsPage,
  Reports: requirePermission('read_finance', ReportsPage),
  ResetPassword: SignOutToResetPage,
  Scan: ScanPage,
  Search: SearchPage,
  Staff: StaffPage,
  StartInventory: requirePermission('manage_assets', StartInventoryPage),
  Users: requirePermission('administer', UsersPage),
  WriteTags: requirePermission('manage_assets', WriteTagsPage),
};
