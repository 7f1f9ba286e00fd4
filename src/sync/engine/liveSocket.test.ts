import { AccessTokenSource } from '@/lib/api/AccessTokenSource';

import { observeSocket } from './liveSocket';

const HEARTBEAT = { type: 'heartbeat', revision: 1 };

function subscribeToSocket() {
  const sockets = [];
  const events = [];
  const tokens = new AccessTokenSource('initial', async () => 'refreshed');
  function openSocket() {
    const listeners = {};
    const socket = {
      addEventListener: (type, listener) => (listeners[type] = listener),
      emit: (type, event) => listeners[type](event),
      send: jest.fn(),
      close: jest.fn(),
    };
    sockets.push(socket);
    return socket;
  }
  const subscription = observeSocket({ openSocket, tokens }).subscribe(event => events.push(event));
  return { sockets, events, subscription };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a socket without a heartbeat for 45 seconds is replaced', async () => {
  const { sockets } = subscribeToSocket();
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].emit('message', { data: JSON.stringify(HEARTBEAT) });

  await jest.advanceTimersByTimeAsync(45_500);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('close code 4401 reconnects with a refreshed token', async () => {
  const { sockets } = subscribeToSocket();
  await jest.advanceTimersByTimeAsync(0);

  sockets[0].emit('close', { code: 4401 });
  await jest.advanceTimersByTimeAsync(500);
  sockets[1].emit('open');

  expect(sockets[1].send).toHaveBeenCalledWith('{"access_token":"refreshed"}');
});

test('close code 4404 reports that access is lost', async () => {
  const { sockets, events } = subscribeToSocket();
  await jest.advanceTimersByTimeAsync(0);

  sockets[0].emit('close', { code: 4404 });

  expect(events).toEqual([{ type: 'access_lost' }, { type: 'disconnected' }]);
});

test('the delay grows with each failed connection', async () => {
  const { sockets } = subscribeToSocket();
  await jest.advanceTimersByTimeAsync(0);
  for (const delayMs of [500, 1000, 2000]) {
    sockets.at(-1).emit('error');
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  sockets.at(-1).emit('error');
  await jest.advanceTimersByTimeAsync(1999);

  expect(sockets).toHaveLength(4);
});

test('unsubscribe closes the socket', async () => {
  const { sockets, subscription } = subscribeToSocket();
  await jest.advanceTimersByTimeAsync(0);

  subscription.unsubscribe();

  expect(sockets[0].close).toHaveBeenCalled();
});
