import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useAppNavigation } from '@/navigation/routes';
import type { TagBatch } from '@/warehouse/hooks/useTagBatch';
import type { TagWriter } from '@/warehouse/hooks/useTagWriter';

interface BatchActionsProps {
  batch: TagBatch;
  writer: TagWriter;
  /** The reader is connected, or NFC is on. */
  isReady: boolean;
}

export function BatchActions({ batch, writer, isReady }: BatchActionsProps): ReactElement {
  const { t } = useTranslation(['hardware', 'common']);
  const navigation = useAppNavigation();
  if (batch.current === undefined) {
    return (
      <>
        {batch.steps.some(step => step.status === 'skipped') && (
          <Button
            className="flex-1"
            variant="outline"
            label={t('tags.writeSkipped')}
            onPress={batch.restoreSkipped}
          />
        )}
        <Button className="flex-1" label={t('common:actions.done')} onPress={navigation.goBack} />
      </>
    );
  }
  const isWorking = writer.activity === 'working';
  const isRetry = batch.result !== null && batch.result.status !== 'confirmed';
  return (
    <>
      {batch.steps.length > 1 && (
        <Button
          className="flex-1"
          variant="outline"
          label={t('tags.skip')}
          isDisabled={isWorking}
          onPress={() => {
            writer.stop();
            batch.skipCurrent();
          }}
        />
      )}
      {writer.activity === 'listening' ? (
        <Button
          className="flex-1"
          variant="accent"
          icon="pause"
          label={t('tags.pause')}
          onPress={writer.stop}
        />
      ) : (
        <Button
          className="flex-1"
          label={t(isRetry ? 'tags.tryAgain' : `tags.actions.${batch.mode}`)}
          isBusy={isWorking}
          isDisabled={!isReady}
          onPress={writer.start}
        />
      )}
    </>
  );
}
