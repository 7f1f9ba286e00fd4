import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { type Observable, startWith, throttleTime } from 'rxjs';

const MIN_RENDER_INTERVAL_MS = 100;

/**
 * Renders the component when `changed$` emits: at once, and then at most 10 times a second. A
 * screen that another one covers waits until it is focused again.
 */
export function useRenderOnChange(changed$: Observable<unknown>): number {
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
        throttleTime(MIN_RENDER_INTERVAL_MS, undefined, { leading: true, trailing: true })
      )
      .subscribe(() => incrementVersion());
    return () => subscription.unsubscribe();
  }, [changed$, isFocused]);
  return version;
}
