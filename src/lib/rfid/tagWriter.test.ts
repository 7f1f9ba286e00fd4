import { createFakeReader, FAKE_HANDHELD } from '../../../dev/fakes/reader.fake';
import { settle } from '../../../dev/testing/readers/readerHarness';
import { identifyTag, writeTag } from './tagWriter';

const OLD_EPC = 'E20000000000000000000001';
const NEW_EPC = '350007AB70425D4000000586';
const TID = 'E2801170200014CD9B5A08EC';
const TAG = { epc: OLD_EPC, tid: TID };

let reader;
let connection;

beforeEach(async () => {
  jest.useFakeTimers();
  const { port, controls } = createFakeReader();
  reader = controls;
  connection = await port.connect(FAKE_HANDHELD.id);
  reader.setTags([TAG]);
});

const write = (canOverwrite = () => true) =>
  settle(writeTag(connection, { epc: NEW_EPC, canOverwrite }));

describe('writeTag', () => {
  test('stores the EPC and returns it with the TID', async () => {
    expect(await write()).toEqual({ status: 'written', tag: { epc: NEW_EPC, tid: TID } });
    expect(reader.getTags()).toMatchObject([{ epc: NEW_EPC }]);
  });

  test('works at the near preset and then restores the power', async () => {
    await connection.setPower(25);
    let powerDuringWrite;

    await write(() => {
      powerDuringWrite = reader.getPowerDbm();
      return true;
    });

    expect([powerDuringWrite, reader.getPowerDbm()]).toEqual([10, 25]);
  });

  test('restores the power when canOverwrite rejects', async () => {
    await expect(write(() => Promise.reject(new Error('lookup')))).rejects.toThrow('lookup');

    expect(reader.getPowerDbm()).toBe(30);
  });

  test('leaves the tag unchanged when canOverwrite declines it', async () => {
    expect(await write(async () => false)).toEqual({ status: 'refused', tag: TAG });
    expect(reader.getTags()).toMatchObject([TAG]);
  });

  test('does not write a tag that replaced the approved one', async () => {
    const outcome = await write(() => {
      reader.setTags([{ epc: OLD_EPC }]);
      return true;
    });

    expect(outcome).toEqual({ status: 'failed', reason: 'write_failed' });
    expect(reader.getTags()).toMatchObject([{ epc: OLD_EPC }]);
  });

  test.each([
    ['no tag', 'no_tag', []],
    ['two EPCs', 'multiple_tags', [TAG, { epc: 'E20000000000000000000002' }]],
    ['two chips with one EPC', 'multiple_tags', [TAG, { epc: OLD_EPC }]],
    ['a two-word TID', 'no_serial_number', [{ epc: OLD_EPC, tid: 'E2001050' }]],
    ['an empty serial', 'no_serial_number', [{ epc: OLD_EPC, tid: 'E28011700000000000000000' }]],
    ['a locked tag', 'locked', [{ ...TAG, isLocked: true }]],
  ])('with %s fails as %s and writes nothing', async (_, reason, tags) => {
    reader.setTags(tags);

    expect(await write()).toEqual({ status: 'failed', reason });
    expect(reader.getTags()).toMatchObject(tags);
  });

  test.each([
    ['error', 'write_failed'],
    ['not_stored', 'not_confirmed'],
    ['tid_mismatch', 'tid_mismatch'],
  ])('after the write fault %s fails as %s and returns no TID', async (fault, reason) => {
    reader.failNextWrite(fault);

    expect(await write()).toEqual({ status: 'failed', reason });
  });

  test('fails as reader_error when the link drops', async () => {
    setTimeout(reader.dropLink, 300);

    expect(await write()).toEqual({ status: 'failed', reason: 'reader_error' });
  });
});

describe('identifyTag', () => {
  test.each([
    ['a six-word TID', TID, TID],
    ['a seven-word TID', 'E2801170400014CD9B5A08EC1234', 'E2801170400014CD9B5A08EC1234'],
    ['a maker-specific serial', 'E20034120123456789ABCDEF', 'E20034120123456789ABCDEF'],
    ['no serial', 'E2001050', null],
  ])('identifies a tag with %s', async (_, tid, expectedTid) => {
    reader.setTags([{ epc: OLD_EPC, tid }]);

    expect(await settle(identifyTag(connection))).toEqual({
      status: 'identified',
      tag: { epc: OLD_EPC, tid: expectedTid },
    });
  });
});
