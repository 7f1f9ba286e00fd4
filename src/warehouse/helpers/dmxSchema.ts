import { z } from 'zod';

import { integerSchema } from '@/components/form/fieldSchemas';
import { LIMITS } from '@/lib/api/generated/limits';

import type { DmxPatch } from './dmx';

/** What the DMX fields of a form hold. The text is kept while the switch is off. */
export interface DmxValues {
  isEnabled: boolean;
  footprint: string;
  universe: string;
  address: string;
}

const patchSchema = z.object({
  footprint: integerSchema(LIMITS.DmxFootprint),
  universe: integerSchema(LIMITS.DmxUniverse),
  address: integerSchema(LIMITS.DmxAddress),
});

export const dmxSchema = z
  .custom<DmxValues>()
  .transform(({ isEnabled, ...fields }) => (isEnabled ? fields : null))
  .pipe(patchSchema.nullable());

export function toDmxValues(patch: DmxPatch | null): DmxValues {
  return {
    isEnabled: patch !== null,
    footprint: String(patch?.footprint ?? ''),
    universe: String(patch?.universe ?? 1),
    address: String(patch?.address ?? 1),
  };
}
