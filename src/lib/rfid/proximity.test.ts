import { BehaviorSubject, Subject } from 'rxjs';

import { collectValues } from '../../../dev/testing/readers/readerHarness';
import { NO_SIGNAL, scheduleBeeps, trackProximity } from './proximity';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Feeds one RSSI, or `null` for no read, every 200 ms and returns the last proximity. */
function measureProximity(samples) {
  const reads$ = new Subject();
  const proximities = collectValues(trackProximity(reads$));
  for (const rssiDbm of samples) {
    if (rssiDbm !== null) {
      reads$.next({ epc: '3074257BF7194E4000001A85', rssiDbm });
    }
    jest.advanceTimersByTime(200);
  }
  return proximities.at(-1);
}

const repeat = (sample, count = 20) => Array(count).fill(sample);

describe('trackProximity', () => {
  test.each([
    [-95, 1, 977],
    [-62, 40, 398],
    [-20, 100, 100],
  ])('at a steady %d dBm gives level %d and a beep every %d ms', (rssi, level, beepIntervalMs) => {
    expect(measureProximity(repeat(rssi))).toEqual({ level, trend: 'steady', beepIntervalMs });
  });

  test.each([
    ['closer', [-58, -54, -50]],
    ['farther', [-66, -70, -74]],
  ])('reports %s when the RSSI moves to %j', (trend, samples) => {
    expect(measureProximity([...repeat(-62), ...samples]).trend).toBe(trend);
  });

  test('damps a single outlier', () => {
    expect(measureProximity([...repeat(-62), -35]).level).toBe(67);
  });

  test('holds the level through a short gap', () => {
    expect(measureProximity([...repeat(-62), ...repeat(null, 4)]).level).toBe(40);
  });

  test('falls to no signal when reads stop', () => {
    expect(measureProximity([...repeat(-35), ...repeat(null)])).toEqual(NO_SIGNAL);
  });
});

test.each([
  [null, 0],
  [500, 4],
  [100, 20],
])('scheduleBeeps with interval %s beeps %d times in two seconds', (beepIntervalMs, expected) => {
  const beeps = collectValues(scheduleBeeps(new BehaviorSubject({ beepIntervalMs })));

  jest.advanceTimersByTime(2000);

  expect(beeps).toHaveLength(expected);
});
