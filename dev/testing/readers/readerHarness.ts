import type { Observable } from 'rxjs';

import { createBluetoothReader } from '@/lib/rfid/bluetoothReader';

import { createScriptedBluetooth, type SimulatorFactory } from './scriptedBluetooth';

/** Advances the fake timers until `promise` settles. */
export async function settle<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(10);
  }
  return promise;
}

/** Returns an array that grows with each value of `source$`. */
export function collectValues<Value>(source$: Observable<Value>): Value[] {
  const values: Value[] = [];
  source$.subscribe(value => values.push(value));
  return values;
}

export async function connectSimulatedReader(createSimulator: SimulatorFactory) {
  const device = createScriptedBluetooth(createSimulator);
  const connection = await settle(createBluetoothReader(device.bluetooth).connect('reader-1'));
  return { ...device, connection };
}
