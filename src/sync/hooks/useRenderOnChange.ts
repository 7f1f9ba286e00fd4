import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useEffectEvent, useReducer } from 'react';
import { filter, type Observable, startWith, throttleTime } from 'rxjs';

const MIN_RENDER_INTERVAL_MS = 100;

interface RenderOptions {
  minIntervalMs?: number;
  /** Returns whether the change affects what the component shows. */
  shouldRender?: () => boolean;
}

/**
 * Renders the component when `changed$` emits: at once, and then at most 10 times a second. A
 * screen that another one covers waits until it is focused again. Each render is a transition, which
 * React splits into short tasks, so that a scan does not wait for it.
 */
export function useRenderOnChange(
  changed$: Observable<unknown>,
  options: RenderOptions = {}
): number {
  const { minIntervalMs = MIN_RENDER_INTERVAL_MS } = options;
  const shouldRender = useEffectEvent(() => options.shouldRender?.() ?? true);
  const isFocused = useIsFocused();
  const [version, incrementVersion] = useReducer((current: number) => current + 1, 0);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const subscription = changed$
      .pipe(
        // Covers a change before this subscription.
        startWith(null),
        throttleTime(minIntervalMs, undefined, { leading: true, trailing: true }),
        filter(() => shouldRender())
      )
      .subscribe(() => startTransition(incrementVersion));
    return () => subscription.unsubscribe();
  }, [changed$, isFocused, minIntervalMs]);
  return version;
}
