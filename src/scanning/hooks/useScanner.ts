import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { groupBy, map, mergeMap, Subject, throttleTime } from 'rxjs';

import { useAdapters } from '@/lib/ports/adapters';
import type { Tone } from '@/lib/ports/feedback.port';
import type { NfcTag } from '@/lib/ports/nfc.port';
import type { Scan } from '@/sync/engine/model';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { createScanStream, type TagResolver } from '../stream/scanStream';
import { useReaderConfig, useReaderSupervisor } from './useReader';

/** A burst of tags sounds as a run of separate beeps. */
const MIN_TONE_INTERVAL_MS = 120;

/** The source that `ScanPanel` shows. A connected reader and a keyboard work with any of them. */
export type PanelSource = 'camera' | 'nfc' | 'reader';

export interface ScannerOptions {
  /** Runs for each read, up to 1,000 times a second. Returns the tone to play, or `null`. */
  onScan: (scan: Scan) => Tone | null;
  /** Accepts a tag before the whole index is loaded. Any other waits for that. */
  canScanWhileLoading?: (tagValue: string) => boolean;
  initialSource?: PanelSource | null;
  isEnabled?: boolean;
}

/** Passed to `ScanPanel`, `ScanSourceBar` and the other scanning components. */
export interface Scanner {
  /** The screen is focused and the scanner is enabled. */
  isActive: boolean;
  source: PanelSource | null;
  setSource: (source: PanelSource | null) => void;
  cameraCodes$: Subject<string>;
  nfcTags$: Subject<NfcTag>;
  keyboardText$: Subject<string>;
  typedCodes$: Subject<string>;
}

/** Delivers the scans of every source to `onScan` while the screen is focused. */
export function useScanner(options: ScannerOptions): Scanner {
  const { onScan, canScanWhileLoading, initialSource = null, isEnabled = true } = options;
  const { device, feedback } = useAdapters();
  const engine = useSyncEngine();
  const supervisor = useReaderSupervisor();
  const readerConfig = useReaderConfig();
  const isActive = useIsFocused() && isEnabled;
  const [source, setSource] = useState(initialSource);
  const [inputs] = useState(() => ({
    cameraCodes$: new Subject<string>(),
    nfcTags$: new Subject<NfcTag>(),
    keyboardText$: new Subject<string>(),
    typedCodes$: new Subject<string>(),
  }));

  const handleScan = useEffectEvent((scan: Scan) => ({
    tone: onScan(scan),
    isAudible: readerConfig.beep,
  }));

  const canResolve = useEffectEvent(
    (tagValue: string) => engine.isReady() || (canScanWhileLoading?.(tagValue) ?? false)
  );

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const sources = { ...inputs, readerReads$: supervisor.observeReads() };
    const resolver: TagResolver = {
      canResolve: tagValue => canResolve(tagValue),
      waitUntilReady: () => engine.waitUntilReady(),
      resolveTag: tagValue => engine.assets.resolveTag(tagValue),
    };
    const subscription = createScanStream(sources, resolver)
      .pipe(
        map(scan => handleScan(scan)),
        groupBy(({ tone }) => tone),
        mergeMap(signals$ => signals$.pipe(throttleTime(MIN_TONE_INTERVAL_MS)))
      )
      .subscribe(({ tone, isAudible }) => {
        if (tone !== null) {
          feedback.vibrate(tone);
          if (isAudible) {
            feedback.playSound(tone);
          }
        }
      });
    subscription.add(device.keepScreenAwake());
    return () => subscription.unsubscribe();
  }, [isActive, inputs, engine, supervisor, device, feedback]);

  return useMemo(() => ({ ...inputs, isActive, source, setSource }), [inputs, isActive, source]);
}
