import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/TextField';
import { PhotoTile } from '@/components/photos/Photo';
import { useFormatter } from '@/i18n/useFormatter';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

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

interface BulkQuantitySheetProps {
  line: Schema<'CheckBulkLine'>;
  onSubmit: (delta: number) => void;
  onClose: () => void;
}

function BulkQuantitySheet({ line, onSubmit, onClose }: BulkQuantitySheetProps): ReactElement {
  const { t } = useTranslation('checks');
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const { max } = LIMITS.BulkCountDelta;

  function submit(sign: 1 | -1): void {
    const quantity = /^\d+$/.test(text.trim()) ? Number(text) : 0;
    if (quantity < 1 || quantity > max) {
      setIsInvalid(true);
      return;
    }
    onSubmit(sign * quantity);
    onClose();
  }

  return (
    <Sheet
      title={line.model}
      onClose={onClose}
      footer={
        <>
          <Button
            className="flex-1"
            variant="outline"
            label={t('bulk.subtract')}
            onPress={() => submit(-1)}
          />
          <Button className="flex-1" label={t('bulk.add')} onPress={() => submit(1)} />
        </>
      }>
      <Field
        label={t('bulk.quantity')}
        hint={t('bulk.hint', { counted: line.counted_quantity, expected: line.expected_quantity })}
        error={isInvalid ? t('bulk.invalid', { max }) : undefined}>
        <Input
          autoFocus
          kind="integer"
          label={t('bulk.quantity')}
          value={text}
          hasError={isInvalid}
          onChangeText={setText}
          onSubmitEditing={() => submit(1)}
        />
      </Field>
    </Sheet>
  );
}
