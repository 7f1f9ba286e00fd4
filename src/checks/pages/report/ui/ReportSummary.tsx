import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useFormatter } from '@/i18n/useFormatter';
import type { ColorName } from '@/theme/palette';
import { TONES } from '@/theme/tones';

import { type CheckReport, getReportTotals, getSectionSize } from '../../../helpers/report';

/** The section that stands between the checked and the missing count. */
const HIGHLIGHTED_SECTIONS = { dispatch: 'late', return: 'damaged', inventory: 'found' } as const;

export function ReportSummary({ report }: { report: CheckReport }): ReactElement {
  const { t } = useTranslation('checkReports');
  const { kind, missing_bulk_quantity: missingBulkQuantity } = report.check;
  const { checkedCount, missingCount } = getReportTotals(report);
  const result = missingCount > 0 ? 'missing' : 'complete';
  const missingTone = kind === 'dispatch' ? 'warning' : 'danger';
  const { color, tintClassName } = TONES[result === 'missing' ? missingTone : 'success'];
  const highlightedSection = HIGHLIGHTED_SECTIONS[kind];
  return (
    <Card className="items-center px-4 pb-4 pt-5">
      <View className={clsx('h-16 w-16 items-center justify-center rounded-full', tintClassName)}>
        <Icon name={result === 'missing' ? 'alert' : 'checkmark'} size={34} color={color} />
      </View>
      <Text role="heading" aria-level={2} variant="title" className="mt-3 text-center">
        {t(`summary.${kind}.${result}`, { count: missingCount })}
      </Text>
      <Text color="muted" className="text-center">
        {t(`summary.${kind}.${result}Hint`)}
      </Text>
      {missingBulkQuantity > 0 && (
        <Text variant="label" color="muted" className="mt-1 text-center">
          {t('summary.bulkShare', { total: missingBulkQuantity })}
        </Text>
      )}
      <View className="mt-3 flex-row flex-wrap gap-x-3 gap-y-2 self-stretch border-t border-border pt-3">
        <Figure value={checkedCount} label={t(`summary.${kind}.checked`)} color="success" />
        <Figure
          value={getSectionSize(report, highlightedSection)}
          label={t(`summary.${highlightedSection}`)}
          color="warning"
        />
        <Figure value={missingCount} label={t(`missingTitles.${kind}`)} color={missingTone} />
      </View>
    </Card>
  );
}

function Figure(props: { value: number; label: string; color: ColorName }): ReactElement {
  const { value, label, color } = props;
  const { formatNumber } = useFormatter();
  return (
    <View accessible className="min-w-[28%] grow items-center">
      <Text variant="figure" color={value > 0 ? color : 'muted'}>
        {formatNumber(value)}
      </Text>
      <Text variant="detail" color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
