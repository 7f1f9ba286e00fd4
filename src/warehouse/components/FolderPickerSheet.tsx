import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/States';
import { PickerSheet } from '@/components/list/PickerSheet';
import { normalizeText } from '@/helpers/text';
import { type FolderNode, formatFolderPath, isInSubtree } from '@/warehouse/helpers/folderTree';
import { useFolders } from '@/warehouse/hooks/useFolders';

import { FolderRow } from './FolderRow';

export interface FolderChoices {
  /** Names the choice of no folder. Defaults to "No folder". */
  rootLabel?: string;
  /** Hides this folder and its descendants. */
  excludedId?: string;
}

interface FolderPickerSheetProps extends FolderChoices {
  selectedId?: string | null;
  /** Receives `null` for the choice of no folder. */
  onSelect: (folder: FolderNode | null) => void;
  onClose: () => void;
}

export function FolderPickerSheet(props: FolderPickerSheetProps): ReactElement {
  const { rootLabel, excludedId, selectedId, onSelect, onClose } = props;
  const { t } = useTranslation('assets');
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useFolders();
  const searchTerm = normalizeText(search.trim());
  const matches = data?.filter(
    folder => !isInSubtree(folder, excludedId) && normalizeText(folder.name).includes(searchTerm)
  );

  function selectFolder(folder: FolderNode | null): void {
    onClose();
    onSelect(folder);
  }

  return (
    <PickerSheet
      title={t('folders.choose')}
      search={search}
      onSearchChange={setSearch}
      query={{ data: matches, error, refetch }}
      header={
        <Card>
          <FolderRow
            name={rootLabel ?? t('folders.none')}
            isSelected={selectedId === null}
            onPress={() => selectFolder(null)}
          />
        </Card>
      }
      renderRow={folder => (
        <FolderRow
          name={searchTerm ? formatFolderPath(folder.path) : folder.name}
          depth={searchTerm ? 0 : folder.depth}
          assetCount={folder.asset_count}
          isSelected={folder.id === selectedId}
          onPress={() => selectFolder(folder)}
        />
      )}
      empty={
        <EmptyState
          icon="folder-outline"
          title={t('folders.empty.title')}
          message={t('folders.empty.message')}
        />
      }
      onClose={onClose}
    />
  );
}
