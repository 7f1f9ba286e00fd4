import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { showToast } from '@/components/common/overlay.store';
import { i18n } from '@/i18n/i18n';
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
    const subscription = supervisor.errors$.subscribe(() =>
      showToast(i18n.t('scanning:reader.commandFailed'), 'danger')
    );
    return () => {
      subscription.unsubscribe();
      supervisor.disconnect();
    };
  }, [store]);

  return <ReaderContext value={store}>{children}</ReaderContext>;
}
