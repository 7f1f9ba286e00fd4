import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listUserEntries, type UserEntry } from '@/company/helpers/userEntries';
import { useUserBulkActions } from '@/company/hooks/useUserBulkActions';
import { type IssuedInvite, useUsers } from '@/company/hooks/useUsers';
import { ActionSheet } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { ListPage } from '@/components/list/ListPage';
import { useListFilter } from '@/components/list/useListFilter';
import { useListSort } from '@/components/list/useListSort';
import { useIsDesk } from '@/theme/useIsDesk';

import { InviteCodeSheet } from './ui/InviteCodeSheet';
import { InviteRow } from './ui/InviteRow';
import { InviteSheet } from './ui/InviteSheet';
import { MemberRow } from './ui/MemberRow';
import { MemberSheet } from './ui/MemberSheet';
import { useInviteMenu } from './ui/useInviteMenu';
import { useUserColumns } from './ui/useUserColumns';

const GROUP_NAMES = { invited: 'invites', active: 'members', deactivated: 'deactivated' } as const;

export function UsersPage(): ReactElement {
  const { t } = useTranslation('company');
  const isDesk = useIsDesk();
  const query = useUsers();
  const sort = useListSort(['status', 'name', 'email', 'role']);
  const [isInviting, setIsInviting] = useState(false);
  const [issuedInvite, setIssuedInvite] = useState<IssuedInvite | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const { getActions, busyInviteId } = useInviteMenu(setIssuedInvite);

  const entries = query.data && listUserEntries(query.data, sort.order);
  const activeCount = query.data?.members.filter(member => member.active).length;
  const openedEntry = entries?.find(entry => entry.id === openedId);
  const isOnlyUser = entries?.length === 1;
  const closeEntry = (): void => setOpenedId(null);
  const inviteAction = {
    icon: 'person-add-outline',
    label: t(isOnlyUser ? 'invite.first' : 'invite.title'),
    onPress: () => setIsInviting(true),
  } as const;
  const statusGroups = {
    getGroup: (entry: UserEntry) => entry.status,
    renderGroupHeader: (entry: UserEntry) => (
      <Section title={t(`users.groups.${GROUP_NAMES[entry.status]}`)} />
    ),
  };

  return (
    <ListPage
      title={t('users.title')}
      subtitle={query.data && t('users.activeCount', { count: activeCount })}
      actions={[isDesk && { ...inviteAction, isPrimary: true }]}
      footer={!isDesk && <Button {...inviteAction} className="flex-1" />}
      query={{ data: entries, error: query.error, refetch: query.refetch }}
      listFilter={useListFilter({})}
      summary={
        isOnlyUser && <Notice tone="accent" icon="people-outline" message={t('users.onlyUser')} />
      }
      columns={useUserColumns(sort)}
      {...(sort.order.sort === 'status' && statusGroups)}
      renderRow={(entry, overrides) =>
        entry.status === 'invited' ? (
          <InviteRow invite={entry} isBusy={entry.id === busyInviteId} {...overrides} />
        ) : (
          <MemberRow member={entry} {...overrides} />
        )
      }
      onOpen={({ id }) => id !== busyInviteId && setOpenedId(id)}
      bulk={{ actions: useUserBulkActions(), getName: entry => entry.name }}
      empty={null}>
      {isInviting && (
        <InviteSheet
          onClose={() => setIsInviting(false)}
          onSaved={invite => {
            setIsInviting(false);
            setIssuedInvite(invite);
          }}
        />
      )}
      {issuedInvite && (
        <InviteCodeSheet invite={issuedInvite} onClose={() => setIssuedInvite(null)} />
      )}
      {openedEntry?.status === 'invited' && (
        <ActionSheet
          title={openedEntry.email}
          actions={getActions(openedEntry)}
          onClose={closeEntry}
        />
      )}
      {openedEntry && openedEntry.status !== 'invited' && (
        <MemberSheet member={openedEntry} onClose={closeEntry} />
      )}
    </ListPage>
  );
}
