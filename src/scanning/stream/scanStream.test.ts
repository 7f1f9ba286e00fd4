import { Subject } from 'rxjs';

import { createScanStream, REPEAT_WINDOW_MS } from './scanStream';

const EPC = '3074257BF7194E4000001A85';
const LABEL_LINK = 'https://gearcall.example.com/a/0194f0aa-7c1e-7000-8000-00000000000a';

function collectScans(assetsByTag = {}, canResolve = () => true) {
  const sources = {
    cameraCodes$: new Subject(),
    nfcTags$: new Subject(),
    readerReads$: new Subject(),
    keyboardText$: new Subject(),
    typedCodes$: new Subject(),
  };
  const scans = [];
  const ready$ = new Subject();
  createScanStream(sources, {
    canResolve,
    waitUntilReady: () => ready$,
    resolveTag: tagValue => assetsByTag[tagValue],
  }).subscribe(scan => scans.push(scan));
  return { ...sources, ready$, scans };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tag that stays in range is reported once', () => {
  const { readerReads$, scans } = collectScans();

  for (let readCount = 0; readCount < 100; readCount += 1) {
    readerReads$.next({ epc: EPC });
    jest.advanceTimersByTime(100);
  }

  expect(scans).toHaveLength(1);
});

test('a tag that comes back after the repeat window is reported again', () => {
  const { cameraCodes$, scans } = collectScans();

  cameraCodes$.next('MH-0001');
  jest.advanceTimersByTime(REPEAT_WINDOW_MS);
  cameraCodes$.next('MH-0001');

  expect(scans).toHaveLength(2);
});

test('a burst of different tags loses no read', () => {
  const { readerReads$, scans } = collectScans();

  Array.from({ length: 1000 }, (_, index) => readerReads$.next({ epc: String(index) }));

  expect(scans).toHaveLength(1000);
});

test('a typed code is never suppressed', () => {
  const { typedCodes$, scans } = collectScans();

  typedCodes$.next('MH-0001');
  typedCodes$.next('MH-0001');

  expect(scans.map(scan => scan.source)).toEqual(['manual', 'manual']);
});

test('an NFC tag with an unknown link resolves by its UID', () => {
  const asset = { id: 'a' };
  const { nfcTags$, scans } = collectScans({ '04A224B2': asset });

  nfcTags$.next({ uid: '04A224B2', url: LABEL_LINK });

  expect(scans).toEqual([{ source: 'nfc', tagValue: '04A224B2', asset }]);
});

test('an EPC from a keyboard-mode reader is an RFID scan', () => {
  const { keyboardText$, scans } = collectScans();

  keyboardText$.next(`${EPC.toLowerCase()}\n`);

  expect(scans).toMatchObject([{ source: 'rfid', tagValue: EPC }]);
});

test('a read during the loading of the index resolves when the index is ready', () => {
  const assetsByTag = {};
  const { readerReads$, ready$, scans } = collectScans(assetsByTag, () => false);
  readerReads$.next({ epc: EPC });

  assetsByTag[EPC] = { id: 'a' };
  ready$.next();

  expect(scans).toMatchObject([{ asset: { id: 'a' } }]);
});

test('a read that waits for the index does not delay one that resolves', () => {
  const { cameraCodes$, scans } = collectScans({}, tagValue => tagValue === 'MH-0002');

  cameraCodes$.next('MH-0001');
  cameraCodes$.next('MH-0002');

  expect(scans).toMatchObject([{ tagValue: 'MH-0002' }]);
});
