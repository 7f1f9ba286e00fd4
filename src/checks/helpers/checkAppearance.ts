import type { IconName } from '@/components/common/Icon';
import { i18n } from '@/i18n/i18n';
import type { Schema } from '@/lib/api/types';
import type { CheckKind } from '@/sync/engine/model';

export const CHECK_ICONS: Record<CheckKind, IconName> = {
  dispatch: 'arrow-up-circle-outline',
  return: 'arrow-down-circle-outline',
  inventory: 'clipboard-outline',
};

/** Names the check's event or folder. */
export function getCheckSubject(
  check: Pick<Schema<'CheckHeader'>, 'event_name' | 'folder_name'>
): string {
  return check.event_name ?? check.folder_name ?? i18n.t('checks:wholeWarehouse');
}
