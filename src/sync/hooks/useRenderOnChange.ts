import { useEffect, useReducer } from 'react';
import { type Observable, startWith, throttleTime } from 'rxjs';

const MIN_RENDER_INTERVAL_MS = 100;

/** Renders the component when `changed$` emits: at once, and then at most 10 times a second. */
export function useRenderOnChange(changed$: Observable<unknown>): number {
  const [version, incrementVersion] = useReducer((current: number) => current + 1, 0);
  useEffect(() => {
    const subscription = changed$
      .pipe(
        // Covers a change between the render and this subscription.
        startWith(null),
        throttleTime(MIN_RENDER_INTERVAL_MS, undefined, { leading: true, trailing: true })
      )
      .subscribe(() => incrementVersion());
    return () => subscription.unsubscribe();
  }, [changed$]);
  return version;
}
