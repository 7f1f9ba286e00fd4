import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/ApiError';

import { prepareDispatch } from '../../../../dev/memoryServer/contractTests';
import { createMemoryServer } from '../../../../dev/memoryServer/createMemoryServer';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { CheckSessionPage } from './CheckSessionPage';

const FIND_OPTIONS = { timeout: 10_000 };

async function renderDispatch(options = {}) {
  const server = createMemoryServer();
  const { eventId } = await prepareDispatch(server.api, 2);
  const { id } = await server.api.post('/checks', {
    body: { kind: 'dispatch', event_id: eventId },
  });
  const CheckSession = props => <CheckSessionPage {...props} route={{ params: { id } }} />;
  const { controls } = await renderScreen({ CheckSession }, { server, ...options });
  await screen.findByText('2 to go', {}, FIND_OPTIONS);
  return controls;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name }, FIND_OPTIONS);
  await act(async () => fireEvent.press(button));
}

async function typeCode(code) {
  await pressButton('Type a code');
  fireEvent.changeText(screen.getByLabelText('Asset code'), code);
  await pressButton('Use code');
}

test('counted, duplicate and rejected scans each have their own tone', async () => {
  const { feedback } = await renderDispatch();

  for (const code of ['MH-0001', 'mh-0001', 'WS-0001']) {
    await typeCode(code);
  }

  expect(feedback.playedTones).toEqual(['counted', 'duplicate', 'rejected']);
});

test('Undo puts the last scanned item back among the missing', async () => {
  await renderDispatch();
  await typeCode('MH-0001');
  await screen.findByText('1 to go', {}, FIND_OPTIONS);

  await pressButton('Undo');

  expect(await screen.findByText('2 to go', {}, FIND_OPTIONS)).toBeTruthy();
});

test('a mistyped code stays in its sheet and is not recorded', async () => {
  const { feedback } = await renderDispatch();

  await typeCode('MH-9999');

  expect(screen.getByText(/No item has this code/)).toBeTruthy();
  expect(feedback.playedTones).toEqual([]);
});

test('a keyboard-mode reader scans without opening anything', async () => {
  const { keyboard } = await renderDispatch();

  act(() => keyboard.typeRecord('MH-0002'));

  expect(await screen.findByText('1 to go', {}, FIND_OPTIONS)).toBeTruthy();
});

test('a denied camera links to the settings', async () => {
  const { camera, device } = await renderDispatch();
  camera.setAccess('denied');

  await pressButton('Scan labels');
  await pressButton('Open settings');

  expect(device.getSettingsOpenCount()).toBe(1);
});

test('the screen stays awake until the session closes', async () => {
  const { device } = await renderDispatch();
  expect(device.isScreenKeptAwake()).toBe(true);

  screen.unmount();

  expect(device.isScreenKeptAwake()).toBe(false);
});

test('a check that the server fails to send shows the error', async () => {
  const server = createMemoryServer();
  const problem = { code: 'internal_error', message: 'The server failed.' };
  jest.spyOn(server.api, 'get').mockRejectedValue(new ApiError(500, problem));
  const CheckSession = props => <CheckSessionPage {...props} route={{ params: { id: 'a' } }} />;

  await renderScreen({ CheckSession }, { server });

  expect(await screen.findByText(problem.message)).toBeTruthy();
});

test('a role that cannot scan has no scan controls', async () => {
  await renderDispatch({ company: { permissions: ['read'] } });

  expect(screen.queryByRole('button', { name: 'Scan labels' })).toBeNull();
});
