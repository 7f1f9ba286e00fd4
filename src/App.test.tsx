import { getPathFromState } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';

import { createFakeAdapters } from '../dev/fakes/fakeAdapters';
import { COMPANY, USER } from '../dev/testing/account';
import { createRouteAdapter } from '../dev/testing/createRouteAdapter';
import { injectNativeStyles } from '../dev/testing/injectNativeStyles';
import { renderOnPhone } from '../dev/testing/renderOnPhone';
import { App } from './App';
import { writeStoredSession } from './auth/store/storedSession';
import { COMPANY_CHOICE_SCREENS, SIGNED_OUT_SCREENS } from './navigation/entryScreens';
import { createLinking } from './navigation/linking';
import { WORKSPACE_SCREENS } from './navigation/workspaceScreens';

const ACCOUNT = { user: USER, companies: [COMPANY] };
const SIGNED_OUT = { account: null, companyId: null };
const WITHOUT_COMPANY = { account: ACCOUNT, companyId: null };
const IN_COMPANY = { account: ACCOUNT, companyId: COMPANY.id };

const ID = '00000000-0000-4000-8000-000000000001';
const REQUIRED_PARAMS = {
  Asset: { id: ID },
  CheckReport: { id: ID },
  CheckSession: { id: ID },
  Client: { id: ID },
  Event: { id: ID },
  EventCrew: { eventId: ID },
  FindItem: { assetId: ID },
  Import: { kind: 'assets' },
  Labels: { assetIds: [ID] },
  Model: { id: ID },
  PackCase: { id: ID },
  PickList: { eventId: ID },
  PickListScan: { eventId: ID },
  WriteTags: { assetIds: [ID] },
};

injectNativeStyles();
// The query cache and the socket leave timers that would keep Jest from exiting.
jest.useFakeTimers();
axios.defaults.adapter = createRouteAdapter({});

afterEach(() => jest.spyOn(console, 'error').mockRestore());

function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function launchApp(session, launchUrl = null) {
  const { adapters } = createFakeAdapters();
  await writeStoredSession(adapters.storage, { version: 1, serverUrl: null, ...session });
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  renderOnPhone(<App adapters={adapters} />);
  await flushUpdates();
  await flushUpdates();
}

async function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
  await flushUpdates();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

function getUrl(name) {
  const { config } = createLinking([name], name);
  const path = getPathFromState({ routes: [{ name, params: REQUIRED_PARAMS[name] }] }, config);
  return path.replace(/^\/app\/?/, 'gearcall://');
}

describe.each([
  ['signed out', SIGNED_OUT, SIGNED_OUT_SCREENS],
  ['without a company', WITHOUT_COMPANY, COMPANY_CHOICE_SCREENS],
  ['in a company', IN_COMPANY, WORKSPACE_SCREENS],
])('on a phone that is offline and %s', (_, session, screens) => {
  test.each(Object.keys(screens))('%s opens without an error', async name => {
    const logError = jest.spyOn(console, 'error');

    await launchApp(session, getUrl(name));

    expect(screen.UNSAFE_getByType(screens[name])).toBeTruthy();
    expect(logError).not.toHaveBeenCalled();
  });
});

test('a launch link opens once a company is chosen', async () => {
  await launchApp(WITHOUT_COMPANY, 'gearcall://fleet');

  await pressButton(/Northlight Rental/);

  expect(screen.getByRole('heading', { name: 'Fleet' })).toBeVisible();
});

test('a link that arrives at the company picker opens once a company is chosen', async () => {
  await launchApp(WITHOUT_COMPANY);
  await openLink('gearcall://fleet');

  await pressButton(/Northlight Rental/);

  expect(screen.getByRole('heading', { name: 'Fleet' })).toBeVisible();
});

test('a launch link does not open again after a company switch', async () => {
  await launchApp(IN_COMPANY, 'gearcall://more');

  await pressButton(/Switch company/);
  await pressButton(/Northlight Rental/);

  expect(screen.getByRole('tab', { name: 'More' })).not.toBeSelected();
});

test('a password reset link leads a signed-in user through sign-out to the form', async () => {
  await launchApp(IN_COMPANY, 'gearcall://reset-password?email=admin%40example.com');

  await pressButton('Sign out and continue');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('admin@example.com');
});
