// The bulk actions that several lists share.

import { useTranslation } from 'react-i18next';

import { type Permission, usePermission } from '@/lib/workspace';

import type { BulkAction } from './bulkAction';

type DeleteOptions<Item> = Partial<BulkAction<Item>> &
  Required<Pick<BulkAction<Item>, 'apply' | 'getConfirmation'>>;

/** Returns the action that deletes the selected records, or none if the user may not. */
export function useBulkDelete<Item>(options: DeleteOptions<Item>): BulkAction<Item>[] {
  const { t } = useTranslation();
  const action: BulkAction<Item> = {
    icon: 'trash-outline',
    label: t('actions.delete'),
    isDestructive: true,
    getDoneMessage: count => t('bulk.deleted', { count }),
    ...options,
  };
  return usePermission('administer') ? [action] : [];
}

/** Returns Deactivate and Activate, or neither if the user lacks `permission`. */
export function useBulkActivation<Item extends { active: boolean }>(
  permission: Permission,
  saveRecord: (record: Item) => Promise<unknown>
): BulkAction<Item>[] {
  const { t } = useTranslation();
  const actions: BulkAction<Item>[] = [
    {
      icon: 'pause-circle-outline',
      label: t('bulk.deactivate'),
      appliesTo: record => record.active,
      apply: record => saveRecord({ ...record, active: false }),
      getDoneMessage: count => t('bulk.deactivated', { count }),
    },
    {
      icon: 'play-circle-outline',
      label: t('bulk.activate'),
      appliesTo: record => !record.active,
      apply: record => saveRecord({ ...record, active: true }),
      getDoneMessage: count => t('bulk.activated', { count }),
    },
  ];
  return usePermission(permission) ? actions : [];
}
