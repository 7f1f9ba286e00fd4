import type { IconName } from '@/components/common/Icon';
import type { Schema } from '@/lib/api/types';
import type { Tone } from '@/theme/tones';

export type AssetStatus = Schema<'AssetStatus'>;

/** What an asset from the API and one from the device's index have in common. */
export type AssetSummary = Omit<Schema<'AssetChange'>, 'is_deleted'> &
  Partial<Pick<Schema<'Asset'>, 'current_event_name'>>;

export const ASSET_STATUSES = ['warehouse', 'event', 'maintenance', 'lost'] as const;

export const STATUS_STYLES: Record<AssetStatus, { tone: Tone; icon: IconName }> = {
  warehouse: { tone: 'success', icon: 'cube-outline' },
  event: { tone: 'info', icon: 'flash-outline' },
  maintenance: { tone: 'warning', icon: 'construct-outline' },
  lost: { tone: 'danger', icon: 'help-circle-outline' },
};

/** Returns the more recent version. On a tie `indexed` wins, because it includes queued moves. */
export function chooseLatest(
  fetched: AssetSummary,
  indexed: AssetSummary | undefined
): AssetSummary {
  if (indexed === undefined || indexed.revision < fetched.revision) {
    return fetched;
  }
  const isSameEvent = indexed.current_event_id === fetched.current_event_id;
  return { ...indexed, current_event_name: isSameEvent ? fetched.current_event_name : null };
}

/** `… 7A 3F 00 2A`: the end of an EPC or UID, which is what tells tags apart. */
export function abbreviateHexTag(tag: string): string {
  const ending = tag.slice(-8).replace(/(..)(?=.)/g, '$1 ');
  return tag.length > 8 ? `…${ending}` : ending;
}
