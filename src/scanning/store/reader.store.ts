import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '@/lib/ports/adapters';
import type { ReaderState } from '@/lib/rfid/readerState';
import { ReaderSupervisor } from '@/lib/rfid/readerSupervisor';

const STORAGE_KEY = 'reader_config';

const readerConfigSchema = z.object({
  version: z.literal(1).default(1),
  /** The paired reader. `null` when there is none. */
  deviceId: z.string().nullable().catch(null),
  model: z.string().nullable().catch(null),
  /** `null` is the model's maximum. */
  powerDbm: z.number().nullable().catch(null),
  /** Whether the phone plays a sound for a scan. */
  beep: z.boolean().catch(true),
  lastConnectedAt: z.string().nullable().catch(null),
});

/** The reader settings of this device, which apply to everyone who uses it. */
export type ReaderConfig = z.infer<typeof readerConfigSchema>;

export interface ReaderStoreState {
  supervisor: ReaderSupervisor;
  state: ReaderState;
  config: ReaderConfig;
  /** Loads the configuration and connects to the paired reader. */
  restore(): Promise<void>;
  setPower(powerDbm: number | null): Promise<void>;
  setBeep(beep: boolean): Promise<void>;
  /** Disconnects, and stops connecting at start. */
  forgetReader(): Promise<void>;
}

export type ReaderStore = StoreApi<ReaderStoreState>;

export function createReaderStore({
  reader,
  storage,
}: Pick<Adapters, 'reader' | 'storage'>): ReaderStore {
  const supervisor = new ReaderSupervisor(reader);

  function saveConfig(changes: Partial<ReaderConfig>): Promise<void> {
    const config = { ...store.getState().config, ...changes };
    store.setState({ config });
    return storage.setItem(STORAGE_KEY, JSON.stringify(config));
  }

  const store: ReaderStore = createStore<ReaderStoreState>(() => ({
    supervisor,
    state: supervisor.getState(),
    config: readerConfigSchema.parse({}),
    async restore() {
      const stored = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
      const config = readerConfigSchema.parse(stored);
      store.setState({ config });
      await supervisor.setPower(config.powerDbm);
      if (config.deviceId !== null) {
        await supervisor.connect(config.deviceId);
      }
    },
    async setPower(powerDbm) {
      await Promise.all([saveConfig({ powerDbm }), supervisor.setPower(powerDbm)]);
    },
    setBeep: beep => saveConfig({ beep }),
    forgetReader() {
      supervisor.disconnect();
      return saveConfig({ deviceId: null, model: null, lastConnectedAt: null });
    },
  }));

  supervisor.state$.subscribe(state => {
    const wasConnected = store.getState().state.status === 'connected';
    store.setState({ state });
    if (state.status === 'connected' && !wasConnected) {
      // The reader works without the stored pairing, and the next connection saves it again.
      saveConfig({
        deviceId: state.deviceId,
        model: state.model.name,
        lastConnectedAt: new Date().toISOString(),
      }).catch(() => undefined);
    }
  });
  return store;
}
