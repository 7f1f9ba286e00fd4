import { ReaderSupervisor } from '@/lib/rfid/readerSupervisor';

import { createFakeNfc } from '../../../dev/fakes/nfc.fake';
import { createFakeReader, FAKE_HANDHELD } from '../../../dev/fakes/reader.fake';
import { attemptNfcTag, attemptRfidTag } from './tagAttempt';
import { TagDirectory } from './tagDirectory';

const ASSET_ID = '00000000-0000-7000-8000-000000000001';
const HOLDER_ID = '00000000-0000-7000-8000-000000000002';
const LINK_PREFIX = 'https://gearcall.example.com/a/';
const EPC = 'E20000000000000000000001';
const TID = 'E28011702000AAAA00000001';
const OTHER_TID = 'E28011702000BBBB00000002';
const UID = '04A1B2C3D4E501';

function createFixture(method, { holder = {}, entries = [], ...fields }) {
  const records = [
    { id: ASSET_ID, revision: 1 },
    { id: HOLDER_ID, revision: 1, ...holder },
  ];
  const assets = {
    getAsset: id => records.find(asset => asset.id === id),
    iterateAssets: () => records.values(),
  };
  const directory = new TagDirectory(assets, entries, method);
  const attempt = {
    assetId: ASSET_ID,
    mode: 'write',
    directory,
    previousTag: null,
    takeOverFromId: null,
    ...fields,
  };
  return { assets, attempt };
}

async function runRfidAttempt(options) {
  const { port, controls } = createFakeReader();
  const supervisor = new ReaderSupervisor(port);
  await supervisor.connect(FAKE_HANDHELD.id);
  controls.setTags([{ epc: EPC, tid: TID }]);
  const outcome = await attemptRfidTag(supervisor, createFixture('rfid', options).attempt);
  return { ...outcome, storedEpc: controls.getTags()[0].epc };
}

async function runNfcAttempt({ url, failure, ...options }) {
  const { port, controls } = createFakeNfc();
  const { assets, attempt } = createFixture('nfc', options);
  const connection = port.connectTag('', new AbortController().signal);
  controls.presentTag(UID, url);
  if (failure) {
    controls.failNextWrite(failure);
  }
  const outcome = await attemptNfcTag(await connection, LINK_PREFIX + ASSET_ID, assets, attempt);
  return { ...outcome, storedUrl: controls.getTagUrl(UID) };
}

test('linking an RFID tag keeps its EPC', async () => {
  expect(await runRfidAttempt({ mode: 'link' })).toMatchObject({
    status: 'confirmed',
    tag: { value: EPC, tid: TID },
    storedEpc: EPC,
  });
});

test('an RFID chip that another asset has is refused, whatever its EPC', async () => {
  const outcome = await runRfidAttempt({ holder: { rfid_epc: 'AAAA', rfid_tid: TID } });

  expect(outcome).toMatchObject({ status: 'conflict', holder: { id: HOLDER_ID }, storedEpc: EPC });
});

test.each([
  ['write', 'confirmed'],
  ['link', 'conflict'],
])(
  'a %s of a chip that only shares its EPC with another asset ends as %s',
  async (mode, status) => {
    expect(
      await runRfidAttempt({ mode, holder: { rfid_epc: EPC, rfid_tid: OTHER_TID } })
    ).toMatchObject({ status });
  }
);

test('the RFID tag of the previous asset is not written again', async () => {
  const outcome = await runRfidAttempt({ previousTag: { value: EPC, tid: TID } });

  expect(outcome).toMatchObject({ status: 'repeated', storedEpc: EPC });
});

test('an NFC tag whose write is not on the server yet is refused', async () => {
  const entries = [{ assetId: HOLDER_ID, method: 'nfc', tag: { value: UID, tid: null } }];

  expect(await runNfcAttempt({ entries })).toMatchObject({ status: 'conflict', storedUrl: null });
});

test('an NFC tag that the asset has since lost on the server is free', async () => {
  const entries = [
    { assetId: HOLDER_ID, method: 'nfc', tag: { value: UID, tid: null }, savedRevision: 2 },
  ];

  expect(await runNfcAttempt({ entries, holder: { revision: 3 } })).toMatchObject({
    status: 'confirmed',
  });
});

test('an NFC tag with the link of another asset is refused', async () => {
  const url = LINK_PREFIX + HOLDER_ID;

  expect(await runNfcAttempt({ url })).toMatchObject({ status: 'conflict', storedUrl: url });
});

test('agreeing to take a tag from one asset does not take it from another', async () => {
  const outcome = await runNfcAttempt({
    holder: { nfc_uid: UID },
    takeOverFromId: 'another-asset',
  });

  expect(outcome.status).toBe('conflict');
});

test('linking an NFC tag leaves its content', async () => {
  const url = 'https://maker.example.com/manual';

  expect(await runNfcAttempt({ mode: 'link', url })).toMatchObject({
    status: 'confirmed',
    storedUrl: url,
  });
});

test.each([
  ['error', 'nfc_write_failed'],
  ['mismatch', 'nfc_not_confirmed'],
])('an NFC write with the fault %s fails as %s', async (failure, reason) => {
  expect(await runNfcAttempt({ failure })).toMatchObject({ status: 'failed', reason });
});
