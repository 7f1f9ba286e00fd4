/** `tick` is the short proximity pulse of Find item. */
export type Tone = 'counted' | 'duplicate' | 'rejected' | 'tick';

/** Both methods return at once and never throw, because they run on the path of a scan. */
export interface FeedbackPort {
  playSound(tone: Tone): void;
  vibrate(tone: Tone): void;
}
