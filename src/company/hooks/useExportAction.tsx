import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/company/components/ExportSheet';
import type { MenuAction } from '@/components/common/ActionSheet';

import { type RecordDataset, useCanExport } from './useExport';

interface ExportAction {
  /** The menu entry, or `false` if the user may not export the dataset. */
  exportAction: MenuAction | false;
  /** The sheet that the entry opens, which the page renders. */
  exportSheet: ReactNode;
}

export function useExportAction(dataset: RecordDataset): ExportAction {
  const { t } = useTranslation();
  const canExport = useCanExport();
  const [isOpen, setIsOpen] = useState(false);
  return {
    exportAction: canExport(dataset) && {
      icon: 'download-outline',
      label: t('actions.export'),
      onPress: () => setIsOpen(true),
    },
    exportSheet: isOpen && <ExportSheet dataset={dataset} onClose={() => setIsOpen(false)} />,
  };
}
