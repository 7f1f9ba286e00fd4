import type { FeedbackPort, Tone } from '@/lib/ports/feedback.port';

import countedUrl from '../../assets/sounds/tone_counted.wav?no-inline';
import duplicateUrl from '../../assets/sounds/tone_duplicate.wav?no-inline';
import rejectedUrl from '../../assets/sounds/tone_rejected.wav?no-inline';
import tickUrl from '../../assets/sounds/tone_tick.wav?no-inline';

const VIBRATION_PATTERNS_MS: Record<Tone, number[]> = {
  counted: [60],
  duplicate: [20, 60, 20],
  rejected: [150, 60, 200],
  tick: [10],
};

export function createBrowserFeedback(): FeedbackPort {
  const players: Record<Tone, HTMLAudioElement> = {
    counted: new Audio(countedUrl),
    duplicate: new Audio(duplicateUrl),
    rejected: new Audio(rejectedUrl),
    tick: new Audio(tickUrl),
  };
  return {
    playSound(tone) {
      players[tone].currentTime = 0;
      // The autoplay policy rejects playback before the first user gesture.
      players[tone].play().catch(() => undefined);
    },
    vibrate(tone) {
      if ('vibrate' in navigator) {
        navigator.vibrate(VIBRATION_PATTERNS_MS[tone]);
      }
    },
  };
}
