import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askConfirmation } from '@/components/common/overlay.store';
import { i18n } from '@/i18n/i18n';

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the user leaves the screen while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
