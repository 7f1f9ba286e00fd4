import { memo, type ReactElement, startTransition, useState } from 'react';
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
import type { CheckState } from '@/sync/engine/checks/checkState';
import type { CheckEntry } from '@/sync/engine/checks/checkTally';
import { useRenderOnChange } from '@/sync/hooks/useRenderOnChange';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { BulkRow } from './BulkRow';
import { DamageSheet } from './DamageSheet';
import { DRAW_DISTANCE, SCAN_LIST_INTERVAL_MS } from './listSettings';

/** A list mounts its first rows in one task, so it starts with few, and doubles at its end. */
const INITIAL_LIMIT = 3;

interface CheckedListProps {
  check: CheckState;
  canOperate: boolean;
}

/** Lists the counted items, the latest first. An update costs the same in a check of any size. */
export const CheckedList = memo(function ({ check, canOperate }: CheckedListProps): ReactElement {
  useRenderOnChange(check.changed$, { minIntervalMs: SCAN_LIST_INTERVAL_MS });
  const { t } = useTranslation('checks');
  const { formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const engine = useSyncEngine();
  const { assets } = engine;
  const [selected, setSelected] = useState<CheckEntry | null>(null);
  const [damagedId, setDamagedId] = useState<string | null>(null);
  const [limit, setLimit] = useState(INITIAL_LIMIT);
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
            <BulkRow checkId={check.id} line={item} isReadOnly={!canOperate} />
          )
        }
        drawDistance={DRAW_DISTANCE}
        onRefresh={() => engine.synchronize()}
        onEndReached={() => startTransition(() => setLimit(Math.max(limit, 2 * entries.length)))}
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
            canOperate &&
              check.header?.kind !== 'dispatch' && {
                icon: 'construct-outline',
                label: t('checked.reportDamage'),
                onPress: () => setDamagedId(selected.key),
              },
            canOperate && {
              icon: 'arrow-undo-outline',
              label: t('checked.undo'),
              onPress: () => engine.checkActions.undoScan(check.id, selected),
            },
          ]}
        />
      )}
      {damagedId !== null && (
        <DamageSheet checkId={check.id} assetId={damagedId} onClose={() => setDamagedId(null)} />
      )}
    </>
  );
});
