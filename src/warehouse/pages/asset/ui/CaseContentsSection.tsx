import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/States';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useCaseContents } from '@/sync/hooks/useAssetIndex';
import { useSyncStatus } from '@/sync/hooks/useSyncEngine';
import { CaseContentRow } from '@/warehouse/components/CaseContentRow';
import { flattenCaseTree } from '@/warehouse/helpers/caseTree';

const MAX_ROWS = 12;

export function CaseContentsSection({ caseId }: { caseId: string }): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canPack = usePermission('scan');
  const contents = flattenCaseTree(caseId, useCaseContents(caseId));
  const count = contents.length;
  const isIndexReady = useSyncStatus().phase === 'ready';
  const openCase = (): void => navigation.navigate('PackCase', { id: caseId });
  return (
    <Section
      title={t('cases.contents')}
      summary={count > 0 ? t('itemCount', { count }) : undefined}
      action={canPack && { label: t('cases.pack'), onPress: openCase }}>
      {!isIndexReady && count === 0 && <Skeleton rowCount={2} />}
      {isIndexReady && count === 0 && (
        <Notice tone="neutral" icon="briefcase-outline" message={t('cases.emptyTitle')} />
      )}
      {count > 0 && (
        <RowGroup>
          {contents.slice(0, MAX_ROWS).map(asset => (
            <CaseContentRow key={asset.id} asset={asset} />
          ))}
          {count > MAX_ROWS && (
            <Button
              variant="link"
              size="small"
              label={t('cases.showAll', { count })}
              onPress={openCase}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
