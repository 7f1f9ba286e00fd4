import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';

import {
  type BulkLine,
  type CheckReport,
  getBulkShortfall,
  getLosableQuantity,
  isBulkLineSkipped,
} from '../../../helpers/report';
import type { Loss } from '../../../hooks/useMarkAsLost';

interface BulkSectionProps {
  report: CheckReport;
  onMarkAsLost?: (loss: Loss) => void;
}

export function BulkSection({ report, onMarkAsLost }: BulkSectionProps): ReactElement {
  const { t } = useTranslation('checkReports');
  const { kind } = report.check;

  function renderPill(line: BulkLine): ReactElement {
    const shortfall = getBulkShortfall(kind, line);
    if (isBulkLineSkipped(kind, line)) {
      return <Pill label={t('bulk.skipped')} />;
    }
    return shortfall > 0 ? (
      <Pill tone="danger" label={t('result.missing', { total: shortfall })} />
    ) : (
      <Pill tone="success" label={t('result.complete')} />
    );
  }

  function renderRow(line: BulkLine): ReactElement {
    const loss = { input: { model_ids: [line.model_id] }, count: getLosableQuantity(kind, line) };
    return (
      <Row
        key={line.model_id}
        title={line.model}
        subtitle={joinDetails(
          t('progress', { checked: line.counted_quantity, expected: line.expected_quantity }),
          line.lost_quantity > 0 && t('bulk.lost', { total: line.lost_quantity })
        )}
        leading={<PhotoTile photoUrl={line.photo_url} icon="layers-outline" />}
        trailing={renderPill(line)}
        onPress={onMarkAsLost && loss.count > 0 ? () => onMarkAsLost(loss) : undefined}
      />
    );
  }

  return (
    <Section title={t('bulk.title')}>
      <RowGroup>{report.bulk_lines.map(renderRow)}</RowGroup>
    </Section>
  );
}
