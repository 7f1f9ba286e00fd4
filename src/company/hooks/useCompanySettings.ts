import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getCompanySettings, updateCompanySettings } from '@/company/api/settings.api';
import type { Schema } from '@/lib/api/types';
import { type Save, useSave } from '@/lib/query/useSave';
import { useApi } from '@/lib/workspace';

type Settings = Schema<'CompanySettings'>;
type SettingsInput = Schema<'CompanySettingsInput'>;

export function useCompanySettings(): UseQueryResult<Settings> {
  const api = useApi();
  return useQuery({
    queryKey: ['companySettings'],
    queryFn: () => getCompanySettings(api),
    meta: { topics: ['company.updated'] },
  });
}

export function useSaveCompanySettings(): Save<SettingsInput, Settings> {
  const api = useApi();
  return useSave((input: SettingsInput, expectedRevision) =>
    updateCompanySettings(api, expectedRevision, input)
  );
}
