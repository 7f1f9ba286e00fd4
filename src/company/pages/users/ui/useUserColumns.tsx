import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserEntry, UserSortField } from '@/company/helpers/userEntries';
import { Pill } from '@/components/common/Pill';
import type { Column } from '@/components/list/Table';
import type { ListSort } from '@/components/list/useListSort';
import { useWorkspace } from '@/lib/workspace';

const STATUS_TONES = {
  invited: 'info',
  expired: 'warning',
  active: 'success',
  deactivated: 'neutral',
} as const;

export function useUserColumns({ getColumnSort }: ListSort<UserSortField>): Column<UserEntry>[] {
  const { t } = useTranslation(['company', 'common']);
  const { user } = useWorkspace();

  function renderStatus(entry: UserEntry): ReactElement {
    const status = entry.status === 'invited' && entry.is_expired ? 'expired' : entry.status;
    return <Pill tone={STATUS_TONES[status]} label={t(`users.statuses.${status}`)} />;
  }

  return [
    {
      title: t('users.columns.name'),
      weight: 3,
      sort: getColumnSort('name'),
      render: ({ id, name }) => (id === user.id ? t('users.currentUser', { name }) : name),
    },
    {
      title: t('fields.email'),
      weight: 3.5,
      isOptional: true,
      sort: getColumnSort('email'),
      render: entry => entry.email,
    },
    {
      title: t('fields.role'),
      weight: 1.8,
      minWidth: 104,
      sort: getColumnSort('role'),
      render: entry => t(`common:roles.${entry.role}`),
    },
    {
      title: t('users.columns.status'),
      weight: 1.8,
      minWidth: 96,
      sort: getColumnSort('status'),
      render: renderStatus,
    },
  ];
}
