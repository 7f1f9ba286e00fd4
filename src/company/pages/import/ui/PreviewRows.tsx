import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '@/company/hooks/useImport';
import { RowGroup } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';

type PreviewRow = ImportPreview['rows'][number];

export function PreviewRows({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { t } = useTranslation('transfer');
  const { formatMoney } = useFormatter();

  function describeRow(row: PreviewRow): string {
    if ('tax_id' in row) {
      return joinDetails(row.tax_id, row.email, row.phone, row.city);
    }
    return joinDetails(
      row.code,
      row.bulk_quantity === null ? null : t('import.review.units', { count: row.bulk_quantity }),
      row.model === row.name ? null : row.model,
      row.folder_path.join(' / '),
      row.day_rate && t('import.review.dayRate', { amount: formatMoney(row.day_rate) })
    );
  }

  if (preview.rows.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('import.review.firstRows')}
      summary={t('import.review.shownCount', {
        shown: preview.rows.length,
        total: preview.row_count,
      })}>
      <RowGroup>
        {preview.rows.map(row => (
          <Row
            key={row.row}
            title={row.name}
            subtitle={describeRow(row)}
            trailing={
              row.is_existing ? (
                <Pill label={t('import.review.skipped')} />
              ) : (
                <Pill tone="success" label={t('import.review.new')} />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
