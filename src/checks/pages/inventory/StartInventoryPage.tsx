import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenChecks, useStartCheck } from '@/sync/hooks/useChecks';
import { FolderRow } from '@/warehouse/components/FolderRow';
import { useFolders } from '@/warehouse/hooks/useFolders';

export function StartInventoryPage({ navigation }: ScreenProps<'StartInventory'>): ReactElement {
  const { t } = useTranslation(['checkReports', 'checks']);
  const folders = useFolders();
  const startCheck = useStartCheck();
  const [folderId, setFolderId] = useState<string | null>(null);
  const isAlreadyOpen = useOpenChecks().some(
    ({ header }) => header?.kind === 'inventory' && header.folder_id === folderId
  );

  function start(): void {
    const id = startCheck({ kind: 'inventory', folder_id: folderId });
    navigation.replace('CheckSession', { id });
  }

  return (
    <Page
      isNarrow
      isClosable
      title={t('inventory.title')}
      footer={
        <Button
          label={t(isAlreadyOpen ? 'inventory.join' : 'inventory.start')}
          onPress={start}
          className="flex-1"
        />
      }>
      <QueryList
        query={folders}
        header={
          <>
            <Text color="muted">{t('inventory.hint')}</Text>
            <Section title={t('inventory.scope')}>
              <Card>
                <FolderRow
                  name={t('checks:wholeWarehouse')}
                  isSelected={folderId === null}
                  onPress={() => setFolderId(null)}
                />
              </Card>
            </Section>
          </>
        }
        renderRow={folder => (
          <FolderRow
            name={folder.name}
            depth={folder.depth}
            assetCount={folder.asset_count}
            isSelected={folder.id === folderId}
            onPress={() => setFolderId(folder.id)}
          />
        )}
        empty={null}
      />
    </Page>
  );
}
