import { useQuery } from '@tanstack/react-query';

import { useSession } from './useSession';

/** Keeps the session's permissions current, and leaves a company that the user was removed from. */
export function useMembershipRefresh(): void {
  useQuery({
    queryKey: ['companies'],
    queryFn: useSession().refreshCompanies,
    meta: { topics: ['company.updated', 'member.updated'], isTransient: true },
  });
}
