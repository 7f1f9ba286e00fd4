import { showToast } from '@/components/common/overlay.store';
import { i18n } from '@/i18n/i18n';
import type { Schema } from '@/lib/api/types';

/** For an addition without rejections. */
export function announceAddition({ added_asset_ids }: Schema<'PickAddition'>): void {
  if (added_asset_ids.length === 0) {
    showToast(i18n.t('events:pickList.alreadyListed'), 'info');
  } else {
    showToast(i18n.t('events:pickList.added', { count: added_asset_ids.length }));
  }
}

export function announceFill({ added_asset_ids, shortages }: Schema<'PickFill'>): void {
  const shortCount = shortages.reduce((sum, shortage) => sum + shortage.quantity, 0);
  const addedCount = added_asset_ids.length;
  if (shortCount > 0) {
    showToast(
      i18n.t('events:pickList.notFree', { count: shortCount, added: addedCount }),
      'warning'
    );
  } else {
    showToast(
      addedCount > 0
        ? i18n.t('events:pickList.added', { count: addedCount })
        : i18n.t('events:pickList.updated')
    );
  }
}
