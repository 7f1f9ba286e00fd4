import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/company/hooks/useImport';
import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';

interface ImportTotalsProps {
  kind: ImportKind;
  totals: Schema<'ImportTotals'>;
}

interface Total {
  count: number;
  icon: IconName;
  title: string;
  subtitle?: string;
  isUnchanged?: boolean;
}

export function ImportTotals({ kind, totals }: ImportTotalsProps): ReactElement | null {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormatter();
  const generatedCount = totals.generated_code_count;
  const allTotals: Total[] = [
    {
      count: totals.new_count,
      icon: kind === 'assets' ? 'cube-outline' : 'people-outline',
      title: t(`import.totals.new.${kind}`),
      subtitle:
        generatedCount > 0 ? t('import.totals.generatedCodes', { count: generatedCount }) : '',
    },
    { count: totals.new_bulk_quantity, icon: 'layers-outline', title: t('import.totals.bulk') },
    { count: totals.new_model_count, icon: 'pricetag-outline', title: t('import.totals.models') },
    { count: totals.new_folder_count, icon: 'folder-outline', title: t('import.totals.folders') },
    {
      count: totals.existing_count,
      icon: 'checkmark-done-outline',
      title: t('import.totals.existing'),
      subtitle: t('import.totals.existingHint'),
      isUnchanged: true,
    },
    {
      count: totals.existing_model_count,
      icon: 'pricetags-outline',
      title: t('import.totals.existingModels'),
      subtitle: t('import.totals.existingModelsHint'),
      isUnchanged: true,
    },
  ];
  const shownTotals = allTotals.filter(total => total.count > 0);
  if (shownTotals.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {shownTotals.map(({ count, icon, title, subtitle, isUnchanged }) => (
        <Row
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<Tile icon={icon} tone={isUnchanged ? 'neutral' : 'accent'} />}
          trailing={<Text variant="section">{formatNumber(count)}</Text>}
        />
      ))}
    </RowGroup>
  );
}
