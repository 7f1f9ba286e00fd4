import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/TextField';
import { LIMITS } from '@/lib/api/generated/limits';
import { useResolveTag } from '@/sync/hooks/useAssetIndex';

import type { Scanner } from '../hooks/useScanner';

interface TypedCodeSheetProps {
  scanner: Scanner;
  onClose: () => void;
}

/** Scans an item by its printed code. A typing mistake stays here and is never recorded. */
export function TypedCodeSheet({ scanner, onClose }: TypedCodeSheetProps): ReactElement {
  const { t } = useTranslation('scanning');
  const resolveTag = useResolveTag();
  const [code, setCode] = useState('');
  const [isUnknown, setIsUnknown] = useState(false);

  function submit(): void {
    if (resolveTag(code) === undefined) {
      setIsUnknown(true);
      return;
    }
    onClose();
    scanner.typedCodes$.next(code);
  }

  return (
    <Sheet
      title={t('typed.title')}
      onClose={onClose}
      footer={<Button className="flex-1" label={t('typed.submit')} onPress={submit} />}>
      <Field label={t('typed.label')} error={isUnknown ? t('typed.unknown') : undefined}>
        <Input
          autoFocus
          kind="code"
          label={t('typed.label')}
          value={code}
          maxLength={LIMITS.TagValue.max}
          hasError={isUnknown}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={text => {
            setCode(text);
            setIsUnknown(false);
          }}
          onSubmitEditing={submit}
        />
      </Field>
    </Sheet>
  );
}
