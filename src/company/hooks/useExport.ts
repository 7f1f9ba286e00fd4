import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { downloadExport, type ExportDataset, type ExportOptions } from '@/company/api/transfer.api';
import { useFormatter } from '@/i18n/useFormatter';
import { useAdapters } from '@/lib/ports/adapters';
import { useApi, usePermission } from '@/lib/workspace';

export type RecordDataset = Exclude<ExportDataset, `${string}_template`>;
export type FileFormat = ExportOptions['format'];

/** Downloads a dataset and hands the file to the share sheet, or to the browser. */
export function useExport(dataset: ExportDataset): UseMutationResult<void, Error, ExportOptions> {
  const { t } = useTranslation('transfer');
  const api = useApi();
  const { documents } = useAdapters();
  const { getToday } = useFormatter();
  return useMutation({
    mutationFn: async options => {
      const file = await downloadExport(api, dataset, options);
      const fileName = `gearcall-${t(`fileNames.${dataset}`)}-${getToday()}.${options.format}`;
      await documents.shareFile({ ...file, fileName });
    },
  });
}

export function useCanExport(): (dataset: RecordDataset) => boolean {
  const canAdminister = usePermission('administer');
  const canReadFinance = usePermission('read_finance');
  return dataset => (dataset === 'finance' ? canReadFinance : canAdminister);
}
