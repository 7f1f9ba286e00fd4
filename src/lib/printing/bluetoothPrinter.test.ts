import { Subject } from 'rxjs';

import { createBluetoothPrinter, STATUS_TIMEOUT_MS } from './bluetoothPrinter';
import { tsplDriver } from './drivers/tspl.driver';
import { zplDriver } from './drivers/zpl.driver';
import { encodeAscii } from './printerDriver';

const LABEL = {
  widthMm: 50,
  heightMm: 30,
  bitmap: { width: 8, height: 1, bytesPerRow: 1, bytes: Uint8Array.of(0x81) },
};
const ZPL_READY = `\x02030,0,0,0240,000,0,0,0,000,0,0,0\x03\r\n\x02000,0,0,0,0,2,4,0,00000000,1,000\x03\r\n\x021234,0\x03\r\n`;

/** `replies` answer the status requests in turn, one byte to a notification. */
function createFixture(driver, replies, access = 'granted') {
  const received$ = new Subject();
  const writes = [];
  const transport = {
    received$,
    async write(bytes) {
      writes.push(String.fromCharCode(...bytes));
      if (bytes === driver.statusRequest) {
        encodeAscii(replies.shift() ?? '').forEach(byte => received$.next(Uint8Array.of(byte)));
      }
    },
    close: async () => received$.complete(),
  };
  const printer = createBluetoothPrinter({
    requestAccess: async () => access,
    connect: async () => ({ profile: driver.profiles[0], transport }),
  });
  return { printer, transport, writes };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['ZPL', zplDriver, ZPL_READY, /^\^XA/],
  ['TSPL', tsplDriver, '\x00', /^SIZE/],
])('printLabel detects %s from the service', async (_, driver, ready, expected) => {
  const { printer, writes } = createFixture(driver, [ready, ready]);

  await (await printer.connect('printer', 'auto')).printLabel(LABEL);

  expect(writes[1]).toMatch(expected);
});

test('connect with a chosen language ignores the service', async () => {
  const { printer, writes } = createFixture({ ...zplDriver, profiles: tsplDriver.profiles }, [
    ZPL_READY,
  ]);

  await printer.connect('printer', 'zpl');

  expect(writes).toEqual(['~HS']);
});

test('connect to a printer with a fault rejects and closes the link', async () => {
  const { printer, transport } = createFixture(tsplDriver, ['\x01']);

  await expect(printer.connect('printer', 'auto')).rejects.toMatchObject({ fault: 'head_open' });

  expect(transport.received$.isStopped).toBe(true);
});

test('connect without Bluetooth access rejects with the reason', async () => {
  const { printer } = createFixture(tsplDriver, [], 'denied');

  await expect(printer.connect('printer', 'auto')).rejects.toMatchObject({ fault: 'denied' });
});

test('printLabel rejects when the roll runs out', async () => {
  const { printer } = createFixture(tsplDriver, ['\x00', '\x04']);
  const connection = await printer.connect('printer', 'auto');

  await expect(connection.printLabel(LABEL)).rejects.toMatchObject({ fault: 'paper_out' });
});

test('printLabel after the link dropped rejects as unreachable', async () => {
  const { printer, transport } = createFixture(tsplDriver, ['\x00']);
  const connection = await printer.connect('printer', 'auto');
  await transport.close();

  await expect(connection.printLabel(LABEL)).rejects.toMatchObject({ fault: 'unreachable' });
});

test.each([
  ['ZPL', 'no_response', zplDriver],
  ['TSPL', 'connected', tsplDriver],
])('connect to a silent %s printer ends as %s', async (_, expected, driver) => {
  jest.useFakeTimers();
  const outcome = createFixture(driver, [])
    .printer.connect('printer', 'auto')
    .then(
      () => 'connected',
      error => error.fault
    );

  await jest.advanceTimersByTimeAsync(STATUS_TIMEOUT_MS);

  expect(await outcome).toBe(expected);
});
