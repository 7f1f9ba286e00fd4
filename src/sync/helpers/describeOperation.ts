import type { TFunction } from 'i18next';

import { joinDetails } from '@/helpers/text';

import type { Operation } from '../engine/operations';
import type { SyncEngine } from '../engine/syncEngine';

export function describeOperation(
  operation: Operation,
  { assets, catalog, checks }: SyncEngine,
  t: TFunction<'sync'>
): { subject: string; action: string } {
  const asset = 'asset_id' in operation ? assets.getAsset(operation.asset_id ?? '') : undefined;
  const tagValue = 'tag_value' in operation ? operation.tag_value : t('operations.deletedAsset');
  const subject = asset ? joinDetails(asset.code, asset.name) : tagValue;
  if (operation.type === 'move') {
    const eventName = catalog.getEvent(operation.event_id)?.name;
    return { subject, action: joinDetails(t(`operations.move.${operation.status}`), eventName) };
  }
  const check = checks.find(operation.check_id);
  const checkName = check?.header?.event_name ?? check?.header?.folder_name;
  switch (operation.type) {
    case 'start':
      return {
        subject: t(`operations.start.${operation.kind}`),
        action: joinDetails(catalog.getEvent(operation.event_id)?.name ?? checkName),
      };
    case 'bulk_count': {
      const line = check?.listBulkLines().find(({ model_id }) => model_id === operation.model_id);
      const action = t('operations.bulkCount', { delta: operation.delta });
      return {
        subject: line?.model ?? t('operations.bulkStock'),
        action: joinDetails(action, checkName),
      };
    }
    default:
      return { subject, action: joinDetails(t(`operations.${operation.type}`), checkName) };
  }
}
