import type { FeedbackPort, Tone } from '@/lib/ports/feedback.port';

import type { Fake } from './fake';

export interface FakeFeedbackControls {
  playedTones: Tone[];
  vibratedTones: Tone[];
}

/** Records each tone, and forwards it to `output` when given. */
export function createFakeFeedback(
  output?: FeedbackPort
): Fake<FeedbackPort, FakeFeedbackControls> {
  const controls: FakeFeedbackControls = { playedTones: [], vibratedTones: [] };
  return {
    port: {
      playSound(tone) {
        controls.playedTones.push(tone);
        output?.playSound(tone);
      },
      vibrate(tone) {
        controls.vibratedTones.push(tone);
        output?.vibrate(tone);
      },
    },
    controls,
  };
}
