import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccount } from '@/auth/api/auth.api';
import { useWorkspace } from '@/lib/workspace';

import { useSession } from './useSession';

/** Keeps the session's name and permissions current, and leaves a company that removed the user. */
export function useMembershipRefresh(): void {
  const { refreshCompanies, setUser } = useSession();
  const { api } = useWorkspace();
  useQuery({
    queryKey: ['companies'],
    queryFn: refreshCompanies,
    meta: { topics: ['company.updated', 'member.updated'], isTransient: true },
  });
  const { data: user } = useQuery({
    queryKey: ['account'],
    queryFn: () => getAccount(api),
    meta: { topics: ['member.updated'], isTransient: true },
  });
  useEffect(() => {
    if (user) {
      void setUser(user);
    }
  }, [user, setUser]);
}
