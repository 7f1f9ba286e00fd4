import { HomePage } from '@/home/pages/HomePage';
import { MorePage } from '@/home/pages/MorePage';
import { ClientFormPage } from '@/sales/pages/clients/ClientFormPage';
import { ClientPage } from '@/sales/pages/clients/ClientPage';
import { ClientsPage } from '@/sales/pages/clients/ClientsPage';

import type { Screens } from './Navigator';

export const WORKSPACE_SCREENS: Screens = {
  Client: ClientPage,
  ClientForm: ClientFormPage,
  Clients: ClientsPage,
  Home: HomePage,
  More: MorePage,
};
