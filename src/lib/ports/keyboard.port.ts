import type { ComponentType } from 'react';

export interface KeyboardCaptureProps {
  /** Receives typed characters. Enter is `\n` and Tab is `\t`. */
  onText: (text: string) => void;
}

/** Hardware key events, which is how keyboard-mode readers and barcode guns deliver a scan. */
export interface KeyboardPort {
  /** Invisible. Captures keys while it is mounted, except those typed into a text field. */
  Capture: ComponentType<KeyboardCaptureProps>;
}
