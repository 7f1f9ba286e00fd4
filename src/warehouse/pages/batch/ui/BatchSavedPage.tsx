import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';

/** Leads from a saved batch to labelling it, which is the next step on the warehouse floor. */
export function BatchSavedPage({ assets }: { assets: Schema<'Asset'>[] }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const navigation = useAppNavigation();
  const assetIds = assets.map(asset => asset.id);
  const codeRange = [...new Set([assets[0]?.code, assets[assets.length - 1]?.code])].join(' – ');
  return (
    <ScrollPage
      isClosable
      title={t('batch.title')}
      footer={
        <Button label={t('common:actions.done')} onPress={navigation.goBack} className="flex-1" />
      }>
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('batch.saved', { count: assets.length })}
        message={`${assets[0]?.model}\n${codeRange}`}>
        <Button
          variant="outline"
          icon="print-outline"
          label={t('actions.printLabels')}
          onPress={() => navigation.navigate('Labels', { assetIds })}
        />
        <Button
          variant="outline"
          icon="radio-outline"
          label={t('actions.writeTags')}
          onPress={() => navigation.navigate('WriteTags', { assetIds })}
        />
      </EmptyState>
    </ScrollPage>
  );
}
