import { useMutation, useQuery } from '@tanstack/react-query';

import type { Schema } from '@/lib/api/types';
import { useAdapters } from '@/lib/ports/adapters';
import { useApi } from '@/lib/workspace';

import { buildBusinessDocument, type DocumentContent } from './businessDocument';

type Settings = Schema<'CompanySettings'>;
type BuildContent = (settings: Settings) => DocumentContent | Promise<DocumentContent>;

/** Returns a function that shares a PDF under the company's letterhead. A failure shows a toast. */
export function useShareDocument(): (buildContent: BuildContent) => void {
  const api = useApi();
  const { documents } = useAdapters();
  const fetchSettings = (): Promise<Settings> => api.get('/company/settings', {});
  // Loaded with the screen, so that sharing works offline.
  const cachedSettings = useQuery({
    queryKey: ['companySettings'],
    queryFn: fetchSettings,
    meta: { topics: ['company.updated'] },
  }).data;
  const { mutate } = useMutation({
    mutationFn: async (buildContent: BuildContent) => {
      const settings = cachedSettings ?? (await fetchSettings());
      await documents.sharePdf(buildBusinessDocument(settings, await buildContent(settings)));
    },
  });
  return buildContent => mutate(buildContent);
}
