import { type ReaderConnection, TagAccessError, type TagSelector } from '@/lib/ports/reader.port';
import { sleep } from '@/lib/sleep';

import {
  EPC_WORD_OFFSET,
  getTidWordCount,
  HEX_DIGITS_PER_WORD,
  PC_WORD_OFFSET,
  setEpcLength,
} from './gen2';
import { getPresetPower } from './power';

const INVENTORY_DURATION_MS = 600;
const USUAL_TID_WORD_COUNT = 6;

export interface IdentifiedTag {
  epc: string;
  /** `null` when the chip has no serial number. */
  tid: string | null;
}

export interface SerializedTag {
  epc: string;
  tid: string;
}

export type IdentifyFailure =
  | 'no_tag'
  | 'multiple_tags'
  /** The tag answered the inventory but not the read of its TID. */
  | 'read_failed'
  /** The reader is disconnected, timed out or reported a fault of its own. */
  | 'reader_error';

export type WriteFailure =
  | IdentifyFailure
  /** Without a unique TID the write could not be confirmed, so nothing was written. */
  | 'no_serial_number'
  | 'locked'
  | 'write_failed'
  /** The write was acknowledged, but the tag did not answer with the new EPC. */
  | 'not_confirmed'
  | 'tid_mismatch';

export type IdentifyOutcome =
  { status: 'identified'; tag: IdentifiedTag } | { status: 'failed'; reason: IdentifyFailure };

export type WriteOutcome =
  | { status: 'written'; tag: SerializedTag }
  /** `canOverwrite` declined `tag`, which is unchanged. */
  | { status: 'refused'; tag: SerializedTag }
  | { status: 'failed'; reason: WriteFailure };

export interface WriteRequest {
  epc: string;
  /** Receives the presented tag before anything is written. */
  canOverwrite: (tag: SerializedTag) => boolean | Promise<boolean>;
}

function fail<Reason>(reason: Reason): { status: 'failed'; reason: Reason } {
  return { status: 'failed', reason };
}

function classifyError<Reason>(error: unknown, tagFailure: Reason): Reason | 'reader_error' {
  return error instanceof TagAccessError ? tagFailure : 'reader_error';
}

/** Low power keeps the other tags on the bench out of range. */
async function runAtLowPower<Outcome>(
  connection: ReaderConnection,
  procedure: () => Promise<Outcome>
): Promise<Outcome | { status: 'failed'; reason: 'reader_error' }> {
  const originalDbm = connection.getPowerDbm();
  try {
    await connection.setPower(Math.min(originalDbm, getPresetPower('near', connection.powerRange)));
  } catch {
    return fail('reader_error');
  }
  try {
    return await procedure();
  } finally {
    // A reader left at low power would miss tags unnoticed. Reconnecting applies the power again.
    await connection.setPower(originalDbm).catch(() => connection.disconnect());
  }
}

async function collectEpcs(connection: ReaderConnection): Promise<string[]> {
  const epcs = new Set<string>();
  const subscription = connection.reads$.subscribe(read => epcs.add(read.epc));
  try {
    await connection.startReading();
    await sleep(INVENTORY_DURATION_MS);
    await connection.stopReading();
    return [...epcs];
  } finally {
    subscription.unsubscribe();
  }
}

function readTid(connection: ReaderConnection, epc: string, wordCount: number): Promise<string> {
  const selector: TagSelector = { bank: 'epc', value: epc };
  return connection.readMemory(selector, { bank: 'tid', wordOffset: 0 }, wordCount);
}

async function readTagIdentity(
  connection: ReaderConnection,
  epc: string
): Promise<IdentifyOutcome> {
  try {
    const tidStart = await readTid(connection, epc, USUAL_TID_WORD_COUNT);
    const wordCount = getTidWordCount(tidStart);
    if (wordCount === null) {
      return { status: 'identified', tag: { epc, tid: null } };
    }
    // Blank tags can share one EPC, in which case a second read can reach another chip.
    const tid = await readTid(connection, epc, wordCount);
    return tid.startsWith(tidStart)
      ? { status: 'identified', tag: { epc, tid } }
      : fail('multiple_tags');
  } catch (error) {
    if (error instanceof TagAccessError && error.reason === 'memory_overrun') {
      return { status: 'identified', tag: { epc, tid: null } };
    }
    return fail(classifyError(error, 'read_failed' as const));
  }
}

async function findSingleTag(connection: ReaderConnection): Promise<IdentifyOutcome> {
  const epcs = await collectEpcs(connection).catch(() => null);
  if (epcs === null) {
    return fail('reader_error');
  }
  const [epc] = epcs;
  if (epc === undefined) {
    return fail('no_tag');
  }
  return epcs.length > 1 ? fail('multiple_tags') : readTagIdentity(connection, epc);
}

/** Selects by TID, because a partial write changes the EPC. */
async function writeEpc(
  connection: ReaderConnection,
  tag: SerializedTag,
  epc: string
): Promise<WriteFailure | null> {
  const selector: TagSelector = { bank: 'tid', value: tag.tid };
  try {
    if (tag.epc.length === epc.length) {
      await connection.writeMemory(selector, { bank: 'epc', wordOffset: EPC_WORD_OFFSET }, epc);
    } else {
      const pcAddress = { bank: 'epc', wordOffset: PC_WORD_OFFSET } as const;
      const oldPc = await connection.readMemory(selector, pcAddress, 1);
      const newPc = setEpcLength(oldPc, epc.length / HEX_DIGITS_PER_WORD);
      await connection.writeMemory(selector, pcAddress, newPc + epc);
    }
    return null;
  } catch (error) {
    const isLocked = error instanceof TagAccessError && error.reason === 'locked';
    return isLocked ? 'locked' : classifyError(error, 'write_failed' as const);
  }
}

/** An answer to the new EPC proves that it is stored, and the TID proves on which chip. */
async function verifyWrite(
  connection: ReaderConnection,
  { epc, tid }: SerializedTag
): Promise<WriteFailure | null> {
  try {
    const actualTid = await readTid(connection, epc, tid.length / HEX_DIGITS_PER_WORD);
    return actualTid === tid ? null : 'tid_mismatch';
  } catch (error) {
    return classifyError(error, 'not_confirmed' as const);
  }
}

/** Reads the EPC and TID of the one tag that is held against the reader. */
export function identifyTag(connection: ReaderConnection): Promise<IdentifyOutcome> {
  return runAtLowPower(connection, () => findSingleTag(connection));
}

/** Writes the one tag that is held against the reader. Rejects only if `canOverwrite` does. */
export function writeTag(
  connection: ReaderConnection,
  { epc, canOverwrite }: WriteRequest
): Promise<WriteOutcome> {
  return runAtLowPower<WriteOutcome>(connection, async () => {
    const identity = await findSingleTag(connection);
    if (identity.status === 'failed') {
      return identity;
    }
    const { tid } = identity.tag;
    if (tid === null) {
      return fail('no_serial_number');
    }
    const oldTag = { epc: identity.tag.epc, tid };
    if (!(await canOverwrite(oldTag))) {
      return { status: 'refused', tag: oldTag };
    }
    const newTag = { epc, tid };
    const failure =
      (await writeEpc(connection, oldTag, epc)) ?? (await verifyWrite(connection, newTag));
    return failure === null ? { status: 'written', tag: newTag } : fail(failure);
  });
}
