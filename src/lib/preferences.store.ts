import { z } from 'zod';
import { create } from 'zustand';

import { LANGUAGES } from '@/i18n/resources';

import type { StoragePort } from './ports/storage.port';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  version: z.literal(1).default(1),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
});

/** The settings of this device, which apply to everyone who uses it. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

export async function loadPreferences(storage: StoragePort): Promise<void> {
  const stored = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
  usePreferences.setState(preferencesSchema.parse(stored));
}

export async function savePreferences(
  storage: StoragePort,
  changes: Partial<Preferences>
): Promise<void> {
  usePreferences.setState(changes);
  await storage.setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState()));
}
