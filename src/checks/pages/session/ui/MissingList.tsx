import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Skeleton } from '@/components/common/States';
import { CardList } from '@/components/list/CardList';
import type { Scanner } from '@/scanning/hooks/useScanner';
import type { CheckKind } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { buildMissingRows, type MissingRow } from './buildMissingRows';
import { BulkRow } from './BulkRow';
import { DRAW_DISTANCE } from './listSettings';
import { ModelRow, ModelTalliesContext } from './ModelRow';
import type { OpenCheckProps } from './OpenCheck';
import { UnitRow } from './UnitRow';

/** A reader changes every model's count at once. The counts bypass the list, which stays as it is. */
export function MissingList(props: OpenCheckProps & { scanner: Scanner }): ReactElement {
  const { session, check, header, scanner } = props;
  const { tally } = check;
  const engine = useSyncEngine();
  const [expandedModelId, setExpandedModelId] = useState<string | null>(null);
  if (tally.hasUnindexedItems && !engine.isReady()) {
    return (
      <View className="flex-1 overflow-hidden px-4 pt-3">
        <Skeleton />
      </View>
    );
  }
  return (
    <ModelTalliesContext value={new Map(tally.models)}>
      <MissingRowList
        checkId={check.id}
        rows={buildMissingRows(check, engine.assets, expandedModelId)}
        emptyReason={tally.expectedCount > 0 ? 'complete' : header.kind}
        scanner={session.canOperate ? scanner : null}
        onExpand={setExpandedModelId}
      />
    </ModelTalliesContext>
  );
}

interface MissingRowListProps {
  checkId: string;
  rows: MissingRow[];
  /** Everything is checked, or a check of this kind expects nothing. */
  emptyReason: 'complete' | CheckKind;
  /** `null` for a user who cannot check an item. */
  scanner: Scanner | null;
  onExpand: (modelId: string | null) => void;
}

const MissingRowList = memo(function (props: MissingRowListProps): ReactElement {
  const { checkId, rows, emptyReason, scanner, onExpand } = props;
  const { t } = useTranslation('checks');
  const engine = useSyncEngine();

  function renderRow(row: MissingRow): ReactElement {
    switch (row.type) {
      case 'model':
        return <ModelRow {...row.model} onExpand={onExpand} />;
      case 'asset':
        return <UnitRow asset={row.asset} scanner={scanner} />;
      case 'bulk':
        return <BulkRow checkId={checkId} line={row.line} isReadOnly={scanner === null} />;
    }
  }

  return (
    <CardList
      items={rows}
      getKey={row => row.key}
      getGroup={row => (row.type === 'bulk' ? 'bulk' : 'tagged')}
      renderRow={renderRow}
      drawDistance={DRAW_DISTANCE}
      onRefresh={() => engine.synchronize()}
      placeholder={
        <EmptyState
          icon={emptyReason === 'complete' ? 'checkmark-done-outline' : 'cube-outline'}
          title={t(`missing.empty.${emptyReason}.title`)}
          message={t(`missing.empty.${emptyReason}.message`)}
        />
      }
    />
  );
}, isDeepEqual);

function isDeepEqual(previous: unknown, next: unknown): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
