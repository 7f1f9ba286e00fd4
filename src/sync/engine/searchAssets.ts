import { normalizeText } from '@/helpers/text';

import type { AssetIndex } from './assetIndex';
import type { IndexedAsset } from './model';
import { forEachSlice } from './timeSlicing';

export interface AssetSearch {
  /** Matches any part of the name, code, model or serial, ignoring case and accents. */
  text: string;
  filter?: (asset: IndexedAsset) => boolean;
  limit: number;
}

/** Resolves to the first `limit` matches in code order. */
export async function searchAssets(
  index: AssetIndex,
  { text, filter, limit }: AssetSearch,
  signal?: AbortSignal
): Promise<IndexedAsset[]> {
  const term = normalizeText(text.trim());
  let matches: IndexedAsset[] = [];
  let lastMatch: IndexedAsset | undefined;

  function keepFirstMatches(): void {
    matches = matches.sort(compareCodes).slice(0, limit);
    lastMatch = matches[limit - 1];
  }

  function visitAsset(asset: IndexedAsset): void {
    const isPastLimit = lastMatch !== undefined && compareCodes(asset, lastMatch) > 0;
    if (!isPastLimit && (filter?.(asset) ?? true) && getSearchText(asset).includes(term)) {
      matches.push(asset);
      if (matches.length >= 2 * limit) {
        keepFirstMatches();
      }
    }
  }

  await forEachSlice(index.iterateAssets(), visitAsset, signal);
  keepFirstMatches();
  return matches;
}

export function compareCodes(a: IndexedAsset, b: IndexedAsset): number {
  return a.code < b.code ? -1 : Number(a.code > b.code);
}

function getSearchText({ name, code, model, serial }: IndexedAsset): string {
  return normalizeText(`${name}\n${code}\n${model}\n${serial ?? ''}`);
}
