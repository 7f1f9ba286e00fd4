import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { Appearance } from 'react-native';

import { setAppState } from '../../../dev/testing/setAppState';
import { usePreferences } from '../preferences.store';
import { registerRoot } from './registerRoot';

jest.useFakeTimers();
registerRoot('Gearcall', null);

test.each([
  ['background', 1],
  ['inactive', 0],
])('a return from the %s state refetches a query %i times', async (state, expectedCount) => {
  setAppState('active');
  const queryClient = new QueryClient();
  queryClient.mount();
  const queryFn = jest.fn(async () => []);
  new QueryObserver(queryClient, { queryKey: ['clients'], queryFn }).subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(1);
  queryFn.mockClear();

  setAppState(state);
  setAppState('active');
  await jest.advanceTimersByTimeAsync(1);

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the colour scheme of the system to %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  usePreferences.setState({ theme });

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
