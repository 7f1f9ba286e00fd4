import { useState } from 'react';
import { Subject } from 'rxjs';

import type { Tone } from '@/lib/ports/feedback.port';
import type { Scan } from '@/sync/engine/model';
import { useRenderOnChange } from '@/sync/hooks/useRenderOnChange';

export interface ScanList {
  /** Newest first, with one scan for each asset or unknown tag. */
  scans: Scan[];
  /** Returns the tone for a new or a repeated scan. */
  add: (scan: Scan) => Tone;
  remove: (scans: Scan[]) => void;
  removeAsset: (assetId: string) => void;
}

export function getScanKey({ asset, tagValue }: Scan): string {
  return asset?.id ?? tagValue;
}

/** Collects scans outside React state, because a reader delivers them faster than a screen renders. */
export function useScanList(): ScanList {
  const [scansByKey] = useState(() => new Map<string, Scan>());
  const [changed$] = useState(() => new Subject<void>());
  useRenderOnChange(changed$);

  function add(scan: Scan): Tone {
    const key = getScanKey(scan);
    if (scansByKey.has(key)) {
      return 'duplicate';
    }
    scansByKey.set(key, scan);
    changed$.next();
    return scan.asset ? 'counted' : 'rejected';
  }

  function remove(scans: Scan[]): void {
    scans.forEach(scan => scansByKey.delete(getScanKey(scan)));
    changed$.next();
  }

  function removeAsset(assetId: string): void {
    scansByKey.delete(assetId);
    changed$.next();
  }

  return { scans: [...scansByKey.values()].reverse(), add, remove, removeAsset };
}
