import { createContext, memo, type ReactElement, useContext } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { PhotoTile } from '@/components/photos/Photo';
import { useFormatter } from '@/i18n/useFormatter';
import type { ModelTally } from '@/sync/engine/checks/checkTally';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import type { MissingModel } from './buildMissingRows';

/** By model id. A new map renders the counts of the rows, and nothing else of them. */
export const ModelTalliesContext = createContext<ReadonlyMap<string, ModelTally>>(new Map());

interface ModelRowProps extends MissingModel {
  onExpand: (modelId: string | null) => void;
}

export const ModelRow = memo(function (props: ModelRowProps): ReactElement {
  const { id, name, folderId, photoUrl, isExpanded, onExpand } = props;
  const folderPath = useSyncEngine().catalog.getFolderPath(folderId);
  return (
    <Row
      title={name}
      subtitle={folderPath.map(folder => folder.name).join(' / ')}
      leading={photoUrl ? <PhotoTile photoUrl={photoUrl} icon="cube-outline" /> : null}
      isExpanded={isExpanded}
      onPress={() => onExpand(isExpanded ? null : id)}
      trailing={
        <View className="flex-row items-center gap-3">
          <View className="min-w-[60px] gap-1">
            <ModelProgress id={id} name={name} />
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
      }
    />
  );
});

function ModelProgress({ id, name }: Pick<MissingModel, 'id' | 'name'>): ReactElement {
  const { formatNumber } = useFormatter();
  const tally = useContext(ModelTalliesContext).get(id);
  const expectedCount = tally?.assetIds.size ?? 0;
  const checkedCount = expectedCount - (tally?.missingIds.size ?? 0);
  return (
    <>
      <Text variant="row" className="text-right">
        {formatNumber(checkedCount)}
        <Text color="muted">{` / ${formatNumber(expectedCount)}`}</Text>
      </Text>
      <ProgressBar label={name} value={checkedCount} max={expectedCount} height={4} />
    </>
  );
}
