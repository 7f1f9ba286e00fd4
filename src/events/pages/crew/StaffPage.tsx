import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RosterPage } from './ui/RosterPage';
import { useStaffKind } from './ui/useStaffKind';

export function StaffPage(): ReactElement {
  const { t } = useTranslation();
  return <RosterPage title={t('destinations.Staff')} kind={useStaffKind()} />;
}
