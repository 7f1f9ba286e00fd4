import { from, Subject } from 'rxjs';

import { encodeHex } from '@/lib/bytes';
import type { BluetoothDevice, BluetoothPort, GattProfile } from '@/lib/ports/bluetooth.port';
import { type MemoryBank, TagAccessError, type TagAccessFailure } from '@/lib/ports/reader.port';

import { createTagPopulation, type TagPopulation } from '../../fakes/tagPopulation';

const NOTIFICATION_SIZE = 20;

export const BANKS_BY_CODE: Record<number, MemoryBank> = { 1: 'epc', 2: 'tid' };

/** The device side of a reader protocol. */
export interface ReaderSimulator {
  profile: GattProfile;
  handleCommand(bytes: Uint8Array): void;
  /** Reports the tags in range once, if an inventory is running. */
  runRound(): void;
  getPowerDbm(): number;
  setTriggerPressed?(isPressed: boolean): void;
  /** Sets the status with which each later command ends. */
  setCommandStatus?(status: number): void;
}

export type SimulatorFactory = (
  population: TagPopulation,
  send: (bytes: Iterable<number>) => void
) => ReaderSimulator;

export function attemptAccess(access: () => string | void): {
  data: string;
  failure: TagAccessFailure | null;
} {
  try {
    return { data: access() ?? '', failure: null };
  } catch (error) {
    if (error instanceof TagAccessError) {
      return { data: '', failure: error.reason };
    }
    throw error;
  }
}

/** A Bluetooth port with one simulated reader, which answers in 20-byte notifications. */
export function createScriptedBluetooth(
  createSimulator: SimulatorFactory,
  devices: BluetoothDevice[] = []
) {
  const population = createTagPopulation();
  const received$ = new Subject<Uint8Array>();
  const writtenFrames: string[] = [];
  let isResponsive = true;
  let isClosed = false;
  let roundTimer: ReturnType<typeof setInterval> | undefined;

  function send(frame: Iterable<number>) {
    const bytes = Uint8Array.from(frame);
    for (let offset = 0; offset < bytes.length; offset += NOTIFICATION_SIZE) {
      received$.next(bytes.subarray(offset, offset + NOTIFICATION_SIZE));
    }
  }

  function dropLink() {
    isClosed = true;
    clearInterval(roundTimer);
    received$.complete();
  }

  const simulator = createSimulator(population, send);
  const bluetooth: BluetoothPort = {
    requestAccess: async () => 'granted',
    discoverDevices: () => from(devices),
    async connect() {
      roundTimer = setInterval(simulator.runRound, 100);
      return {
        profile: simulator.profile,
        transport: {
          received$,
          async write(bytes) {
            writtenFrames.push(encodeHex(bytes));
            if (isResponsive) {
              setTimeout(() => simulator.handleCommand(bytes), 1);
            }
          },
          close: async () => dropLink(),
        },
      };
    },
  };

  return {
    bluetooth,
    population,
    simulator,
    writtenFrames,
    send,
    dropLink,
    isClosed: () => isClosed,
    stopResponding() {
      isResponsive = false;
    },
  };
}
