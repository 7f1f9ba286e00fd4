import { type ReactElement, useState } from 'react';

import { type Upload, usePickUpload } from '@/company/hooks/useImport';
import type { ScreenProps } from '@/navigation/routes';

import { FileStep } from './ui/FileStep';
import { UploadSteps } from './ui/UploadSteps';

export function ImportPage({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  // The parameter can come from a mistyped URL.
  const kind = route.params.kind === 'clients' ? 'clients' : 'assets';
  const [upload, setUpload] = useState<Upload | null>(null);
  const { mutate: pickUpload } = usePickUpload(setUpload);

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
