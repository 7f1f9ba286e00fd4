import { useState } from 'react';

import { showErrorToast } from '@/components/common/showErrorToast';
import { useAdapters } from '@/lib/ports/adapters';
import { useReaderConfig } from '@/scanning/hooks/useReader';
import type { IndexedAsset } from '@/sync/engine/model';
import { useAssetIndex } from '@/sync/hooks/useAssetIndex';
import type { Tag, TagMethod } from '@/warehouse/tagging/model';
import type { AttemptOutcome, TagAttempt } from '@/warehouse/tagging/tagAttempt';
import { type BatchStep, listBatchSteps } from '@/warehouse/tagging/tagBatch';
import { TagDirectory } from '@/warehouse/tagging/tagDirectory';

import { useTagOutbox } from './useTagOutbox';

const OUTCOME_TONES = {
  confirmed: 'counted',
  repeated: 'duplicate',
  conflict: 'rejected',
  failed: 'rejected',
} as const;

export interface TagBatch {
  steps: BatchStep[];
  /** The asset that gets the next tag. Absent when no asset is waiting. */
  current: BatchStep | undefined;
  mode: TagAttempt['mode'];
  /** The outcome of the last attempt, with the asset that it was for. */
  result: (AttemptOutcome & { asset: IndexedAsset }) | null;
  setMode(mode: TagAttempt['mode']): void;
  selectAsset(assetId: string): void;
  skipCurrent(): void;
  restoreSkipped(): void;
  createAttempt(assetId: string, takeOverFromId: string | null): TagAttempt;
  recordOutcome(asset: IndexedAsset, outcome: AttemptOutcome): void;
}

/** The position in a batch of one method. The RFID and NFC controls make the attempts. */
export function useTagBatch(assets: IndexedAsset[], method: TagMethod): TagBatch {
  const { feedback } = useAdapters();
  const { beep } = useReaderConfig();
  const index = useAssetIndex();
  const outbox = useTagOutbox();
  const [mode, setMode] = useState<TagAttempt['mode']>('write');
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  // One asset is opened to tag it, even when that replaces its tag.
  const [selectedId, setSelectedId] = useState(assets.length === 1 ? assets[0]?.id : undefined);
  const [previousTag, setPreviousTag] = useState<Tag | null>(null);
  const [result, setResult] = useState<TagBatch['result']>(null);

  const createDirectory = (): TagDirectory => new TagDirectory(index, outbox.listEntries(), method);
  const entries = outbox.listEntries();
  const steps = listBatchSteps(assets, {
    method,
    directory: createDirectory(),
    entries,
    skippedIds,
  });
  const current =
    steps.find(step => step.asset.id === selectedId) ??
    steps.find(step => step.status === 'waiting');

  function selectAsset(assetId: string | undefined): void {
    setSelectedId(assetId);
    setResult(null);
  }

  function saveTag(assetId: string, tag: Tag, formerHolder: IndexedAsset | undefined): void {
    // The server finds the former holder by TID or by value. A new EPC hides one that has no TID.
    if (method === 'rfid' && formerHolder && createDirectory().getTag(formerHolder)?.tid === null) {
      outbox
        .add({ assetId: formerHolder.id, method, tag: null, isTakeOver: false })
        .catch(showErrorToast);
    }
    outbox
      .add({ assetId, method, tag, isTakeOver: formerHolder !== undefined })
      .catch(showErrorToast);
    setPreviousTag(tag);
    setSelectedId(undefined);
  }

  return {
    steps,
    current,
    mode,
    result,
    setMode,
    selectAsset,
    skipCurrent() {
      setSkippedIds(current ? [...skippedIds, current.asset.id] : skippedIds);
      selectAsset(undefined);
    },
    restoreSkipped() {
      setSkippedIds([]);
      selectAsset(undefined);
    },
    createAttempt: (assetId, takeOverFromId) => ({
      assetId,
      mode,
      directory: createDirectory(),
      // An asset that the user picks from the list may get the last tag, to correct a mistake.
      previousTag: selectedId === undefined ? previousTag : null,
      takeOverFromId,
    }),
    recordOutcome(asset, outcome) {
      if (outcome.status === 'confirmed') {
        saveTag(asset.id, outcome.tag, outcome.formerHolder);
      }
      setResult({ ...outcome, asset });
      feedback.vibrate(OUTCOME_TONES[outcome.status]);
      if (beep) {
        feedback.playSound(OUTCOME_TONES[outcome.status]);
      }
    },
  };
}
