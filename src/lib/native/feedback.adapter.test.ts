import { existsSync } from 'node:fs';

import { createNativeFeedback } from './feedback.adapter';

const TONES = ['counted', 'duplicate', 'rejected', 'tick'];

function createFixture() {
  const playedFileNames = [];
  const hapticTypes = new Set();
  class Sound {
    static setCategory() {}
    constructor(fileName) {
      this.play = () => playedFileNames.push(fileName);
    }
  }
  const feedback = createNativeFeedback(Sound, { trigger: type => hapticTypes.add(type) });
  return { feedback, playedFileNames, hapticTypes };
}

test.each(['assets/sounds', 'android/app/src/main/res/raw'])(
  'each tone plays its own file from %s',
  directory => {
    const { feedback, playedFileNames } = createFixture();

    TONES.forEach(feedback.playSound);

    const bundledFileNames = playedFileNames.filter(name => existsSync(`${directory}/${name}`));
    expect(new Set(bundledFileNames).size).toBe(TONES.length);
  }
);

test('each tone has its own vibration', () => {
  const { feedback, hapticTypes } = createFixture();

  TONES.forEach(feedback.vibrate);

  expect(hapticTypes.size).toBe(TONES.length);
});
