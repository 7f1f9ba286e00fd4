import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/TextField';
import { LIMITS } from '@/lib/api/generated/limits';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import type { Scanner } from '../hooks/useScanner';

interface TypedCodeSheetProps {
  scanner: Scanner;
  onClose: () => void;
}

/** Scans an item by its printed code. A typing mistake stays here and is never recorded. */
export function TypedCodeSheet({ scanner, onClose }: TypedCodeSheetProps): ReactElement {
  const { t } = useTranslation('scanning');
  const engine = useSyncEngine();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<'unknown' | 'stillLoading' | null>(null);

  function submit(): void {
    if (engine.assets.resolveTag(code) === undefined) {
      setProblem(engine.isReady() ? 'unknown' : 'stillLoading');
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
      <Field label={t('typed.label')} error={problem ? t(`typed.${problem}`) : undefined}>
        <Input
          autoFocus
          kind="code"
          label={t('typed.label')}
          value={code}
          maxLength={LIMITS.TagValue.max}
          hasError={problem !== null}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={text => {
            setCode(text);
            setProblem(null);
          }}
          onSubmitEditing={submit}
        />
      </Field>
    </Sheet>
  );
}
