import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';

import { confirmDiscard } from './discardGuard';
import { SaveError } from './SaveError';
import type { SaveState } from './useSaveForm';

interface FormSheetProps {
  title: string;
  form: SaveState;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form. One with more than about four fields is a `FormPage`. */
export function FormSheet({
  title,
  form,
  submitLabel,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();

  async function requestClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <View className="flex-1 gap-3">
          <SaveError form={form} />
          <Button
            label={submitLabel ?? t('actions.save')}
            isBusy={form.isSaving}
            onPress={form.submit}
          />
        </View>
      }>
      {children}
    </Sheet>
  );
}
