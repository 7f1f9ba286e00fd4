import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useAdapters } from '@/lib/ports/adapters';

import { ReaderContext } from '../hooks/useReader';
import { createReaderStore } from '../store/reader.store';

/** Keeps the paired reader connected for as long as the app runs. */
export function ReaderProvider({ children }: { children: ReactNode }): ReactElement {
  const adapters = useAdapters();
  const [store] = useState(() => createReaderStore(adapters));

  useEffect(() => {
    const { restore, supervisor } = store.getState();
    // Unreadable storage leaves the defaults, with no paired reader.
    restore().catch(() => undefined);
    return () => supervisor.disconnect();
  }, [store]);

  return <ReaderContext value={store}>{children}</ReaderContext>;
}
