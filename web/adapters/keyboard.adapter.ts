import { useEffect, useEffectEvent } from 'react';

import type { KeyboardCaptureProps, KeyboardPort } from '@/lib/ports/keyboard.port';

const TERMINATORS: Record<string, string> = { Enter: '\n', Tab: '\t' };
/** A person rarely presses Enter or Tab this soon after another key. */
const MAX_BURST_KEY_INTERVAL_MS = 80;

function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLElement && target.matches('input, textarea, select');
}

function BrowserKeyboardCapture({ onText }: KeyboardCaptureProps): null {
  const reportText = useEffectEvent(onText);

  useEffect(() => {
    let lastCharacterAt = -Infinity;

    function handleKeyDown(event: KeyboardEvent): void {
      const isShortcut = event.metaKey || (event.ctrlKey && !event.getModifierState('AltGraph'));
      if (event.repeat || isShortcut || isTextField(event.target)) {
        return;
      }
      const terminator = TERMINATORS[event.key];
      const isInBurst = event.timeStamp - lastCharacterAt <= MAX_BURST_KEY_INTERVAL_MS;
      if (terminator === undefined && event.key.length > 1) {
        return;
      }
      // Enter, Tab or Space from a reader would press the focused button or move the focus.
      if (isInBurst) {
        event.preventDefault();
        event.stopPropagation();
      }
      if (terminator === undefined) {
        lastCharacterAt = event.timeStamp;
      }
      reportText(terminator ?? event.key);
    }

    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  return null;
}

export const browserKeyboard: KeyboardPort = { Capture: BrowserKeyboardCapture };
