import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ScrollPage } from '@/components/layout/Page';
import { getPresetPeriod } from '@/components/period/periods';
import { useFormatter } from '@/i18n/useFormatter';
import { invalidateAllQueries } from '@/lib/query/invalidation';

import { LossReport } from './ui/LossReport';
import { PeriodPicker } from './ui/PeriodPicker';
import { RevenueReport } from './ui/RevenueReport';
import { UtilisationReport } from './ui/UtilisationReport';

const REPORTS = { revenue: RevenueReport, utilisation: UtilisationReport, losses: LossReport };

type ReportName = keyof typeof REPORTS;

export function ReportsPage(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { getToday } = useFormatter();
  const queryClient = useQueryClient();
  const [reportName, setReportName] = useState<ReportName>('revenue');
  const [period, setPeriod] = useState(() => getPresetPeriod('last12Months', getToday()));
  const Report = REPORTS[reportName];
  const segments = (Object.keys(REPORTS) as ReportName[]).map(name => ({
    value: name,
    label: t(`${name}.tab`),
  }));
  return (
    <ScrollPage
      isNarrow={false}
      title={t('common:destinations.Reports')}
      headerContent={
        <SegmentedControl
          isOnHeader
          segments={segments}
          value={reportName}
          onChange={setReportName}
        />
      }
      onRefresh={() => invalidateAllQueries(queryClient)}>
      <PeriodPicker period={period} onChange={setPeriod} />
      <Report period={period} />
    </ScrollPage>
  );
}
