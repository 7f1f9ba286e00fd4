import {
  defer,
  distinct,
  filter,
  firstValueFrom,
  forkJoin,
  map,
  of,
  scan,
  take,
  timeout,
} from 'rxjs';

import { concatBytes } from '@/lib/bytes';
import type { BluetoothPort, ByteTransport } from '@/lib/ports/bluetooth.port';
import {
  type LabelPrinterPort,
  type PrinterConnection,
  PrinterError,
  type PrinterLanguage,
} from '@/lib/ports/labelPrinter.port';

import { tsplDriver } from './drivers/tspl.driver';
import { zplDriver } from './drivers/zpl.driver';
import type { PrinterDriver, PrinterStatus } from './printerDriver';

export const STATUS_TIMEOUT_MS = 2000;

const DRIVERS: Record<PrinterLanguage, PrinterDriver> = { zpl: zplDriver, tspl: tsplDriver };
const PROFILES = Object.values(DRIVERS).flatMap(driver => driver.profiles);

function throwUnreachable(cause: unknown): never {
  throw new PrinterError('unreachable', cause);
}

/** Rejects when the link closes first. */
async function requestStatus(
  transport: ByteTransport,
  driver: PrinterDriver
): Promise<PrinterStatus> {
  const status$ = transport.received$.pipe(
    scan(concatBytes, new Uint8Array()),
    map(driver.decodeStatus),
    filter(status => status !== null),
    take(1),
    timeout({ first: STATUS_TIMEOUT_MS, with: () => of(driver.statusOnTimeout) })
  );
  // The reply is subscribed first, because it can arrive before the write resolves.
  const request$ = defer(() => transport.write(driver.statusRequest));
  const [status] = await firstValueFrom(forkJoin([status$, request$]));
  return status;
}

async function openConnection(
  transport: ByteTransport,
  driver: PrinterDriver
): Promise<PrinterConnection> {
  async function ensureReady(): Promise<void> {
    const status = await requestStatus(transport, driver).catch(throwUnreachable);
    if (status !== 'ready') {
      throw new PrinterError(status);
    }
  }

  // Closing fails when the link has already dropped, which leaves the same state.
  const disconnect = (): Promise<void> => transport.close().catch(() => undefined);

  await ensureReady().catch(async error => {
    await disconnect();
    throw error;
  });
  return {
    async printLabel(label) {
      await transport.write(driver.encodeLabel(label)).catch(throwUnreachable);
      await ensureReady();
    },
    disconnect,
  };
}

export function createBluetoothPrinter(bluetooth: BluetoothPort): LabelPrinterPort {
  return {
    requestAccess: () => bluetooth.requestAccess(),
    // Few printers advertise their service, so every named device is a candidate.
    discoverPrinters: () =>
      bluetooth.discoverDevices(PROFILES).pipe(
        filter(device => device.name !== null),
        distinct(device => device.id)
      ),
    async connect(deviceId, language) {
      const access = await bluetooth.requestAccess();
      if (access !== 'granted') {
        throw new PrinterError(access);
      }
      const { profile, transport } = await bluetooth
        .connect(deviceId, PROFILES)
        .catch(throwUnreachable);
      const detectedLanguage = zplDriver.profiles.includes(profile) ? 'zpl' : 'tspl';
      return openConnection(transport, DRIVERS[language === 'auto' ? detectedLanguage : language]);
    },
  };
}
