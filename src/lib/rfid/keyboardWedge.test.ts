import { Subject } from 'rxjs';

import { collectValues } from '../../../dev/testing/readers/readerHarness';
import { parseWedgeBursts, parseWedgeRecord } from './keyboardWedge';

const EPC = '3074257BF7194E4000001A85';

let text$;
let records;

beforeEach(() => {
  jest.useFakeTimers();
  text$ = new Subject();
  records = collectValues(parseWedgeBursts(text$));
});

function typeKeys(text, keyIntervalMs = 25) {
  for (const character of text) {
    text$.next(character);
    jest.advanceTimersByTime(keyIntervalMs);
  }
  jest.advanceTimersByTime(500);
}

test.each([
  ['3005fb63ac1f3681ec880468', '3005FB63AC1F3681EC880468'],
  ['3074-257B-F719-4E40-0000-1A85', EPC],
  ['3074257BF7194E4000001A8', null],
  ['CAB-0001', null],
  ['https://gearcall.example.com/a/1', null],
])('parseWedgeRecord(%s) has the EPC %s', (text, epc) => {
  expect(parseWedgeRecord(text)).toEqual({ text, epc });
});

describe('parseWedgeBursts', () => {
  test.each(['\r', '\n', '\r\n', '\t', ''])('emits one record for the ending %j', ending => {
    typeKeys(EPC + ending);

    expect(records).toEqual([{ text: EPC, epc: EPC }]);
  });

  test('splits the records of one chunk', () => {
    text$.next('MH-0001\r\nMH-0002\r\n');

    expect(records).toMatchObject([{ text: 'MH-0001' }, { text: 'MH-0002' }]);
  });

  test('drops text typed at human speed', () => {
    typeKeys('MH-0001\n', 90);

    expect(records).toEqual([]);
  });

  test('drops a few fast keys without a terminator', () => {
    typeKeys('asd', 10);

    expect(records).toEqual([]);
  });

  test('does not prefix a burst with an earlier key', () => {
    typeKeys('x');
    typeKeys(`${EPC}\n`);

    expect(records).toEqual([{ text: EPC, epc: EPC }]);
  });
});
