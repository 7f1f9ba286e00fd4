import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { usePermission } from '@/lib/workspace';
import { useAppNavigation } from '@/navigation/routes';
import { useCaseContents } from '@/sync/hooks/useAssetIndex';
import { CaseContentRow } from '@/warehouse/components/CaseContentRow';
import { flattenCaseTree } from '@/warehouse/helpers/caseTree';

const MAX_ROWS = 12;

export function CaseContentsSection({ caseId }: { caseId: string }): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const canPack = usePermission('scan');
  const contents = flattenCaseTree(caseId, useCaseContents(caseId));
  const count = contents.length;
  const openCase = (): void => navigation.navigate('PackCase', { id: caseId });
  return (
    <Section
      title={t('cases.contents')}
      summary={count > 0 ? t('itemCount', { count }) : undefined}
      action={canPack && { label: t('cases.pack'), onPress: openCase }}>
      {count === 0 ? (
        <Notice tone="neutral" icon="briefcase-outline" message={t('cases.emptyTitle')} />
      ) : (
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
