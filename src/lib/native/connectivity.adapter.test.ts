import { setAppState } from '../../../dev/testing/setAppState';
import { createNativeConnectivity } from './connectivity.adapter';

function createFixture() {
  const listeners = new Set();
  const { isConnected$ } = createNativeConnectivity({
    configure: () => undefined,
    refresh: async () => listeners.forEach(listener => listener({ isConnected: true })),
    addEventListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
  return { isConnected$, listeners };
}

test('isConnected$ treats an unknown state as connected and emits only changes', () => {
  const { isConnected$, listeners } = createFixture();
  const values = [];
  isConnected$.subscribe(value => values.push(value));
  const [listener] = listeners;

  [null, true, false].forEach(isConnected => listener({ isConnected }));

  expect(values).toEqual([true, false]);
});

test('isConnected$ reports a connection that came back while the app was in the background', () => {
  const { isConnected$, listeners } = createFixture();
  const values = [];
  isConnected$.subscribe(value => values.push(value));
  listeners.forEach(listener => listener({ isConnected: false }));

  setAppState('active');

  expect(values).toEqual([false, true]);
});

test('isConnected$ removes its listener when unsubscribed', () => {
  const { isConnected$, listeners } = createFixture();

  isConnected$.subscribe().unsubscribe();

  expect(listeners.size).toBe(0);
});
