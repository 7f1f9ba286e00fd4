import type { ListOrder } from '@/components/list/useListSort';
import { normalizeText } from '@/helpers/text';
import { i18n } from '@/i18n/i18n';
import type { Schema } from '@/lib/api/types';

/** An invite's `name` is its email address. */
type InviteEntry = Schema<'Invite'> & { status: 'invited'; name: string };
type MemberEntry = Schema<'CompanyMember'> & { status: 'active' | 'deactivated' };

/** A row of the Users page. */
export type UserEntry = InviteEntry | MemberEntry;
export type UserSortField = 'status' | 'name' | 'email' | 'role';

const STATUSES: UserEntry['status'][] = ['invited', 'active', 'deactivated'];

const SORT_KEY_GETTERS: Record<UserSortField, (entry: UserEntry) => string> = {
  status: entry => String(STATUSES.indexOf(entry.status)),
  name: entry => normalizeText(entry.name),
  email: entry => entry.email,
  role: entry => normalizeText(i18n.t(`roles.${entry.role}`)),
};

/** The server returns both lists whole, so the app sorts them. The name breaks ties. */
export function listUserEntries(
  { members, invites }: { members: Schema<'CompanyMember'>[]; invites: Schema<'Invite'>[] },
  { sort, descending }: ListOrder<UserSortField>
): UserEntry[] {
  const entries = [
    ...invites.map((invite): UserEntry => ({ ...invite, status: 'invited', name: invite.email })),
    ...members.map((member): UserEntry => ({
      ...member,
      status: member.active ? 'active' : 'deactivated',
    })),
  ].sort(
    (first, second) => compareEntries(first, second, sort) || compareEntries(first, second, 'name')
  );
  return descending ? entries.reverse() : entries;
}

function compareEntries(first: UserEntry, second: UserEntry, field: UserSortField): number {
  const getSortKey = SORT_KEY_GETTERS[field];
  return getSortKey(first).localeCompare(getSortKey(second));
}
