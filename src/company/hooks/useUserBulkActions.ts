import { useTranslation } from 'react-i18next';

import { revokeInvite, updateMember } from '@/company/api/users.api';
import type { UserEntry } from '@/company/helpers/userEntries';
import type { BulkAction } from '@/components/list/bulkAction';
import { useBulkDelete } from '@/components/list/useRecordActions';
import { useWorkspace } from '@/lib/workspace';

export function useUserBulkActions(): BulkAction<UserEntry>[] {
  const { t } = useTranslation(['company', 'common']);
  const { api, company, user } = useWorkspace();

  async function setActive(entry: UserEntry, active: boolean): Promise<void> {
    if (entry.status !== 'invited') {
      await updateMember(api, entry.id, entry.revision, { role: entry.role, active });
    }
  }

  return [
    {
      icon: 'pause-circle-outline',
      label: t('common:bulk.deactivate'),
      // Deactivating oneself would make the remaining requests fail.
      appliesTo: entry => entry.status === 'active' && entry.id !== user.id,
      getConfirmation: count => ({
        title: t('users.deactivateTitle', { count }),
        message: t('users.deactivateMessage'),
      }),
      apply: entry => setActive(entry, false),
      getDoneMessage: count => t('common:bulk.deactivated', { count }),
    },
    {
      icon: 'play-circle-outline',
      label: t('common:bulk.activate'),
      appliesTo: entry => entry.status === 'deactivated',
      apply: entry => setActive(entry, true),
      getDoneMessage: count => t('common:bulk.activated', { count }),
    },
    ...useBulkDelete<UserEntry>({
      label: t('invite.bulkRevoke'),
      appliesTo: entry => entry.status === 'invited',
      getConfirmation: count => ({
        title: t('invite.bulkRevokeTitle', { count }),
        message: t('invite.bulkRevokeMessage'),
      }),
      apply: entry => revokeInvite(api, company.id, entry.id),
      getDoneMessage: count => t('invite.bulkRevoked', { count }),
    }),
  ];
}
