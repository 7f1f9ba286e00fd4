import fc from 'fast-check';

import { decodeHex, encodeHex } from '@/lib/bytes';

import { encodeAscii } from '../printerDriver';
import { tsplDriver } from './tspl.driver';
import { zplDriver } from './zpl.driver';

function createLabel(bytes, bytesPerRow) {
  const bitmap = { width: bytesPerRow * 8, height: bytes.length / bytesPerRow, bytesPerRow, bytes };
  return { widthMm: 50, heightMm: 30, bitmap };
}

function encodeText(driver, label) {
  return Buffer.from(driver.encodeLabel(label)).toString('latin1');
}

function expandRepeats(data) {
  return data.replace(/([g-z]?)([G-Y]?)([0-9A-F])/g, (_, twenties, ones, digit) => {
    const count =
      (twenties ? (twenties.charCodeAt(0) - 102) * 20 : 0) + (ones ? ones.charCodeAt(0) - 70 : 0);
    return digit.repeat(count || 1);
  });
}

/** Draws the graphic fields of `zpl` as a printer does. */
function renderZpl(zpl, { bytes, bytesPerRow }) {
  const page = new Uint8Array(bytes.length);
  const digitCount = bytesPerRow * 2;
  const rowPattern = new RegExp(`:|[0-9A-F]{${digitCount}}|[0-9A-F]*,`, 'g');
  for (const [, top, data] of zpl.matchAll(/\^FO0,(\d+)\^GFA,\d+,\d+,\d+,([^^]*)\^FS/g)) {
    let row = '';
    expandRepeats(data)
      .match(rowPattern)
      .forEach((token, index) => {
        row = token === ':' ? row : token.replace(',', '').padEnd(digitCount, '0');
        page.set(decodeHex(row), (Number(top) + index) * bytesPerRow);
      });
  }
  return page;
}

test('ZPL encodes black as 1 bits in a graphic field', () => {
  const label = createLabel(decodeHex('FFFF 8001'), 2);

  expect(encodeText(zplDriver, label)).toBe('^XA^PW16^LL2^FO0,0^GFA,4,4,2,JF8001^FS^XZ');
});

test('ZPL compression of any bitmap prints the same dots', () => {
  const run = fc.tuple(
    fc.constantFrom(0, 0xff, 0x11, 0x80, 0x0f),
    fc.integer({ min: 1, max: 700 })
  );
  fc.assert(
    fc.property(
      fc.array(run, { maxLength: 12 }),
      fc.constantFrom(1, 40, 148),
      (runs, bytesPerRow) => {
        const values = runs.flatMap(([value, length]) => Array(length).fill(value));
        const bytes = Uint8Array.from(values.slice(values.length % bytesPerRow));
        const label = createLabel(bytes, bytesPerRow);

        expect(encodeHex(renderZpl(encodeText(zplDriver, label), label.bitmap))).toBe(
          encodeHex(bytes)
        );
      }
    )
  );
});

test('ZPL splits an image above the field limit of 99,999 bytes', () => {
  const zpl = encodeText(zplDriver, createLabel(new Uint8Array(120_000).fill(0xff), 100));

  expect(zpl.match(/\^GFA,\d+/g)).toEqual(['^GFA,99900', '^GFA,20100']);
});

test('ZPL decodes the status of a paused printer', () => {
  const reply = `\x02030,0,1,0240,002,0,0,0,000,0,0,0\x03\r\n\x02000,0,0,0,0,2,4,0,00000005,1,000\x03\r\n\x021234,0\x03\r\n`;

  expect(zplDriver.decodeStatus(encodeAscii(reply))).toBe('paused');
});

test('TSPL encodes black as 0 bits and omits blank rows', () => {
  const label = createLabel(decodeHex('0000 FFFF 8001 0000'), 2);

  expect(encodeText(tsplDriver, label).split('\r\n')).toEqual([
    'SIZE 50 mm,30 mm',
    'GAP 2 mm,0 mm',
    'DIRECTION 1',
    'CLS',
    'BITMAP 0,1,2,2,0,\x00\x00\x7f\xfe',
    'PRINT 1,1',
    '',
  ]);
});

test.each([
  [0x00, 'ready'],
  [0x20, 'ready'],
  [0x04, 'paper_out'],
  [0x12, 'paper_jam'],
])('TSPL decodes status byte %i as %s', (flags, expected) => {
  expect(tsplDriver.decodeStatus(Uint8Array.of(flags))).toBe(expected);
});
