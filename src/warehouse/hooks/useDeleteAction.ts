import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/common/ActionSheet';
import { askConfirmation, showToast } from '@/components/common/overlay.store';
import { usePermission } from '@/lib/workspace';

interface DeleteOptions {
  record: { id: string; name: string } | undefined;
  /** Defaults to "Delete". */
  label?: string;
  /** What deleting does. */
  message: string;
  onDeleted: () => void;
}

/** Returns the menu entry that deletes `record` after a confirmation, if the user may. */
export function useDeleteAction(
  mutation: UseMutationResult<void, Error, string>,
  { record, label, message, onDeleted }: DeleteOptions
): MenuAction | false {
  const { t } = useTranslation(['assets', 'common']);
  const canDelete = usePermission('administer');
  if (!canDelete || record === undefined) {
    return false;
  }
  const { id, name } = record;
  const confirmLabel = t('common:actions.delete');

  async function confirmDelete(): Promise<void> {
    if (
      await askConfirmation({
        title: t('delete.title', { name }),
        message,
        confirmLabel,
        isDestructive: true,
      })
    ) {
      mutation.mutate(id, {
        onSuccess: () => {
          showToast(t('delete.done', { name }));
          onDeleted();
        },
      });
    }
  }

  return {
    icon: 'trash-outline',
    label: label ?? confirmLabel,
    isDestructive: true,
    onPress: confirmDelete,
  };
}
