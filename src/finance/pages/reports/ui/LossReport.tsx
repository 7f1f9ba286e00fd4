import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { EmptyState } from '@/components/common/States';
import type { Period } from '@/components/period/periods';
import { useLossReport } from '@/finance/hooks/useReports';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';

import { BarRow } from './BarRow';
import { FigureCard } from './FigureCard';
import { Footnote } from './Footnote';
import { Legend } from './Legend';
import { ReportSkeleton } from './ReportSkeleton';

type EventLosses = Schema<'EventLosses'>;

const SERIES = [
  { name: 'lost', color: 'danger' },
  { name: 'missing', color: 'offline' },
  { name: 'damaged', color: 'info' },
] as const;

function countUnits(event: EventLosses): number {
  return event.lost_count + event.missing_count + event.damaged_count;
}

export function LossReport({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatMoney, formatNumber, toDate } = useFormatter();
  const navigation = useAppNavigation();
  const query = useLossReport(period);

  function renderEvent(event: EventLosses, maxUnitCount: number): ReactElement {
    const segments = SERIES.map(series => ({
      ...series,
      value: event[`${series.name}_count`],
    })).filter(segment => segment.value > 0);
    return (
      <BarRow
        key={event.event_id}
        title={event.name}
        value={Number(event.value) > 0 ? formatMoney(event.value) : ''}
        detail={joinDetails(
          ...segments.map(({ name, value }) => t(`losses.${name}Count`, { count: value })),
          formatDate(toDate(event.start_at)),
          event.client_name
        )}
        segments={segments}
        max={maxUnitCount}
        onPress={() => navigation.navigate('Event', { id: event.event_id })}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={<ReportSkeleton />}>
      {({ events, event_count, total }) =>
        events.length === 0 ? (
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('losses.emptyTitle')}
            message={t('losses.emptyMessage')}
          />
        ) : (
          <>
            <FigureCard
              figures={[
                { label: t('losses.value'), value: formatMoney(total.value) },
                ...SERIES.map(({ name }) => ({
                  label: t(`losses.${name}`),
                  value: formatNumber(total[`${name}_count`]),
                })),
              ]}
            />
            <Section title={t('losses.byEvent')} summary={t('eventCount', { count: event_count })}>
              <Legend
                series={SERIES.map(({ name, color }) => ({ label: t(`losses.${name}`), color }))}
              />
              <RowGroup>
                {events.map(event => renderEvent(event, Math.max(...events.map(countUnits))))}
              </RowGroup>
            </Section>
            {event_count > events.length && (
              <Footnote>{t('shownCount', { shown: events.length, total: event_count })}</Footnote>
            )}
            <Footnote>{t('losses.definition')}</Footnote>
          </>
        )
      }
    </QueryContent>
  );
}
