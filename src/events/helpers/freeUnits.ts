import type { Schema } from '@/lib/api/types';

/** Returns how many more units an event can take, from what other events leave and its own `line`. */
export function countFreeUnits(
  availableCount: number | undefined,
  line: Schema<'PickListModel'> | undefined
): number | undefined {
  const reservedCount = line ? line.to_dispatch_count - line.maintenance_count + line.out_count : 0;
  return availableCount === undefined ? undefined : Math.max(availableCount - reservedCount, 0);
}
