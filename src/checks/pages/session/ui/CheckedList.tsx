import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { CardList } from '@/components/list/CardList';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import { useAppNavigation } from '@/navigation/routes';
import type { CheckEntry } from '@/sync/engine/checks/checkTally';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { DamageSheet } from '../../../components/DamageSheet';
import { BulkRow } from './BulkRow';
import { DRAW_DISTANCE } from './drawDistance';
import type { OpenCheckProps } from './OpenCheck';

/** The list grows by this many as it is scrolled, so an update costs the same in any check. */
const PAGE_SIZE = 50;

/** Lists the counted items, the latest first. */
export function CheckedList({ session, check, header }: OpenCheckProps): ReactElement {
  const { t } = useTranslation('checks');
  const { formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const engine = useSyncEngine();
  const { assets } = engine;
  const [selected, setSelected] = useState<CheckEntry | null>(null);
  const [damagedId, setDamagedId] = useState<string | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = check.tally.listLatestCounted(limit);
  const items = [...check.listBulkLines().filter(line => line.counted_quantity > 0), ...entries];

  function renderEntry(entry: CheckEntry): ReactElement {
    const asset = assets.getAsset(entry.key);
    const viaCase = assets.getAsset(entry.viaCaseId ?? '');
    const operator = check.participants.find(({ user_id }) => user_id === entry.userId);
    return (
      <Row
        title={asset?.name ?? entry.tagValue}
        subtitle={joinDetails(
          asset?.code,
          viaCase ? t('checked.viaCase', { code: viaCase.code }) : t(`sources.${entry.source}`),
          operator?.name
        )}
        leading={<PhotoTile photoUrl={asset?.photo_url} icon="checkmark" tone="success" />}
        trailing={
          check.isDamaged(entry.key) ? (
            <Pill tone="warning" label={t('checked.damaged')} />
          ) : (
            <Text variant="detail" color="muted">
              {formatTime(entry.at)}
            </Text>
          )
        }
        onPress={() => setSelected(entry)}
      />
    );
  }

  return (
    <>
      <CardList
        items={items}
        getKey={item => ('key' in item ? item.key : item.model_id)}
        getGroup={item => ('key' in item ? 'tagged' : 'bulk')}
        renderRow={item =>
          'key' in item ? (
            renderEntry(item)
          ) : (
            <BulkRow checkId={check.id} line={item} isReadOnly={!session.canOperate} />
          )
        }
        drawDistance={DRAW_DISTANCE}
        onRefresh={() => engine.synchronize()}
        onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
        placeholder={
          <EmptyState
            icon="scan-outline"
            title={t('checked.empty.title')}
            message={t('checked.empty.message')}
          />
        }
      />
      {selected && (
        <ActionSheet
          title={assets.getAsset(selected.key)?.code ?? selected.tagValue}
          onClose={() => setSelected(null)}
          actions={[
            {
              icon: 'cube-outline',
              label: t('checked.open'),
              onPress: () => navigation.navigate('Asset', { id: selected.key }),
            },
            session.canOperate &&
              header.kind !== 'dispatch' && {
                icon: 'construct-outline',
                label: t('checked.reportDamage'),
                onPress: () => setDamagedId(selected.key),
              },
            session.canOperate && {
              icon: 'arrow-undo-outline',
              label: t('checked.undo'),
              onPress: () => session.undoScan(selected),
            },
          ]}
        />
      )}
      {damagedId !== null && (
        <DamageSheet checkId={check.id} assetId={damagedId} onClose={() => setDamagedId(null)} />
      )}
    </>
  );
}
