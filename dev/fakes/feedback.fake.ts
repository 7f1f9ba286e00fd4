import type { FeedbackPort, Tone } from '@/lib/ports/feedback.port';

import type { Fake } from './fake';

export interface FakeFeedbackControls {
  playedTones: Tone[];
}

/** Records each sound, and forwards every call to `output` when given. */
export function createFakeFeedback(
  output?: FeedbackPort
): Fake<FeedbackPort, FakeFeedbackControls> {
  const controls: FakeFeedbackControls = { playedTones: [] };
  return {
    port: {
      playSound(tone) {
        controls.playedTones.push(tone);
        output?.playSound(tone);
      },
      vibrate: tone => output?.vibrate(tone),
    },
    controls,
  };
}
