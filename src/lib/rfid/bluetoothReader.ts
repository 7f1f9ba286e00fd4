import { AsyncSubject, distinct, filter, Subject, takeUntil } from 'rxjs';

import type {
  BluetoothConnection,
  BluetoothDevice,
  BluetoothPort,
  ByteTransport,
} from '@/lib/ports/bluetooth.port';
import {
  type ReaderConnection,
  type ReaderPort,
  UnsupportedReaderError,
} from '@/lib/ports/reader.port';

import { READER_DRIVERS } from './drivers/registry';
import { createReaderConnection, type ReaderLink } from './readerConnection';

const PROFILES = [...new Set(READER_DRIVERS.flatMap(driver => driver.profiles))];

/** Some readers advertise only a name, and a browser reports no services before connecting. */
function isCandidate({ name, serviceUuids }: BluetoothDevice): boolean {
  return serviceUuids.length === 0
    ? name !== null
    : PROFILES.some(profile => serviceUuids.includes(profile.serviceUuid));
}

function createLink(transport: ByteTransport): ReaderLink & ByteTransport {
  const received$ = new Subject<Uint8Array>();
  const closed$ = new AsyncSubject<void>();

  function markClosed(): void {
    closed$.next();
    closed$.complete();
    received$.complete();
  }

  transport.received$.subscribe({
    next: chunk => received$.next(chunk),
    error: markClosed,
    complete: markClosed,
  });
  return {
    received$,
    closed$,
    write: bytes => transport.write(bytes),
    async close() {
      // Closing fails when the link has already dropped, which leaves the same state.
      await transport.close().catch(() => undefined);
      markClosed();
    },
  };
}

/** Models share GATT services, so each driver of the service probes the device in turn. */
async function detectReader(
  deviceId: string,
  { profile, transport }: BluetoothConnection
): Promise<ReaderConnection> {
  const link = createLink(transport);
  const drivers = READER_DRIVERS.filter(driver =>
    driver.profiles.some(({ serviceUuid }) => serviceUuid === profile.serviceUuid)
  );
  try {
    for (const driver of drivers) {
      const probeFailed$ = new Subject<void>();
      const received$ = link.received$.pipe(takeUntil(probeFailed$));
      const session = await driver.openSession({ ...link, received$ });
      if (session !== null) {
        return createReaderConnection(driver.model, session, link);
      }
      probeFailed$.next();
    }
    throw new UnsupportedReaderError(deviceId);
  } catch (error) {
    await link.close();
    throw error;
  }
}

export function createBluetoothReader(bluetooth: BluetoothPort): ReaderPort {
  return {
    requestAccess: () => bluetooth.requestAccess(),
    discoverReaders: () =>
      bluetooth.discoverDevices(PROFILES).pipe(
        filter(isCandidate),
        distinct(device => device.id)
      ),
    connect: async deviceId => detectReader(deviceId, await bluetooth.connect(deviceId, PROFILES)),
  };
}
