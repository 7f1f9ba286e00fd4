import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { QueryState } from '@/components/common/QueryContent';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useAdapters } from '@/lib/ports/adapters';
import { PAPERS } from '@/lib/printing/labelDocument';
import { LAYOUT_NAMES, PRINTER_RESOLUTIONS } from '@/lib/printing/layouts/layouts';

const STORAGE_KEY = 'label_settings';
const QUERY_KEY = ['labelSettings'];

export const PRINTER_LANGUAGES = ['auto', 'zpl', 'tspl'] as const;

const labelSettingsSchema = z.object({
  version: z.literal(1).catch(1),
  layout: z.enum(LAYOUT_NAMES).catch('B'),
  paper: z.enum(PAPERS).catch('roll'),
  printer: z.object({ id: z.string(), name: z.string().nullable() }).nullable().catch(null),
  language: z.enum(PRINTER_LANGUAGES).catch('auto'),
  resolution: z.literal(PRINTER_RESOLUTIONS).catch(203),
});

/** The label and printer settings of this device, which apply to everyone who uses it. */
export type LabelSettings = z.infer<typeof labelSettingsSchema>;

export function useLabelSettings(): QueryState<LabelSettings> {
  const { storage } = useAdapters();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () =>
      labelSettingsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}')),
    staleTime: Infinity,
    meta: { topics: [], isTransient: true },
  });
}

export function useSaveLabelSettings(): (changes: Partial<LabelSettings>) => void {
  const { storage } = useAdapters();
  const queryClient = useQueryClient();
  return changes => {
    const previous = queryClient.getQueryData<LabelSettings>(QUERY_KEY);
    const settings = labelSettingsSchema.parse({ ...previous, ...changes });
    queryClient.setQueryData(QUERY_KEY, settings);
    storage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(showErrorToast);
  };
}
