import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/States';
import { CardList } from '@/components/list/CardList';
import type { Scanner } from '@/scanning/hooks/useScanner';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { buildMissingRows, type MissingRow } from './buildMissingRows';
import { BulkRow } from './BulkRow';
import { DRAW_DISTANCE } from './drawDistance';
import { ModelRow, UnitRow } from './MissingRows';
import type { OpenCheckProps } from './OpenCheck';

export function MissingList(props: OpenCheckProps & { scanner: Scanner }): ReactElement {
  const { session, check, header, scanner } = props;
  const { t } = useTranslation('checks');
  const engine = useSyncEngine();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const emptyKey = check.tally.expectedCount > 0 ? 'complete' : header.kind;

  function renderRow(row: MissingRow): ReactElement {
    switch (row.type) {
      case 'model': {
        const { model, sample, isExpanded } = row;
        return (
          <ModelRow
            modelId={model.modelId}
            name={sample.model}
            folderId={sample.folder_id}
            photoUrl={sample.photo_url}
            checkedCount={model.expectedCount - model.missingIds.size}
            expectedCount={model.expectedCount}
            isExpanded={isExpanded}
            onExpand={setExpandedId}
          />
        );
      }
      case 'asset':
        return <UnitRow asset={row.asset} scanner={session.canOperate ? scanner : null} />;
      case 'bulk':
        return <BulkRow checkId={check.id} line={row.line} isReadOnly={!session.canOperate} />;
    }
  }

  return (
    <CardList
      items={buildMissingRows(check, engine.assets, modelId => modelId === expandedId)}
      getKey={row => row.key}
      getGroup={row => (row.type === 'bulk' ? 'bulk' : 'tagged')}
      renderRow={renderRow}
      drawDistance={DRAW_DISTANCE}
      onRefresh={() => engine.synchronize()}
      placeholder={
        <EmptyState
          icon={emptyKey === 'complete' ? 'checkmark-done-outline' : 'cube-outline'}
          title={t(`missing.empty.${emptyKey}.title`)}
          message={t(`missing.empty.${emptyKey}.message`)}
        />
      }
    />
  );
}
