import { fromByteArray, toByteArray } from 'base64-js';
import { firstValueFrom, lastValueFrom, toArray } from 'rxjs';

import { createNativeBluetooth } from './bluetooth.adapter';

const PROFILE = {
  serviceUuid: 'ffe0',
  writeCharacteristicUuid: 'ffe1',
  notifyCharacteristicUuid: 'ffe2',
};
const OTHER_PROFILE = { ...PROFILE, serviceUuid: '18f0' };

function createFixture({
  androidApiLevel = null,
  status = 'granted',
  states = ['PoweredOn'],
  mtu = 23,
} = {}) {
  const listeners = {};
  const addListener = (name, listener) => {
    listeners[name] = listener;
    return { remove: () => delete listeners[name] };
  };
  const characteristic = {
    uuid: 'ffe1',
    isWritableWithResponse: true,
    writeWithResponse: jest.fn(),
  };
  const device = {
    id: 'reader',
    mtu,
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () => [{ uuid: 'ffe0' }],
    characteristicsForService: async () => [characteristic],
    onDisconnected: listener => addListener('disconnect', listener),
    monitorCharacteristicForService: (_service, _uuid, listener) => addListener('notify', listener),
    cancelConnection: jest.fn(async () => device),
  };
  const manager = {
    onStateChange(listener) {
      Promise.resolve().then(() => states.forEach(state => listener(state)));
      return addListener('state', listener);
    },
    startDeviceScan: async (_uuids, _options, listener) => addListener('scan', listener),
    stopDeviceScan: async () => delete listeners.scan,
    connectToDevice: async () => device,
  };
  const requestPermissions = jest.fn(async permissions =>
    Object.fromEntries(permissions.map(permission => [permission, status]))
  );
  const bluetooth = createNativeBluetooth({
    getManager: () => manager,
    requestPermissions,
    androidApiLevel,
  });
  return { bluetooth, requestPermissions, device, characteristic, listeners };
}

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('requestAccess on Android API level %i requests %j', async (androidApiLevel, expected) => {
  const { bluetooth, requestPermissions } = createFixture({ androidApiLevel });

  await bluetooth.requestAccess();

  expect(requestPermissions).toHaveBeenCalledWith(expected);
});

test('requestAccess returns denied when an Android permission is blocked', async () => {
  const { bluetooth } = createFixture({ androidApiLevel: 34, status: 'never_ask_again' });

  expect(await bluetooth.requestAccess()).toBe('denied');
});

test.each([
  ['PoweredOn', 'granted'],
  ['PoweredOff', 'powered_off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('requestAccess waits through Unknown and maps %s to %s', async (state, expected) => {
  const { bluetooth } = createFixture({ states: ['Unknown', state] });

  expect(await bluetooth.requestAccess()).toBe(expected);
});

test('discoverDevices prefers the advertised name and lower-cases service UUIDs', async () => {
  const { bluetooth, listeners } = createFixture();
  const device = firstValueFrom(bluetooth.discoverDevices([PROFILE]));

  listeners.scan(null, { id: 'a', name: 'Cached', localName: 'Reader', serviceUUIDs: ['FFE0'] });

  expect(await device).toEqual({ id: 'a', name: 'Reader', serviceUuids: ['ffe0'] });
});

test('discoverDevices stops the scan when unsubscribed', () => {
  const { bluetooth, listeners } = createFixture();

  bluetooth.discoverDevices([PROFILE]).subscribe().unsubscribe();

  expect(listeners).toEqual({});
});

test('connect selects the profile that the device implements', async () => {
  const { bluetooth } = createFixture();

  const { profile } = await bluetooth.connect('reader', [OTHER_PROFILE, PROFILE]);

  expect(profile).toBe(PROFILE);
});

test('connect disconnects a device that implements no profile', async () => {
  const { bluetooth, device } = createFixture();

  await expect(bluetooth.connect('reader', [OTHER_PROFILE])).rejects.toThrow('implements none');

  expect(device.cancelConnection).toHaveBeenCalled();
});

test('write splits the bytes to fit the negotiated MTU', async () => {
  const { bluetooth, characteristic } = createFixture({ mtu: 103 });
  const { transport } = await bluetooth.connect('reader', [PROFILE]);

  await transport.write(new Uint8Array(250));

  const chunks = characteristic.writeWithResponse.mock.calls.map(([value]) => toByteArray(value));
  expect(chunks.map(chunk => chunk.length)).toEqual([100, 100, 50]);
});

test('write sends no more bytes at a time than the profile allows', async () => {
  const { bluetooth, characteristic } = createFixture({ mtu: 103 });
  const { transport } = await bluetooth.connect('reader', [{ ...PROFILE, maxChunkSize: 20 }]);

  await transport.write(new Uint8Array(50));

  const chunks = characteristic.writeWithResponse.mock.calls.map(([value]) => toByteArray(value));
  expect(chunks.map(chunk => chunk.length)).toEqual([20, 20, 10]);
});

test('received$ emits decoded notifications until the link drops', async () => {
  const { bluetooth, listeners } = createFixture();
  const { transport } = await bluetooth.connect('reader', [PROFILE]);
  const chunks = lastValueFrom(transport.received$.pipe(toArray()));

  listeners.notify(null, { value: fromByteArray(Uint8Array.of(1, 2)) });
  listeners.disconnect();

  expect(await chunks).toEqual([Uint8Array.of(1, 2)]);
});

test('close removes every listener', async () => {
  const { bluetooth, listeners } = createFixture();
  const { transport } = await bluetooth.connect('reader', [PROFILE]);

  await transport.close();

  expect(listeners).toEqual({});
});

test('close after a dropped link does not disconnect a later connection', async () => {
  const { bluetooth, device, listeners } = createFixture();
  const { transport } = await bluetooth.connect('reader', [PROFILE]);
  listeners.disconnect();

  await transport.close();

  expect(device.cancelConnection).not.toHaveBeenCalled();
});

test('connect retries a service discovery that fails twice', async () => {
  const { bluetooth, device } = createFixture();
  const error = new Error('Service discovery failed');
  jest
    .spyOn(device, 'discoverAllServicesAndCharacteristics')
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error);

  const { profile } = await bluetooth.connect('reader', [PROFILE]);

  expect(profile).toBe(PROFILE);
});
