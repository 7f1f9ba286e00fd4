import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Upload, usePickUpload } from '@/company/hooks/useImport';
import { EmptyState } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';

import { FileStep } from './ui/FileStep';
import { UploadSteps } from './ui/UploadSteps';

export function ImportPage({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation('transfer');
  const canImport = usePermission('administer');
  // The parameter can come from a mistyped URL.
  const kind = route.params.kind === 'clients' ? 'clients' : 'assets';
  const [upload, setUpload] = useState<Upload | null>(null);
  const { mutate: pickUpload } = usePickUpload(setUpload);

  if (!canImport) {
    return (
      <ScrollPage title={t(`import.title.${kind}`)}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('forbidden.title')}
          message={t('forbidden.message')}
        />
      </ScrollPage>
    );
  }
  return upload ? (
    <UploadSteps key={upload.id} upload={upload} onPickFile={() => pickUpload(kind)} />
  ) : (
    <FileStep
      kind={kind}
      onChangeKind={nextKind => navigation.setParams({ kind: nextKind })}
      onPickFile={() => pickUpload(kind)}
    />
  );
}
