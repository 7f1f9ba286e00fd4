import { createNativeDevice } from './device.adapter';

function createFixture() {
  const screen = { isAwake: false };
  const keepAwake = {
    activateKeepAwake: () => (screen.isAwake = true),
    deactivateKeepAwake: () => (screen.isAwake = false),
  };
  return { device: createNativeDevice({ keepAwake }), screen };
}

test('the screen stays awake while one of two locks is held', () => {
  const { device, screen } = createFixture();
  device.keepScreenAwake();

  device.keepScreenAwake()();

  expect(screen.isAwake).toBe(true);
});

test('the screen may sleep after the last lock is released', () => {
  const { device, screen } = createFixture();

  device.keepScreenAwake()();

  expect(screen.isAwake).toBe(false);
});
