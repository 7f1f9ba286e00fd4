import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { EmptyState } from '@/components/common/States';
import { CardList } from '@/components/list/CardList';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import type { CheckEntry } from '@/sync/engine/checks/checkTally';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { describeOutcome } from './describeOutcome';
import type { OpenCheckProps } from './OpenCheck';

/** The scans that were not counted, each with its reason. */
export function NotOnList({ session, check }: OpenCheckProps): ReactElement {
  const { t } = useTranslation('checks');
  const { assets } = useSyncEngine();
  const entries = [...check.tally.uncounted.values()].reverse();

  function renderRow(entry: CheckEntry): ReactElement {
    const asset = assets.getAsset(entry.key);
    return (
      <Row
        title={asset?.name ?? entry.tagValue}
        subtitle={joinDetails(asset?.code, describeOutcome(entry.outcome, t))}
        leading={<PhotoTile photoUrl={asset?.photo_url} icon="help" tone="warning" />}
        action={
          session.canOperate && (
            <IconButton
              icon="arrow-undo-outline"
              label={t('checked.undo')}
              onPress={() => session.undoScan(entry)}
            />
          )
        }
      />
    );
  }

  return (
    <CardList
      items={entries}
      getKey={entry => entry.key}
      renderRow={renderRow}
      header={entries.length > 0 && <Notice tone="warning" message={t('notOnList.notice')} />}
      placeholder={
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('notOnList.empty.title')}
          message={t('notOnList.empty.message')}
        />
      }
    />
  );
}
