import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Page } from '@/components/layout/Page';

import { renderScreen } from '../../dev/testing/renderScreen';
import { useHardwareBack } from './useHardwareBack';

let backListeners;

beforeEach(() => {
  backListeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
  });
});

/** As on Android, the latest listener that returns `true` consumes the press. */
function pressBack() {
  return act(async () => backListeners.findLast(listener => listener()));
}

function pressButton(name) {
  const button = screen.getByRole('button', { name });
  return act(async () => fireEvent.press(button));
}

function Search({ navigation }) {
  const actions = [{ icon: 'add', label: 'Staff', onPress: () => navigation.navigate('Staff') }];
  return <Page title="Search" actions={actions} />;
}

function Staff({ navigation }) {
  const [isSelecting, setIsSelecting] = useState(true);
  useHardwareBack(isSelecting, () => setIsSelecting(false));
  const actions = [{ icon: 'add', label: 'Fleet', onPress: () => navigation.navigate('Fleet') }];
  return <Page title={isSelecting ? 'Selecting' : 'Staff'} actions={actions} />;
}

function Fleet() {
  return <Page title="Fleet" />;
}

async function openSelection() {
  await renderScreen({ Search, Staff, Fleet });
  await pressButton('Staff');
}

test('Back calls an enabled handler and stays on the screen', async () => {
  await openSelection();

  await pressBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Staff');
});

test('Back leaves the screen once the handler is disabled', async () => {
  await openSelection();

  await pressBack();
  await pressBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Search');
});

test('Back does not call the handler of a covered screen', async () => {
  await openSelection();
  await pressButton('Fleet');

  await pressBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Selecting');
});
