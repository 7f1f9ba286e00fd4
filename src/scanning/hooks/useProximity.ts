import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { share, throttleTime } from 'rxjs';

import { useAdapters } from '@/lib/ports/adapters';
import { NO_SIGNAL, type Proximity, scheduleBeeps, trackProximity } from '@/lib/rfid/proximity';

import { useReaderSupervisor } from './useReader';

const RSSI_DISPLAY_INTERVAL_MS = 400;

export interface TagSignal extends Proximity {
  /** `null` when there is no signal. */
  rssiDbm: number | null;
}

/** Searches for the tag `epc` while the screen is focused, and pulses faster as it gets closer. */
export function useProximity(epc: string, isAudible: boolean): TagSignal {
  const { device, feedback } = useAdapters();
  const supervisor = useReaderSupervisor();
  const isFocused = useIsFocused();
  const [proximity, setProximity] = useState(NO_SIGNAL);
  const [rssiDbm, setRssiDbm] = useState<number | null>(null);

  const playPulse = useEffectEvent(() => {
    feedback.vibrate('tick');
    if (isAudible) {
      feedback.playSound('tick');
    }
  });

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const reads$ = supervisor.observeReads(epc).pipe(share());
    const proximity$ = trackProximity(reads$).pipe(share());
    const subscription = proximity$.subscribe(setProximity);
    subscription.add(scheduleBeeps(proximity$).subscribe(() => playPulse()));
    subscription.add(
      reads$
        .pipe(throttleTime(RSSI_DISPLAY_INTERVAL_MS))
        .subscribe(read => setRssiDbm(read.rssiDbm))
    );
    subscription.add(device.keepScreenAwake());
    supervisor.setReadingRequested(true);
    return () => {
      supervisor.setReadingRequested(false);
      subscription.unsubscribe();
    };
  }, [device, epc, isFocused, supervisor]);

  return { ...proximity, rssiDbm: proximity.level === 0 ? null : rssiDbm };
}
