import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/lib/workspace';

import type { MenuAction } from './ActionSheet';
import { askConfirmation, showToast } from './overlay.store';

interface DeleteOptions {
  record: { id: string; name: string } | undefined;
  /** Defaults to "Delete". */
  label?: string;
  /** What deleting does. */
  message: string;
  /** A form drops its edits here, so that leaving it asks no second question. */
  onConfirmed?: () => void;
  onDeleted: () => void;
}

/** Returns the menu entry that deletes `record` after a confirmation, if the user may. */
export function useDeleteAction(
  mutation: UseMutationResult<void, Error, string>,
  { record, label, message, onConfirmed, onDeleted }: DeleteOptions
): MenuAction | false {
  const { t } = useTranslation();
  const canDelete = usePermission('administer');
  if (!canDelete || record === undefined) {
    return false;
  }
  const { id, name } = record;
  const confirmLabel = t('actions.delete');

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deletion.title', { name }),
      message,
      confirmLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirmed?.();
      mutation.mutate(id, {
        onSuccess: () => {
          showToast(t('deletion.done', { name }));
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
