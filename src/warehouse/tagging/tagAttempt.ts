import type { NfcConnection } from '@/lib/ports/nfc.port';
import { generateAssetEpc } from '@/lib/rfid/assetEpc';
import type { ReaderSupervisor } from '@/lib/rfid/readerSupervisor';
import type { WriteFailure } from '@/lib/rfid/tagWriter';
import type { IndexedAsset } from '@/sync/engine/model';
import { parseLabelLink } from '@/sync/engine/tags';

import type { Tag } from './model';
import { type AssetSource, isSameChip, type TagDirectory } from './tagDirectory';

export interface TagAttempt {
  assetId: string;
  /** `link` stores what the tag already holds, and writes nothing. */
  mode: 'write' | 'link';
  directory: TagDirectory;
  /** The tag of the previous asset of the batch, which may still be in range. */
  previousTag: Tag | null;
  /** The asset from which the user agreed to take a tag. */
  takeOverFromId: string | null;
}

export type AttemptFailure = WriteFailure | 'nfc_error' | 'nfc_write_failed' | 'nfc_not_confirmed';

type Refusal = { status: 'repeated' } | { status: 'conflict'; holder: IndexedAsset };

export type AttemptOutcome =
  | { status: 'confirmed'; tag: Tag; formerHolder: IndexedAsset | undefined }
  | { status: 'failed'; reason: AttemptFailure }
  | Refusal;

function findHolder({ assetId, mode, directory }: TagAttempt, tag: Tag): IndexedAsset | undefined {
  // A linked tag keeps its EPC, which no other asset may have, even on another chip.
  return directory.findHolder(
    assetId,
    other => isSameChip(other, tag) || (mode === 'link' && other.value === tag.value)
  );
}

function findRefusal(
  attempt: TagAttempt,
  tag: Tag,
  holder: IndexedAsset | undefined
): Refusal | null {
  if (attempt.previousTag !== null && isSameChip(attempt.previousTag, tag)) {
    return { status: 'repeated' };
  }
  return holder && holder.id !== attempt.takeOverFromId ? { status: 'conflict', holder } : null;
}

function linkTag(attempt: TagAttempt, tag: Tag, holder: IndexedAsset | undefined): AttemptOutcome {
  return findRefusal(attempt, tag, holder) ?? { status: 'confirmed', tag, formerHolder: holder };
}

export async function attemptRfidTag(
  supervisor: Pick<ReaderSupervisor, 'identifyTag' | 'writeTag'>,
  attempt: TagAttempt
): Promise<AttemptOutcome> {
  if (attempt.mode === 'link') {
    const identity = await supervisor.identifyTag();
    if (identity.status === 'failed') {
      return identity;
    }
    const tag = { value: identity.tag.epc, tid: identity.tag.tid };
    return linkTag(attempt, tag, findHolder(attempt, tag));
  }

  let holder: IndexedAsset | undefined;
  let refusal: Refusal | null = null;
  const outcome = await supervisor.writeTag({
    epc: generateAssetEpc(),
    canOverwrite({ epc, tid }) {
      holder = findHolder(attempt, { value: epc, tid });
      refusal = findRefusal(attempt, { value: epc, tid }, holder);
      return refusal === null;
    },
  });
  if (outcome.status === 'failed') {
    return outcome;
  }
  const tag = { value: outcome.tag.epc, tid: outcome.tag.tid };
  return refusal ?? { status: 'confirmed', tag, formerHolder: holder };
}

/** Writes `link` to the connected tag. The caller closes `connection`. */
export async function attemptNfcTag(
  connection: NfcConnection,
  link: string,
  assets: AssetSource,
  attempt: TagAttempt
): Promise<AttemptOutcome> {
  const tag = { value: connection.tag.uid, tid: null };
  const linkedId = parseLabelLink(connection.tag.url ?? '');
  const linkedAsset = linkedId === attempt.assetId ? undefined : assets.getAsset(linkedId ?? '');
  const outcome = linkTag(attempt, tag, findHolder(attempt, tag) ?? linkedAsset);
  // A scan follows a tag's link before its UID, so a link to another asset is always replaced.
  if (outcome.status !== 'confirmed' || (attempt.mode === 'link' && linkedAsset === undefined)) {
    return outcome;
  }
  try {
    await connection.writeUrl(link);
  } catch {
    return { status: 'failed', reason: 'nfc_write_failed' };
  }
  const storedUrl = await connection.readUrl().catch(() => null);
  return storedUrl === link ? outcome : { status: 'failed', reason: 'nfc_not_confirmed' };
}
