import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/TextField';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

interface BulkQuantitySheetProps {
  line: Schema<'CheckBulkLine'>;
  onSubmit: (delta: number) => void;
  onClose: () => void;
}

export function BulkQuantitySheet({
  line,
  onSubmit,
  onClose,
}: BulkQuantitySheetProps): ReactElement {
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
