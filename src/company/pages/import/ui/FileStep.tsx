import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExport } from '@/company/hooks/useExport';
import type { ImportKind } from '@/company/hooks/useImport';
import { Button } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EmptyState } from '@/components/common/States';

import { StepPage } from './StepPage';

interface FileStepProps {
  kind: ImportKind;
  onChangeKind: (kind: ImportKind) => void;
  onPickFile: () => void;
}

export function FileStep({ kind, onChangeKind, onPickFile }: FileStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const template = useExport(kind === 'assets' ? 'asset_template' : 'client_template');
  return (
    <StepPage
      step="file"
      kind={kind}
      footer={
        <Button
          className="flex-1"
          icon="document-attach-outline"
          label={t('import.file.pick')}
          onPress={onPickFile}
        />
      }>
      <SegmentedControl<ImportKind>
        segments={[
          { value: 'assets', label: t('datasets.assets.title') },
          { value: 'clients', label: t('datasets.clients.title') },
        ]}
        value={kind}
        onChange={onChangeKind}
      />
      <EmptyState
        icon="cloud-upload-outline"
        title={t(`import.file.title.${kind}`)}
        message={t(`import.file.message.${kind}`)}>
        <Button
          variant="outline"
          icon="download-outline"
          label={t('import.file.template')}
          isBusy={template.isPending}
          onPress={() => template.mutate({ format: 'xlsx' })}
        />
      </EmptyState>
    </StepPage>
  );
}
