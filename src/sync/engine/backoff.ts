const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential, with jitter so that the devices of a restarted server do not return at once. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
