import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RosterPage } from './ui/RosterPage';
import { useVehicleKind } from './ui/useVehicleKind';

export function FleetPage(): ReactElement {
  const { t } = useTranslation();
  return <RosterPage title={t('destinations.Fleet')} kind={useVehicleKind()} />;
}
