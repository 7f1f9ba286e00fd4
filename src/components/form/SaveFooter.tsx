import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';

import { SaveError } from './SaveError';
import type { SaveState } from './useSaveForm';

export interface SaveFooterProps {
  form: SaveState;
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
}

/** A form's submit button, below the error of its last save. */
export function SaveFooter({ form, submitLabel, isDestructive }: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="shrink grow gap-3">
      <SaveError form={form} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('actions.save')}
        isBusy={form.isSaving}
        onPress={form.submit}
      />
    </View>
  );
}
