import { act, render } from '@testing-library/react-native';

import { createFakeAdapters } from './fakeAdapters';

const LABEL_URL = 'https://gearcall.example.com/a/1';

function showCodeToCamera(isActive) {
  const { adapters, controls } = createFakeAdapters();
  const onCodeRead = jest.fn();
  render(<adapters.camera.View isActive={isActive} onCodeRead={onCodeRead} onError={jest.fn()} />);
  act(() => controls.camera.showCode('MH-0001'));
  return onCodeRead;
}

async function connectTag({ adapters, controls }) {
  const connection = adapters.nfc.connectTag('Hold a tag', new AbortController().signal);
  controls.nfc.presentTag('04A1');
  return connection;
}

test('an active camera view reports the code that it is shown', () => {
  expect(showCodeToCamera(true)).toHaveBeenCalledWith('MH-0001');
});

test('a paused camera view reports no code', () => {
  expect(showCodeToCamera(false)).not.toHaveBeenCalled();
});

test('an NFC tag keeps its written URL when presented again', async () => {
  const fakes = createFakeAdapters();
  await (await connectTag(fakes)).writeUrl(LABEL_URL);

  const { tag } = await connectTag(fakes);

  expect(tag).toEqual({ uid: '04A1', url: LABEL_URL });
});

test('failNextWrite rejects only the next NFC write', async () => {
  const fakes = createFakeAdapters();
  const connection = await connectTag(fakes);

  fakes.controls.nfc.failNextWrite();

  await expect(connection.writeUrl(LABEL_URL)).rejects.toThrow('left the field');
  await expect(connection.writeUrl(LABEL_URL)).resolves.toBeUndefined();
});
