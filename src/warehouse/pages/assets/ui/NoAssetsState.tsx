import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/States';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';

/** For a company without assets, or for the empty folder `folderId`. */
export function NoAssetsState({ folderId }: { folderId: string | undefined }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const navigation = useAppNavigation();
  const canCreate = usePermission('manage_assets');
  const canImport = usePermission('administer');
  return (
    <EmptyState
      icon={folderId ? 'folder-open-outline' : 'cube-outline'}
      title={t(folderId ? 'empty.folderTitle' : 'empty.title')}
      message={t(folderId ? 'empty.folderMessage' : 'empty.message')}>
      {canCreate && (
        <Button
          label={t(folderId ? 'new' : 'empty.create')}
          onPress={() => navigation.navigate('AssetForm', { folderId })}
        />
      )}
      {canCreate && (
        <Button
          variant="outline"
          label={t('empty.batch')}
          onPress={() => navigation.navigate('BatchRegister', { folderId })}
        />
      )}
      {canImport && !folderId && (
        <Button
          variant="link"
          label={t('common:actions.importSpreadsheet')}
          onPress={() => navigation.navigate('Import', { kind: 'assets' })}
        />
      )}
    </EmptyState>
  );
}
