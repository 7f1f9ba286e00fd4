import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { ReaderState } from '@/lib/rfid/readerState';
import type { ReaderSupervisor } from '@/lib/rfid/readerSupervisor';

import type { ReaderConfig, ReaderStore, ReaderStoreState } from '../store/reader.store';

export const ReaderContext = createContext<ReaderStore | null>(null);

export function useReader<Selection>(select: (reader: ReaderStoreState) => Selection): Selection {
  const store = useContext(ReaderContext);
  if (store === null) {
    throw new Error('useReader requires a ReaderProvider ancestor');
  }
  return useStore(store, select);
}

/** Returns the app's one supervisor, which never changes. */
export function useReaderSupervisor(): ReaderSupervisor {
  return useReader(reader => reader.supervisor);
}

export function useReaderState(): ReaderState {
  return useReader(reader => reader.state);
}

export function useReaderConfig(): ReaderConfig {
  return useReader(reader => reader.config);
}
