import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ImportOptions,
  type Upload,
  useImportPreview,
  useImportRun,
} from '@/company/hooks/useImport';
import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/overlay.store';
import { EmptyState, Skeleton } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { isRefusal } from '@/lib/api/ApiError';

import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { ReviewStep } from './ReviewStep';
import { StepPage } from './StepPage';

interface UploadStepsProps {
  upload: Upload;
  onPickFile: () => void;
}

/** The steps that follow the choice of a file. */
export function UploadSteps({ upload, onPickFile }: UploadStepsProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const [step, setStep] = useState<'columns' | 'review'>('columns');
  const [options, setOptions] = useState<ImportOptions>({});
  const previewQuery = useImportPreview(upload, options);
  const run = useImportRun(upload, options);
  const { data: preview, error } = previewQuery;
  // Leaving would not stop the import, only hide its outcome.
  usePreventRemove(run.isRunning, () => showToast(t('import.progress.wait'), 'info'));

  if (run.totals) {
    return <DoneStep upload={upload} totals={run.totals} onPickFile={onPickFile} />;
  }
  if (error) {
    return (
      <StepPage step="file" kind={upload.kind} fileName={upload.fileName}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('import.file.unreadable')}
          message={getErrorMessage(error)}>
          {!isRefusal(error) && (
            <Button label={t('common:actions.retry')} onPress={previewQuery.refetch} />
          )}
          <Button variant="outline" label={t('import.file.pickAnother')} onPress={onPickFile} />
        </EmptyState>
      </StepPage>
    );
  }
  if (!preview) {
    return (
      <StepPage step={step} kind={upload.kind} fileName={upload.fileName}>
        <Text color="muted">{t('import.file.reading')}</Text>
        <Skeleton />
      </StepPage>
    );
  }
  return step === 'columns' ? (
    <ColumnsStep
      upload={upload}
      preview={preview}
      onChangeSheet={sheet => setOptions({ sheet })}
      onPickFile={onPickFile}
      onConfirm={changedMapping => {
        setOptions({ ...options, mapping: changedMapping ?? options.mapping });
        setStep('review');
      }}
    />
  ) : (
    <ReviewStep
      upload={upload}
      preview={preview}
      run={run}
      onChangeSeparator={separator => setOptions({ ...options, decimal_separator: separator })}
      onEditColumns={() => setStep('columns')}
      onPickFile={onPickFile}
    />
  );
}
