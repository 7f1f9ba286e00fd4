import { UnsupportedReaderError } from '@/lib/ports/reader.port';

import { createNurSimulator } from '../../../dev/testing/readers/nurSimulator';
import { collectValues, settle } from '../../../dev/testing/readers/readerHarness';
import { createScriptedBluetooth } from '../../../dev/testing/readers/scriptedBluetooth';
import { createBluetoothReader } from './bluetoothReader';
import { CSL_PROFILE } from './drivers/profiles';

beforeEach(() => jest.useFakeTimers());

test('discoverReaders emits each candidate once and skips other devices', () => {
  const cs108 = { id: '1', name: null, serviceUuids: [CSL_PROFILE.serviceUuid] };
  const exa = { id: '2', name: 'EXA51', serviceUuids: [] };
  const watch = { id: '3', name: 'Watch', serviceUuids: ['0000180d-0000-1000-8000-00805f9b34fb'] };
  const beacon = { id: '4', name: null, serviceUuids: [] };
  const { bluetooth } = createScriptedBluetooth(createNurSimulator, [
    cs108,
    exa,
    watch,
    beacon,
    exa,
  ]);

  expect(collectValues(createBluetoothReader(bluetooth).discoverReaders())).toEqual([cs108, exa]);
});

test('connect to a device that answers no probe rejects and closes the link', async () => {
  const device = createScriptedBluetooth(createNurSimulator);
  device.stopResponding();

  const connection = createBluetoothReader(device.bluetooth).connect('reader-1');

  await expect(settle(connection)).rejects.toThrow(UnsupportedReaderError);
  expect(device.isClosed()).toBe(true);
});
