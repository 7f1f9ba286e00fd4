import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Invite } from '@/company/hooks/useUsers';
import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import type { RowOverrides } from '@/components/list/phoneSelection';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';

interface InviteRowProps extends RowOverrides {
  invite: Invite;
  isBusy: boolean;
}

export function InviteRow({ invite, isBusy, ...overrides }: InviteRowProps): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const { formatDate, toDate } = useFormatter();
  const expiry = t(invite.is_expired ? 'invite.expiredOn' : 'invite.expiresOn', {
    date: formatDate(toDate(invite.expires_at)),
  });
  return (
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
      {...overrides}
    />
  );
}
