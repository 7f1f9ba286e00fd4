import { useEffect, useMemo, useState } from 'react';
import { BehaviorSubject, merge } from 'rxjs';

import type { Tone } from '@/lib/ports/feedback.port';
import { useWorkspace } from '@/lib/workspace';
import { isUsable } from '@/sync/engine/assetIndex';
import { getItemKey } from '@/sync/engine/checks/checkReplica';
import type { CheckState } from '@/sync/engine/checks/checkState';
import type { CheckEntry } from '@/sync/engine/checks/checkTally';
import { isCounted } from '@/sync/engine/checks/classifyScan';
import type { IndexedAsset, Scan, ScanSource } from '@/sync/engine/model';
import { useRenderOnChange } from '@/sync/hooks/useRenderOnChange';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

import { getRequiredPermission } from '../helpers/getRequiredPermission';

/** Five updates a second read as continuous, and leave most of a slow phone's time to the reader. */
const MIN_UPDATE_INTERVAL_MS = 200;

export interface LastScan extends Scan {
  key: string;
  isDuplicate: boolean;
}

export interface CheckSession {
  /** Absent for a moment after the screen opens. */
  check: CheckState | undefined;
  /** The user's role may scan in a check of this kind. */
  canOperate: boolean;
  lastScan: LastScan | null;
  canScanWhileLoading(tagValue: string): boolean;
  recordScan(scan: Scan): Tone;
  undoScan(entry: CheckEntry): void;
  /** Returns the contents of the case that could leave or return with it and are not counted yet. */
  listUncountedContents(caseId: string): IndexedAsset[];
  countContents(caseId: string, source: ScanSource): void;
}

/** Joins the check, and renders the screen at most five times a second however fast tags arrive. */
export function useCheckSession(checkId: string): CheckSession {
  const engine = useSyncEngine();
  const { checks, checkActions, checkPresence, assets } = engine;
  const { permissions } = useWorkspace().company;
  const [lastScan$] = useState(() => new BehaviorSubject<LastScan | null>(null));
  useRenderOnChange(
    useMemo(() => merge(checks.changed$, lastScan$), [checks, lastScan$]),
    { minIntervalMs: MIN_UPDATE_INTERVAL_MS }
  );

  const check = checks.find(checkId);
  const kind = check?.header?.kind;
  const canOperate = kind !== undefined && permissions.includes(getRequiredPermission(kind));
  useEffect(
    () => checkPresence.watchCheck(checkId, canOperate),
    [checkPresence, checkId, canOperate]
  );

  function listUncountedContents(caseId: string): IndexedAsset[] {
    // An index that is still loading has only some of the contents.
    return (engine.isReady() ? assets.listCaseContents(caseId) : [])
      .filter(({ id }) => !check?.tally.counted.has(id) && !check?.tally.uncounted.has(id))
      .filter(isUsable);
  }

  return {
    check,
    canOperate,
    lastScan: lastScan$.value,
    listUncountedContents,
    canScanWhileLoading: tagValue => engine.canScanWhileLoading(checkId, tagValue),
    recordScan(scan) {
      const { outcome, duplicate } = checkActions.recordScan(checkId, scan);
      // A reader passes over counted tags all the time, which must not hide the last result.
      if (!duplicate || scan.source !== 'rfid') {
        const key = getItemKey({ asset_id: scan.asset?.id, tag_value: scan.tagValue });
        lastScan$.next({ ...scan, key, isDuplicate: duplicate });
      }
      if (isCounted(outcome)) {
        return duplicate ? 'duplicate' : 'counted';
      }
      // Someone who scans a rejected label again must not hear the sound of a counted one.
      return duplicate && scan.source === 'rfid' ? 'duplicate' : 'rejected';
    },
    undoScan: entry => checkActions.undoScan(checkId, entry),
    countContents(caseId, source) {
      for (const asset of listUncountedContents(caseId)) {
        checkActions.recordScan(checkId, { source, tagValue: asset.code, asset }, caseId);
      }
    },
  };
}
