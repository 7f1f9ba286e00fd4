import { groupBy } from '@/helpers/groupBy';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

export type DmxPatch = Schema<'DmxPatch'>;

export const CHANNELS_PER_UNIVERSE = LIMITS.DmxAddress.max;

interface DmxFields {
  dmx_universe?: number | null;
  dmx_address?: number | null;
  dmx_footprint?: number | null;
}

export function getDmxPatch(asset: DmxFields): DmxPatch | null {
  const { dmx_universe: universe, dmx_address: address, dmx_footprint: footprint } = asset;
  return typeof universe === 'number' && address
    ? { universe, address, footprint: footprint ?? 1 }
    : null;
}

/** `2/201`. */
export function formatDmxAddress({ universe, address }: DmxPatch): string {
  return `${universe}/${address}`;
}

/** `201–400`, or `7` for a single channel. */
export function formatChannelRange({ address, footprint }: DmxPatch): string {
  return footprint === 1 ? String(address) : `${address}–${address + footprint - 1}`;
}

export function groupByUniverse(patches: DmxPatch[]): { universe: number; patches: DmxPatch[] }[] {
  const groups = groupBy(patches, patch => patch.universe);
  return [...groups].map(([universe, group]) => ({ universe, patches: group }));
}
