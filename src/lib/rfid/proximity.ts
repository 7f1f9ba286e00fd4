import { bufferTime, filter, interval, map, type Observable, scan, withLatestFrom } from 'rxjs';

import type { TagRead } from '@/lib/ports/reader.port';

const SAMPLE_INTERVAL_MS = 200;
/** The RSSI of a tag at the edge of a handheld's range, and of one next to its antenna. */
const WEAKEST_RSSI_DBM = -80;
const STRONGEST_RSSI_DBM = -35;
/** A tag in range misses some rounds, so the level is held for this many empty samples. */
const HELD_SAMPLE_COUNT = 4;
const LEVEL_WEIGHT = 0.45;
const BASELINE_WEIGHT = 0.25;
const TREND_THRESHOLD = 4;
const SLOWEST_BEEP_INTERVAL_MS = 1000;
const FASTEST_BEEP_INTERVAL_MS = 100;
const BEEP_RESOLUTION_MS = 25;

export interface Proximity {
  /** From 0 to 100, where 0 means no signal. */
  level: number;
  trend: 'closer' | 'steady' | 'farther';
  /** `null` when there is no signal. */
  beepIntervalMs: number | null;
}

export const NO_SIGNAL: Proximity = { level: 0, trend: 'steady', beepIntervalMs: null };

interface Averages {
  level: number;
  /** Lags behind `level`, so their difference gives the trend. */
  baseline: number;
  emptySampleCount: number;
}

/** Any read is at least 1, so that a tag at the edge of the range still beeps. */
function convertRssiToLevel(rssiDbm: number): number {
  const fraction = (rssiDbm - WEAKEST_RSSI_DBM) / (STRONGEST_RSSI_DBM - WEAKEST_RSSI_DBM);
  return Math.min(100, Math.max(1, fraction * 100));
}

function addSample(previous: Averages, reads: TagRead[]): Averages {
  const emptySampleCount = reads.length === 0 ? previous.emptySampleCount + 1 : 0;
  if (emptySampleCount > 0 && emptySampleCount <= HELD_SAMPLE_COUNT) {
    return { ...previous, emptySampleCount };
  }
  // Reflections mostly weaken the signal, so the strongest read is the best estimate.
  const sample = Math.max(0, ...reads.map(read => convertRssiToLevel(read.rssiDbm)));
  const level = previous.level + LEVEL_WEIGHT * (sample - previous.level);
  const baseline = previous.baseline + BASELINE_WEIGHT * (level - previous.baseline);
  return { level, baseline, emptySampleCount };
}

function getTrend(difference: number): Proximity['trend'] {
  if (Math.abs(difference) < TREND_THRESHOLD) {
    return 'steady';
  }
  return difference > 0 ? 'closer' : 'farther';
}

function describeProximity(averages: Averages): Proximity {
  const level = Math.round(averages.level);
  if (level === 0) {
    return NO_SIGNAL;
  }
  // The ear compares rates by ratio, so the interval shrinks geometrically.
  const ratio = (FASTEST_BEEP_INTERVAL_MS / SLOWEST_BEEP_INTERVAL_MS) ** (level / 100);
  return {
    level,
    trend: getTrend(averages.level - averages.baseline),
    beepIntervalMs: Math.round(SLOWEST_BEEP_INTERVAL_MS * ratio),
  };
}

/** Emits the smoothed proximity five times a second, given the reads of one tag. */
export function trackProximity(reads$: Observable<TagRead>): Observable<Proximity> {
  return reads$.pipe(
    bufferTime(SAMPLE_INTERVAL_MS),
    scan(addSample, { level: 0, baseline: 0, emptySampleCount: 0 }),
    map(describeProximity)
  );
}

/** Emits when a beep is due. A shorter interval also shortens the wait in progress. */
export function scheduleBeeps(proximity$: Observable<Proximity>): Observable<void> {
  return interval(BEEP_RESOLUTION_MS).pipe(
    withLatestFrom(proximity$, (_, proximity) => proximity.beepIntervalMs ?? Infinity),
    scan((elapsedMs, beepIntervalMs) => {
      const nextElapsedMs = elapsedMs + BEEP_RESOLUTION_MS;
      return nextElapsedMs >= beepIntervalMs ? 0 : nextElapsedMs;
    }, 0),
    filter(elapsedMs => elapsedMs === 0),
    map(() => undefined)
  );
}
