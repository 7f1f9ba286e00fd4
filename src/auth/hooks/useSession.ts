import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Session, SessionStore } from '@/auth/store/session.store';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession(): Session {
  const store = useContext(SessionContext);
  if (store === null) {
    throw new Error('useSession requires a SessionContext ancestor');
  }
  return useStore(store);
}
