import { useTranslation } from 'react-i18next';

import {
  type Invite,
  type IssuedInvite,
  useResendInvite,
  useRevokeInvite,
} from '@/company/hooks/useUsers';
import type { MenuAction } from '@/components/common/ActionSheet';
import { askConfirmation, showToast } from '@/components/common/overlay.store';

interface InviteMenu {
  getActions: (invite: Invite) => MenuAction[];
  /** The invite that is being resent or revoked. */
  busyInviteId: string | undefined;
}

export function useInviteMenu(onResent: (invite: IssuedInvite) => void): InviteMenu {
  const { t } = useTranslation('company');
  const resend = useResendInvite();
  const revoke = useRevokeInvite();

  async function confirmRevoke(invite: Invite): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('invite.revokeTitle'),
      message: t('invite.revokeMessage', { email: invite.email }),
      confirmLabel: t('invite.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revoke.mutate(invite.id, { onSuccess: () => showToast(t('invite.revoked')) });
    }
  }

  return {
    getActions: invite => [
      {
        icon: 'paper-plane-outline',
        label: t('invite.resend'),
        description: t('invite.resendHint'),
        onPress: () => resend.mutate(invite.id, { onSuccess: onResent }),
      },
      {
        icon: 'trash-outline',
        label: t('invite.revoke'),
        isDestructive: true,
        onPress: () => confirmRevoke(invite),
      },
    ],
    busyInviteId: [resend, revoke].find(mutation => mutation.isPending)?.variables,
  };
}
