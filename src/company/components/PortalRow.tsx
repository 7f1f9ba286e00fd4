import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Portal } from '@/company/hooks/usePortals';
import { Pill } from '@/components/common/Pill';
import { Row, type RowProps } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';

interface PortalRowProps extends Pick<RowProps, 'action' | 'onPress'> {
  portal: Portal;
  /** The check on screen, which the row does not need to name. */
  currentCheckId?: string;
}

export function PortalRow({ portal, currentCheckId, ...rowProps }: PortalRowProps): ReactElement {
  const { t } = useTranslation(['portals', 'checks']);
  const { formatDateTime } = useFormatter();

  function describeAttachment(): string | null {
    if (portal.check_kind === null) {
      return null;
    }
    if (portal.check_id === currentCheckId) {
      return t('attachedHere');
    }
    const kind = t(`checks:kinds.${portal.check_kind}`);
    return t('attachedTo', { kind, subject: portal.check_subject ?? t('checks:wholeWarehouse') });
  }

  return (
    <Row
      {...rowProps}
      title={portal.name}
      subtitle={joinDetails(
        describeAttachment(),
        portal.last_seen_at
          ? t('lastSeen', { time: formatDateTime(portal.last_seen_at) })
          : t('neverSeen')
      )}
      leading={<Tile icon="radio-outline" tone={portal.check_id ? 'success' : 'neutral'} />}
      trailing={portal.has_credential ? undefined : <Pill tone="danger" label={t('revoked')} />}
    />
  );
}
