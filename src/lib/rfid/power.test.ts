import { getPresetPower, POWER_PRESETS } from './power';

test.each([
  [{ minDbm: 0, maxDbm: 30 }, [10, 20, 30]],
  [{ minDbm: 15, maxDbm: 26 }, [19, 22, 26]],
])('the power presets of %j are %j', (range, expected) => {
  expect(POWER_PRESETS.map(preset => getPresetPower(preset, range))).toEqual(expected);
});
