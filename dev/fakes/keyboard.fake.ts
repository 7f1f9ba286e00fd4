import { createElement, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Subject } from 'rxjs';

import type { KeyboardCaptureProps, KeyboardPort } from '@/lib/ports/keyboard.port';

import type { Fake } from './fake';

export interface FakeKeyboardControls {
  /** Whether a screen captures keys. A record typed at another time is lost. */
  isCapturing(): boolean;
  /** Types `text` and Enter in one burst, as a keyboard-mode reader does. */
  typeRecord(text: string): void;
}

/** The keys that `platformKeyboard` captures are delivered too. */
export function createFakeKeyboard(
  platformKeyboard?: KeyboardPort
): Fake<KeyboardPort, FakeKeyboardControls> {
  const text$ = new Subject<string>();

  function FakeKeyboardCapture({ onText }: KeyboardCaptureProps): ReactElement | null {
    const reportText = useEffectEvent(onText);
    useEffect(() => {
      const subscription = text$.subscribe(text => reportText(text));
      return () => subscription.unsubscribe();
    }, []);
    return platformKeyboard ? createElement(platformKeyboard.Capture, { onText }) : null;
  }

  return {
    port: { Capture: FakeKeyboardCapture },
    controls: {
      isCapturing: () => text$.observed,
      typeRecord: text => text$.next(`${text}\n`),
    },
  };
}
