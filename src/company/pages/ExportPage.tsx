import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/company/components/ExportSheet';
import { type RecordDataset, useCanExport } from '@/company/hooks/useExport';
import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { ScrollPage } from '@/components/layout/Page';

const DATASETS: { dataset: RecordDataset; icon: IconName }[] = [
  { dataset: 'assets', icon: 'cube-outline' },
  { dataset: 'history', icon: 'time-outline' },
  { dataset: 'clients', icon: 'people-outline' },
  { dataset: 'quotes', icon: 'document-text-outline' },
  { dataset: 'quote_lines', icon: 'list-outline' },
  { dataset: 'finance', icon: 'wallet-outline' },
];

export function ExportPage(): ReactElement {
  const { t } = useTranslation('transfer');
  const canExport = useCanExport();
  const [openDataset, setOpenDataset] = useState<RecordDataset | null>(null);
  const datasets = DATASETS.filter(({ dataset }) => canExport(dataset));
  return (
    <ScrollPage title={t('export.title')} subtitle={t('export.subtitle')}>
      <RowGroup>
        {datasets.map(({ dataset, icon }) => (
          <Row
            key={dataset}
            title={t(`datasets.${dataset}.title`)}
            subtitle={t(`datasets.${dataset}.description`)}
            leading={<Tile icon={icon} />}
            onPress={() => setOpenDataset(dataset)}
          />
        ))}
      </RowGroup>
      {openDataset && <ExportSheet dataset={openDataset} onClose={() => setOpenDataset(null)} />}
    </ScrollPage>
  );
}
