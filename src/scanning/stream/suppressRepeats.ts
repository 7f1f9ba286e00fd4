import { defer, filter, type MonoTypeOperatorFunction } from 'rxjs';

/**
 * Drops a value whose key was seen within the last `windowMs`, so a tag that stays in range is
 * reported once. The work per value is constant, and memory holds at most two windows of keys.
 */
export function suppressRepeats<Value>(
  getKey: (value: Value) => string,
  windowMs: number
): MonoTypeOperatorFunction<Value> {
  return source$ =>
    defer(() => {
      let previousSeenAt = new Map<string, number>();
      let seenAt = new Map<string, number>();
      let rotatedAt = Date.now();
      return source$.pipe(
        filter(value => {
          const now = Date.now();
          if (now - rotatedAt >= windowMs) {
            previousSeenAt = seenAt;
            seenAt = new Map();
            rotatedAt = now;
          }
          const key = getKey(value);
          const lastSeenAt = seenAt.get(key) ?? previousSeenAt.get(key);
          seenAt.set(key, now);
          // The absolute value keeps scanning alive when the device's clock is set back.
          return lastSeenAt === undefined || Math.abs(now - lastSeenAt) >= windowMs;
        })
      );
    });
}
