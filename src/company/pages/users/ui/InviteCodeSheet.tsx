import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareText } from '@/company/hooks/useShareText';
import type { IssuedInvite } from '@/company/hooks/useUsers';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useFormatter } from '@/i18n/useFormatter';

interface InviteCodeSheetProps {
  invite: IssuedInvite;
  onClose: () => void;
}

/** Shows a code that was just issued. The server cannot show it again. */
export function InviteCodeSheet({ invite, onClose }: InviteCodeSheetProps): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const shareText = useShareText();
  const { formatDate, toDate } = useFormatter();
  return (
    <Sheet
      title={t('invite.codeTitle')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} className="flex-1" />}>
      <Notice
        tone={invite.is_mail_queued ? 'success' : 'warning'}
        message={t(invite.is_mail_queued ? 'invite.mailQueued' : 'invite.mailDisabled', {
          email: invite.email,
        })}
      />
      <Card className="items-center gap-1 px-3 pb-2 pt-5">
        <Text selectable variant="title" className="text-center">
          {invite.code}
        </Text>
        <Text variant="detail" color="muted">
          {t('invite.expiresOn', { date: formatDate(toDate(invite.expires_at)) })}
        </Text>
        <Button
          variant="link"
          size="small"
          icon="copy-outline"
          label={t('invite.copy')}
          onPress={() => shareText(invite.code)}
        />
      </Card>
      <Text variant="detail" color="muted">
        {t('invite.codeHint')}
      </Text>
    </Sheet>
  );
}
