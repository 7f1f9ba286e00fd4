import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Invite,
  type IssuedInvite,
  type Member,
  type Users,
  useUsers,
} from '@/company/hooks/useUsers';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';

import { InviteCodeSheet } from './ui/InviteCodeSheet';
import { InviteRow } from './ui/InviteRow';
import { InviteSheet } from './ui/InviteSheet';
import { MemberRow } from './ui/MemberRow';
import { MemberSheet } from './ui/MemberSheet';

type ListItem =
  { group: 'invites'; record: Invite } | { group: 'members' | 'deactivated'; record: Member };

function buildListItems({ members, invites }: Users): ListItem[] {
  return [
    ...invites.map((record): ListItem => ({ group: 'invites', record })),
    ...members.map((record): ListItem => ({
      group: record.active ? 'members' : 'deactivated',
      record,
    })),
  ];
}

export function UsersPage(): ReactElement {
  const { t } = useTranslation('company');
  const query = useUsers();
  const [isInviting, setIsInviting] = useState(false);
  const [issuedInvite, setIssuedInvite] = useState<IssuedInvite | null>(null);
  const [editedMemberId, setEditedMemberId] = useState<string | null>(null);

  const items = query.data ? buildListItems(query.data) : [];
  const activeCount = items.filter(item => item.group === 'members').length;
  const editedMember = query.data?.members.find(member => member.id === editedMemberId);
  const isOnlyUser = items.length === 1;

  function renderRow({ group, record }: ListItem): ReactElement {
    return group === 'invites' ? (
      <InviteRow key={record.id} invite={record} onResent={setIssuedInvite} />
    ) : (
      <MemberRow member={record} onPress={() => setEditedMemberId(record.id)} />
    );
  }

  return (
    <Page
      isNarrow
      title={t('users.title')}
      subtitle={query.data && t('users.activeCount', { count: activeCount })}
      footer={
        <Button
          icon="person-add-outline"
          label={t(isOnlyUser ? 'invite.first' : 'invite.title')}
          onPress={() => setIsInviting(true)}
          className="flex-1"
        />
      }>
      <CardList
        items={items}
        getKey={item => item.record.id}
        getGroup={item => item.group}
        renderGroupHeader={item => <Section title={t(`users.groups.${item.group}`)} />}
        renderRow={renderRow}
        placeholder={<QueryContent query={query}>{() => null}</QueryContent>}
        footer={
          isOnlyUser && <Notice tone="accent" icon="people-outline" message={t('users.onlyUser')} />
        }
        onRefresh={query.refetch}
      />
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
      {editedMember && (
        <MemberSheet member={editedMember} onClose={() => setEditedMemberId(null)} />
      )}
    </Page>
  );
}
