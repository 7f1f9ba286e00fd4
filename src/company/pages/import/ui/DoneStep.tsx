import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Upload } from '@/company/hooks/useImport';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { useOpenDestination } from '@/components/layout/useOpenDestination';
import type { Schema } from '@/lib/api/types';

import { ImportTotals } from './ImportTotals';
import { StepPage } from './StepPage';

interface DoneStepProps {
  upload: Upload;
  totals: Schema<'ImportTotals'>;
  onPickFile: () => void;
}

export function DoneStep({ upload, totals, onPickFile }: DoneStepProps): ReactElement {
  const { t } = useTranslation('transfer');
  const openDestination = useOpenDestination();
  return (
    <StepPage
      step="done"
      kind={upload.kind}
      fileName={upload.fileName}
      footer={
        <Button
          className="flex-1"
          label={t(`import.done.open.${upload.kind}`)}
          onPress={() => openDestination(upload.kind === 'assets' ? 'Assets' : 'Clients')}
        />
      }>
      <View role="alert" className="items-center gap-3 py-6">
        <Tile icon="checkmark-circle" tone="success" size={72} />
        <Text variant="title">{t('import.done.title')}</Text>
      </View>
      <ImportTotals kind={upload.kind} totals={totals} />
      <Button variant="link" label={t('import.done.importAnother')} onPress={onPickFile} />
    </StepPage>
  );
}
