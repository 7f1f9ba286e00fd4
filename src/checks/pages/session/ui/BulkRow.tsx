import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { PhotoTile } from '@/components/photos/Photo';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { BulkQuantitySheet } from './BulkQuantitySheet';

interface BulkRowProps {
  checkId: string;
  line: Schema<'CheckBulkLine'>;
  isReadOnly: boolean;
}

/** Sends differences and never a total, so that the counts of two operators add up. */
export function BulkRow({ checkId, line, isReadOnly }: BulkRowProps): ReactElement {
  const { t } = useTranslation('checks');
  const { formatNumber } = useFormatter();
  const { checkActions } = useSyncEngine();
  const [isTyping, setIsTyping] = useState(false);
  const { model, counted_quantity: counted, expected_quantity: expected } = line;
  const addCount = (delta: number): void =>
    checkActions.addBulkCount(checkId, line.model_id, delta);
  return (
    <>
      <Row
        title={model}
        titleColor={counted === expected ? 'success' : 'foreground'}
        subtitle={t(counted > expected ? 'bulk.surplus' : 'bulk.counted', { counted, expected })}
        leading={line.photo_url && <PhotoTile photoUrl={line.photo_url} icon="layers-outline" />}
        action={
          !isReadOnly && (
            <View className="flex-row items-center gap-1">
              <IconButton
                icon="remove"
                label={t('bulk.decrease', { model })}
                isDisabled={counted === 0}
                onPress={() => addCount(-1)}
              />
              <Button
                variant="outline"
                size="small"
                className="min-w-12"
                label={formatNumber(counted)}
                accessibilityLabel={t('bulk.type', { model })}
                onPress={() => setIsTyping(true)}
              />
              <IconButton
                icon="add"
                label={t('bulk.increase', { model })}
                onPress={() => addCount(1)}
              />
            </View>
          )
        }
      />
      {isTyping && (
        <BulkQuantitySheet line={line} onSubmit={addCount} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}
