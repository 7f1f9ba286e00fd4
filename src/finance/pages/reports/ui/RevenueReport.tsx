import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import type { Period } from '@/components/period/periods';
import { useRevenueReport } from '@/finance/hooks/useReports';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import type { ColorName } from '@/theme/palette';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

import { FigureCard } from './FigureCard';
import { Footnote } from './Footnote';
import { ReportSkeleton } from './ReportSkeleton';
import { RevenueChart } from './RevenueChart';

type Figures = Schema<'RevenueFigures'>;

function hasEntries({ revenue, cost }: Figures): boolean {
  return Number(revenue) > 0 || Number(cost) > 0;
}

function getMarginColor({ margin }: Figures): ColorName {
  return Number(margin) < 0 ? 'danger' : 'success';
}

export function RevenueReport({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatMoney, formatNumber } = useFormatter();
  const isSingleColumn = useIsSingleColumn();
  const query = useRevenueReport(period);

  function describeMargin({ margin_percent }: Figures): string {
    return margin_percent === null
      ? t('revenue.margin')
      : t('revenue.marginPercent', { value: formatNumber(margin_percent) });
  }

  function renderMonth(month: Schema<'RevenueMonth'>): ReactElement {
    return (
      <Row
        key={month.month}
        title={formatDate(month.month, { month: 'short', year: 'numeric' })}
        subtitle={`${t('revenue.revenue')} ${formatMoney(month.revenue)}\n${t('revenue.cost')} ${formatMoney(month.cost)}`}
        trailing={
          <View className={clsx('gap-0.5', !isSingleColumn && 'items-end')}>
            <Text variant="row" color={getMarginColor(month)}>
              {formatMoney(month.margin)}
            </Text>
            <Text variant="detail" color="muted">
              {describeMargin(month)}
            </Text>
          </View>
        }
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={<ReportSkeleton />}>
      {({ months, total }) =>
        hasEntries(total) ? (
          <>
            <FigureCard
              figures={[
                { label: t('revenue.revenue'), value: formatMoney(total.revenue) },
                { label: t('revenue.cost'), value: formatMoney(total.cost) },
                {
                  label: describeMargin(total),
                  value: formatMoney(total.margin),
                  color: getMarginColor(total),
                },
              ]}
            />
            <RevenueChart months={months} />
            <Section title={t('revenue.byMonth')}>
              <RowGroup>{months.filter(hasEntries).reverse().map(renderMonth)}</RowGroup>
            </Section>
            <Footnote>{t('revenue.definition')}</Footnote>
          </>
        ) : (
          <EmptyState
            icon="bar-chart-outline"
            title={t('revenue.emptyTitle')}
            message={t('revenue.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );
}
