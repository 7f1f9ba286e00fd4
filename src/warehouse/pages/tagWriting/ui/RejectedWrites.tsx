import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import { useTagOutbox } from '@/warehouse/hooks/useTagOutbox';

/** The writes of any batch that are on their chips, and that the server refused to save. */
export function RejectedWrites(): (ReactElement | null)[] {
  const { t } = useTranslation(['hardware', 'common']);
  const index = useAssetIndex();
  const outbox = useTagOutbox();
  return outbox.listEntries().map(({ id, rejection, ...assignment }) => {
    if (rejection === undefined) {
      return null;
    }
    const code = index.getAsset(assignment.assetId)?.code ?? '';
    const isTagInUse = rejection.code === 'tag_in_use';
    const isTakeOver = assignment.isTakeOver || isTagInUse;
    return (
      <Card key={id} className="gap-3 p-3.5">
        <Notice tone="danger" message={t('tags.rejected', { code, reason: rejection.message })} />
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            variant="outline"
            size="small"
            label={t('common:form.discard')}
            onPress={() => outbox.discard([id]).catch(showErrorToast)}
          />
          <Button
            className="flex-1"
            size="small"
            label={isTagInUse ? t('tags.takeOver.action') : t('common:actions.retry')}
            onPress={() => outbox.add({ ...assignment, isTakeOver }).catch(showErrorToast)}
          />
        </View>
      </Card>
    );
  });
}
