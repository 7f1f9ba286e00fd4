import type { PowerRange } from '@/lib/ports/reader.port';

export type PowerPreset = 'near' | 'medium' | 'far';

export const POWER_PRESETS: PowerPreset[] = ['near', 'medium', 'far'];

const RANGE_FRACTIONS: Record<PowerPreset, number> = { near: 1 / 3, medium: 2 / 3, far: 1 };

export function clampPower(powerDbm: number, { minDbm, maxDbm }: PowerRange): number {
  return Math.min(maxDbm, Math.max(minDbm, Math.round(powerDbm)));
}

export function getPresetPower(preset: PowerPreset, range: PowerRange): number {
  return clampPower(range.minDbm + (range.maxDbm - range.minDbm) * RANGE_FRACTIONS[preset], range);
}
