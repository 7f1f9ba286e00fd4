import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportPreview, ImportRun, Upload } from '@/company/hooks/useImport';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chips';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { isRefusal } from '@/lib/api/ApiError';
import type { Schema } from '@/lib/api/types';

import { ImportErrors } from './ImportErrors';
import { ImportTotals } from './ImportTotals';
import { PreviewRows } from './PreviewRows';
import { StepPage } from './StepPage';

type DecimalSeparator = Schema<'DecimalSeparator'>;

interface ReviewStepProps {
  upload: Upload;
  preview: ImportPreview;
  run: ImportRun;
  onChangeSeparator: (separator: DecimalSeparator) => void;
  onEditColumns: () => void;
  onPickFile: () => void;
}

export function ReviewStep(props: ReviewStepProps): ReactElement {
  const { upload, preview, run, onChangeSeparator, onEditColumns, onPickFile } = props;
  const { t } = useTranslation('transfer');
  const { totals } = preview;
  const hasErrors = preview.error_count > 0;
  const hasNewRecords = totals.new_count + totals.new_model_count + totals.new_folder_count > 0;
  const canImport = hasNewRecords && !hasErrors;

  const buttons = (
    <View className="flex-1 gap-3">
      {run.error && (
        <Notice
          tone="danger"
          message={
            isRefusal(run.error) ? getErrorMessage(run.error) : t('import.progress.unconfirmed')
          }
        />
      )}
      <View className="flex-row gap-2">
        <Button variant="outline" label={t('import.steps.columns')} onPress={onEditColumns} />
        <Button
          className="flex-1"
          label={t(canImport ? 'import.review.submit' : 'import.file.pickAnother')}
          onPress={canImport ? run.start : onPickFile}
        />
      </View>
    </View>
  );
  return (
    <StepPage
      step="review"
      kind={upload.kind}
      fileName={upload.fileName}
      footer={run.isRunning ? <RunProgress progress={run.progress} /> : buttons}>
      {preview.has_ambiguous_numbers && !run.isRunning && (
        <SeparatorChoice value={preview.decimal_separator} onChange={onChangeSeparator} />
      )}
      {hasErrors ? (
        <ImportErrors errors={preview.errors} errorCount={preview.error_count} />
      ) : (
        <>
          {!hasNewRecords && <Notice tone="info" message={t('import.review.nothingNew')} />}
          <ImportTotals kind={upload.kind} totals={totals} />
          <PreviewRows preview={preview} />
        </>
      )}
    </StepPage>
  );
}

interface SeparatorChoiceProps {
  value: DecimalSeparator | null;
  onChange: (separator: DecimalSeparator) => void;
}

function SeparatorChoice({ value, onChange }: SeparatorChoiceProps): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Card className="gap-1 px-3.5 pb-2 pt-3.5">
      <Text variant="row">{t('import.separator.title')}</Text>
      <Text variant="detail" color="muted">
        {t('import.separator.hint')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {(['point', 'comma'] as const).map(separator => (
          <Chip
            key={separator}
            label={t(`import.separator.${separator}`)}
            isSelected={separator === value}
            onPress={() => onChange(separator)}
          />
        ))}
      </View>
    </Card>
  );
}

function RunProgress({ progress }: Pick<ImportRun, 'progress'>): ReactElement {
  const { t } = useTranslation('transfer');
  const { saved_count: saved = 0, total_count: total = 0 } = progress ?? {};
  const label = progress
    ? t('import.progress.saving', { saved, total })
    : t('import.progress.sending');
  return (
    <View className="min-h-[52px] flex-1 justify-center gap-2">
      <Text variant="row">{label}</Text>
      <ProgressBar label={label} value={saved} max={total} />
    </View>
  );
}
