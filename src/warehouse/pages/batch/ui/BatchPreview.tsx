import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import type { Schema } from '@/lib/api/types';
import { formatDmxAddress } from '@/warehouse/helpers/dmx';

const INITIAL_ROW_COUNT = 8;
const ROWS_PER_STEP = 50;

interface BatchPreviewProps {
  preview: Schema<'AssetBatchPreview'>;
  onUseNextFreeNumber: () => void;
}

/** Lists the batch's codes and addresses, or the collisions that block it. */
export function BatchPreview({
  preview: { items, duplicates },
  onUseNextFreeNumber,
}: BatchPreviewProps): ReactElement {
  const { t } = useTranslation('assets');
  if (duplicates.length > 0) {
    return (
      <>
        <Notice tone="danger" message={t('batch.collisions', { count: duplicates.length })} />
        <Button
          variant="outline"
          size="small"
          label={t('batch.useNextFree')}
          onPress={onUseNextFreeNumber}
        />
        <ExpandableRows
          items={duplicates}
          renderRow={({ code, asset_name }) => (
            <Row
              key={code}
              title={code}
              subtitle={asset_name}
              trailing={<Pill tone="danger" label={t('batch.inUse')} />}
            />
          )}
        />
      </>
    );
  }
  return (
    <ExpandableRows
      items={items}
      renderRow={({ code, dmx }) => (
        <Row key={code} title={code} trailing={dmx && <Pill label={formatDmxAddress(dmx)} />} />
      )}
    />
  );
}

/** Shows the first rows and the last, which tells where the sequence ends. */
function ExpandableRows<Item>({
  items,
  renderRow,
}: {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}): ReactElement {
  const { t } = useTranslation('assets');
  const [leadingCount, setLeadingCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - leadingCount - 1;
  if (hiddenCount <= 1) {
    return <RowGroup>{items.map(renderRow)}</RowGroup>;
  }
  return (
    <RowGroup>
      {items.slice(0, leadingCount).map(renderRow)}
      <View>
        <Button
          variant="link"
          size="small"
          label={t('batch.hiddenRows', { count: hiddenCount })}
          onPress={() => setLeadingCount(leadingCount + ROWS_PER_STEP)}
        />
      </View>
      {items.slice(-1).map(renderRow)}
    </RowGroup>
  );
}
