import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  type Invite,
  type IssuedInvite,
  useResendInvite,
  useRevokeInvite,
} from '@/company/hooks/useUsers';
import { ActionSheet } from '@/components/common/ActionSheet';
import { askConfirmation, showToast } from '@/components/common/overlay.store';
import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';

interface InviteRowProps {
  invite: Invite;
  onResent: (invite: IssuedInvite) => void;
}

export function InviteRow({ invite, onResent }: InviteRowProps): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const { formatDate, toDate } = useFormatter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const resend = useResendInvite();
  const revoke = useRevokeInvite();
  const isBusy = resend.isPending || revoke.isPending;
  const expiry = t(invite.is_expired ? 'invite.expiredOn' : 'invite.expiresOn', {
    date: formatDate(toDate(invite.expires_at)),
  });

  async function confirmRevoke(): Promise<void> {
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

  return (
    <>
      <Row
        title={invite.email}
        subtitle={joinDetails(t(`common:roles.${invite.role}`), expiry)}
        leading={
          <Tile
            icon={invite.is_expired ? 'time-outline' : 'mail-outline'}
            tone={invite.is_expired ? 'warning' : 'info'}
          />
        }
        trailing={isBusy ? <ActivityIndicator /> : undefined}
        onPress={isBusy ? undefined : () => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={invite.email}
          onClose={() => setIsMenuOpen(false)}
          actions={[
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
              onPress: confirmRevoke,
            },
          ]}
        />
      )}
    </>
  );
}
