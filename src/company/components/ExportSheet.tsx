import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type FileFormat, type RecordDataset, useExport } from '@/company/hooks/useExport';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chips';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/form/Field';
import { getPresetPeriod, type PeriodPreset } from '@/components/period/periods';
import { useFormatter } from '@/i18n/useFormatter';

const DATED_DATASETS: RecordDataset[] = ['history', 'quotes', 'quote_lines', 'finance'];
const PRESETS = [null, 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

interface ExportSheetProps {
  dataset: RecordDataset;
  onClose: () => void;
}

/** Offer it only where `useCanExport` allows `dataset`. */
export function ExportSheet({ dataset, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation(['transfer', 'reports']);
  const { getToday } = useFormatter();
  const [format, setFormat] = useState<FileFormat>('xlsx');
  const [preset, setPreset] = useState<PeriodPreset | null>(null);
  const exportMutation = useExport(dataset);

  function startExport(): void {
    const period = preset && getPresetPeriod(preset, getToday());
    exportMutation.mutate({ format, ...period }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t('export.sheetTitle', { dataset: t(`datasets.${dataset}.title`) })}
      onClose={onClose}
      footer={
        <Button
          className="flex-1"
          icon="download-outline"
          label={t('export.submit')}
          isBusy={exportMutation.isPending}
          onPress={startExport}
        />
      }>
      <Text color="muted">{t(`datasets.${dataset}.description`)}</Text>
      <Field label={t('export.format')}>
        <SegmentedControl<FileFormat>
          segments={[
            { value: 'xlsx', label: 'Excel (.xlsx)' },
            { value: 'csv', label: 'CSV' },
          ]}
          value={format}
          onChange={setFormat}
        />
      </Field>
      {DATED_DATASETS.includes(dataset) && (
        <Field label={t('reports:period.title')}>
          <View className="flex-row flex-wrap gap-x-2">
            {PRESETS.map(option => (
              <Chip
                key={option}
                label={option ? t(`reports:period.${option}`) : t('export.allTime')}
                isSelected={option === preset}
                onPress={() => setPreset(option)}
              />
            ))}
          </View>
        </Field>
      )}
    </Sheet>
  );
}
