import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/ports/adapters';
import { sleep } from '@/lib/sleep';
import { useWorkspace } from '@/lib/workspace';
import { useReaderSupervisor } from '@/scanning/hooks/useReader';
import type { IndexedAsset } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';
import { getAssetLink } from '@/warehouse/helpers/labelContent';
import type { TagMethod } from '@/warehouse/tagging/model';
import { attemptNfcTag, type AttemptOutcome, attemptRfidTag } from '@/warehouse/tagging/tagAttempt';

import type { TagBatch } from './useTagBatch';

/** Time to take a tag away, without which iOS reopens its sheet for the same tag at once. */
const NFC_PAUSE_MS = 1000;

/** One attempt. A new object starts a new attempt. */
interface Run {
  takeOverFromId: string | null;
  delayMs: number;
}

export interface TagWriter {
  /** `listening` waits for an NFC tag and can be stopped. `working` cannot. */
  activity: 'idle' | 'listening' | 'working';
  start(takeOverFromId?: string): void;
  stop(): void;
}

/** Makes one RFID attempt for each trigger pull, or NFC attempts until one fails or the batch ends. */
export function useTagWriter(batch: TagBatch, method: TagMethod): TagWriter {
  const { t } = useTranslation('hardware');
  const { nfc, device } = useAdapters();
  const { company } = useWorkspace();
  const engine = useSyncEngine();
  const supervisor = useReaderSupervisor();
  const isFocused = useIsFocused();
  const [run, setRun] = useState<Run | null>(null);
  const [isWorking, setIsWorking] = useState(false);

  function start(takeOverFromId?: string): void {
    setRun(active => active ?? { takeOverFromId: takeOverFromId ?? null, delayMs: 0 });
  }

  // An effect event reads the batch as it is when the tag arrives, which can be much later.
  const createAttempt = useEffectEvent(batch.createAttempt);

  const performRun = useEffectEvent(
    async ({ takeOverFromId, delayMs }: Run, signal: AbortSignal) => {
      async function attemptNfc({ id, code }: IndexedAsset): Promise<AttemptOutcome | null> {
        await sleep(delayMs);
        const connection = signal.aborted
          ? null
          : await nfc.connectTag(t('tags.nfcPrompt', { code }), signal);
        if (connection === null) {
          return null;
        }
        setIsWorking(true);
        const attempt = createAttempt(id, takeOverFromId);
        const outcome = await attemptNfcTag(
          connection,
          getAssetLink(company, id),
          engine.assets,
          attempt
        );
        // A failure to release the radio must not lose a confirmed write.
        await connection.close().catch(() => undefined);
        return outcome;
      }

      const asset = batch.current?.asset;
      if (asset === undefined) {
        setRun(null);
        return;
      }
      setIsWorking(method === 'rfid');
      const outcome =
        method === 'rfid'
          ? await attemptRfidTag(supervisor, createAttempt(asset.id, takeOverFromId))
          : await attemptNfc(asset).catch((): AttemptOutcome => ({
              status: 'failed',
              reason: 'nfc_error',
            }));
      // A write that ends after the user has left is recorded too, since the chip has changed.
      if (outcome !== null) {
        batch.recordOutcome(asset, outcome);
        setIsWorking(false);
      }
      if (!signal.aborted) {
        const continues =
          method === 'nfc' && (outcome?.status === 'confirmed' || outcome?.status === 'repeated');
        setRun(continues ? { takeOverFromId: null, delayMs: NFC_PAUSE_MS } : null);
      }
    }
  );

  useEffect(() => {
    if (run === null) {
      return;
    }
    const controller = new AbortController();
    void performRun(run, controller.signal);
    return () => controller.abort();
  }, [run]);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const subscription = supervisor.isTriggerPressed$.subscribe(
      isPressed => isPressed && method === 'rfid' && start()
    );
    subscription.add(device.keepScreenAwake());
    return () => {
      subscription.unsubscribe();
      setRun(null);
    };
  }, [device, isFocused, method, supervisor]);

  const idleActivity = run === null ? 'idle' : 'listening';
  return { activity: isWorking ? 'working' : idleActivity, start, stop: () => setRun(null) };
}
