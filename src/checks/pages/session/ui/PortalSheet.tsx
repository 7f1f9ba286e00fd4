import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PortalRow } from '@/company/components/PortalRow';
import { type Portal, useAttachPortal, usePortals } from '@/company/hooks/usePortals';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';

interface PortalSheetProps {
  /** The id that the server uses, as in the check's header. */
  checkId: string;
  onClose: () => void;
}

/** Attaches portals to an open check, and detaches them. */
export function PortalSheet({ checkId, onClose }: PortalSheetProps): ReactElement {
  const { t } = useTranslation('portals');
  const query = usePortals();
  const attachment = useAttachPortal();

  function renderRow(portal: Portal): ReactElement {
    const isAttached = portal.check_id !== null;
    const label = t(isAttached ? 'detach' : 'attach');
    return (
      <PortalRow
        key={portal.id}
        portal={portal}
        currentCheckId={checkId}
        action={
          portal.has_credential && (
            <Button
              size="small"
              variant={isAttached ? 'outline' : 'primary'}
              label={label}
              accessibilityLabel={`${label}: ${portal.name}`}
              isBusy={attachment.isPending && attachment.variables.id === portal.id}
              onPress={() =>
                attachment.mutate({ id: portal.id, checkId: isAttached ? null : checkId })
              }
            />
          )
        }
      />
    );
  }

  function renderPortals(portals: Portal[]): ReactElement {
    if (portals.length === 0) {
      return <Notice tone="neutral" message={t('sheet.none')} />;
    }
    const portalsWithOldReads = portals.filter(
      portal => portal.check_id === checkId && portal.ignored_read_count > 0
    );
    return (
      <>
        <RowGroup>{portals.map(renderRow)}</RowGroup>
        {portalsWithOldReads.map(({ id, name, ignored_read_count: total }) => (
          <Notice key={id} tone="warning" message={t('sheet.ignoredReads', { name, total })} />
        ))}
      </>
    );
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Text color="muted">{t('sheet.hint')}</Text>
      <QueryContent isCompact query={query}>
        {renderPortals}
      </QueryContent>
    </Sheet>
  );
}
