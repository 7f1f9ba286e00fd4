import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { QueryContent } from '@/components/common/QueryContent';
import { EmptyState } from '@/components/common/States';
import { Page, ScrollPage } from '@/components/layout/Page';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { getCheckSubject } from '../../helpers/checkAppearance';
import { type CheckReport, getLosableQuantity } from '../../helpers/report';
import { useCheckReport } from '../../hooks/useCheckReport';
import { type Loss, useMarkAsLost } from '../../hooks/useMarkAsLost';
import { useShareReport } from '../../hooks/useShareReport';
import { ReportList } from './ui/ReportList';

export function CheckReportPage({ route, navigation }: ScreenProps<'CheckReport'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('checkReports');
  const { formatDateTime } = useFormatter();
  const canMarkLost = usePermission('manage_assets');
  const query = useCheckReport(id);
  const { markAsLost, isPending } = useMarkAsLost(id);
  const shareReport = useShareReport();
  const report = query.data;
  const check = report?.check;

  // A cached copy can still say "open", so only a fresh answer leads back to the session.
  const isOpen = check?.status === 'open' && query.isFetchedAfterMount && !query.isFetching;
  useEffect(() => {
    if (isOpen && !query.isError) {
      navigation.replace('CheckSession', { id });
    }
  }, [isOpen, query.isError, navigation, id]);

  const subtitle =
    check &&
    joinDetails(getCheckSubject(check), formatDateTime(check.finished_at ?? check.started_at));
  if (report?.check.status !== 'finished') {
    const cancelledCheck = check?.status === 'cancelled' ? check : undefined;
    return (
      <ScrollPage isClosable title={t('report.title')} subtitle={subtitle}>
        <QueryContent query={{ ...query, data: cancelledCheck }}>
          {() => (
            <EmptyState
              icon="close-circle-outline"
              title={t('report.cancelledTitle')}
              message={t('report.cancelledMessage')}
            />
          )}
        </QueryContent>
      </ScrollPage>
    );
  }

  const totalLoss = buildTotalLoss(report);
  return (
    <Page
      isNarrow
      isClosable
      title={t(`report.titles.${report.check.kind}`)}
      subtitle={subtitle}
      footer={
        <>
          {canMarkLost && totalLoss.count > 0 && (
            <Button
              variant="outline"
              label={t('loss.action')}
              isBusy={isPending}
              onPress={() => markAsLost(totalLoss)}
              className="flex-1"
            />
          )}
          <Button
            label={t('report.share')}
            onPress={() => shareReport(report)}
            className="flex-1"
          />
        </>
      }>
      <ReportList
        report={report}
        onRefresh={query.refetch}
        onMarkAsLost={canMarkLost ? markAsLost : undefined}
      />
    </Page>
  );
}

function buildTotalLoss({ check, bulk_lines, losable_count }: CheckReport): Loss {
  const lines = bulk_lines.filter(line => getLosableQuantity(check.kind, line) > 0);
  return {
    input: { includes_all_assets: true, model_ids: lines.map(line => line.model_id) },
    count: lines.reduce((sum, line) => sum + getLosableQuantity(check.kind, line), losable_count),
  };
}
