import type HapticFeedback from 'react-native-haptic-feedback';
import type { HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type Sound from 'react-native-sound';

import type { FeedbackPort, Tone } from '../ports/feedback.port';

const HAPTIC_TYPES: Record<Tone, keyof typeof HapticFeedbackTypes> = {
  counted: 'notificationSuccess',
  duplicate: 'impactMedium',
  rejected: 'notificationError',
  tick: 'impactLight',
};

export function createNativeFeedback(
  SoundPlayer: typeof Sound,
  haptics: typeof HapticFeedback
): FeedbackPort {
  // Tones play with the silent switch on, and do not interrupt another app's audio.
  SoundPlayer.setCategory('Playback', true);

  const loadSound = (tone: Tone): Sound =>
    new SoundPlayer(`tone_${tone}.wav`, SoundPlayer.MAIN_BUNDLE);
  const sounds: Record<Tone, Sound> = {
    counted: loadSound('counted'),
    duplicate: loadSound('duplicate'),
    rejected: loadSound('rejected'),
    tick: loadSound('tick'),
  };

  return {
    playSound(tone) {
      // `play` does nothing while the same tone is playing, so a burst of reads does not queue.
      sounds[tone].play();
    },
    vibrate(tone) {
      haptics.trigger(HAPTIC_TYPES[tone], { enableVibrateFallback: true });
    },
  };
}
