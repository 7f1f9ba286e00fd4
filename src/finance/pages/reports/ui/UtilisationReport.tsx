import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EmptyState } from '@/components/common/States';
import type { Period } from '@/components/period/periods';
import { useUtilisationReport, type UtilisationOrder } from '@/finance/hooks/useReports';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';

import { BarRow } from './BarRow';
import { FigureCard } from './FigureCard';
import { Footnote } from './Footnote';
import { ReportSkeleton } from './ReportSkeleton';

export function UtilisationReport({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const [order, setOrder] = useState<UtilisationOrder>('most_used');
  const query = useUtilisationReport(period, order);
  const formatPercent = (value: string): string =>
    t('chart.percent', { value: formatNumber(value) });

  function renderModel(model: Schema<'ModelUtilisation'>): ReactElement {
    return (
      <BarRow
        key={model.model_id}
        title={model.model}
        value={formatPercent(model.utilisation_percent)}
        detail={joinDetails(
          t('utilisation.unitCount', { count: model.unit_count }),
          model.event_count > 0
            ? t('eventCount', { count: model.event_count })
            : t('utilisation.idle')
        )}
        segments={[{ value: Number(model.utilisation_percent), color: 'accent' }]}
        max={100}
        onPress={() => navigation.navigate('Model', { id: model.model_id })}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={<ReportSkeleton />}>
      {({ models, model_count, idle_model_count, average_percent }) =>
        average_percent === null ? (
          <EmptyState
            icon="speedometer-outline"
            title={t('utilisation.emptyTitle')}
            message={t('utilisation.emptyMessage')}
          />
        ) : (
          <>
            <FigureCard
              figures={[
                { label: t('utilisation.average'), value: formatPercent(average_percent) },
                {
                  label: t('utilisation.bookedModels'),
                  value: formatNumber(model_count - idle_model_count),
                },
                { label: t('utilisation.idle'), value: formatNumber(idle_model_count) },
              ]}
            />
            <SegmentedControl<UtilisationOrder>
              segments={[
                { value: 'most_used', label: t('utilisation.mostUsed') },
                { value: 'least_used', label: t('utilisation.leastUsed') },
              ]}
              value={order}
              onChange={setOrder}
            />
            <RowGroup>{models.map(renderModel)}</RowGroup>
            {model_count > models.length && (
              <Footnote>{t('shownCount', { shown: models.length, total: model_count })}</Footnote>
            )}
            <Footnote>{t('utilisation.definition')}</Footnote>
          </>
        )
      }
    </QueryContent>
  );
}
