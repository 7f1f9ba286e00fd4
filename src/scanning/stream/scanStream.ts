import { map, merge, mergeMap, type Observable } from 'rxjs';

import type { NfcTag } from '@/lib/ports/nfc.port';
import type { TagRead } from '@/lib/ports/reader.port';
import { parseWedgeBursts } from '@/lib/rfid/keyboardWedge';
import type { IndexedAsset, Scan, ScanSource } from '@/sync/engine/model';
import { parseLabelLink } from '@/sync/engine/tags';

import { suppressRepeats } from './suppressRepeats';

export const REPEAT_WINDOW_MS = 2500;

export interface ScanSources {
  cameraCodes$: Observable<string>;
  nfcTags$: Observable<NfcTag>;
  readerReads$: Observable<TagRead>;
  /** The characters of a keyboard-mode reader or a barcode gun. */
  keyboardText$: Observable<string>;
  typedCodes$: Observable<string>;
}

export interface TagResolver {
  /** Returns `false` while the index may still lack the tag, or hold an old version of its asset. */
  canResolve(tagValue: string): boolean;
  /** Emits once, when every tag can be resolved. */
  waitUntilReady(): Observable<unknown>;
  resolveTag(tagValue: string): IndexedAsset | undefined;
}

interface Read {
  source: ScanSource;
  tagValue: string;
  /** A second reading of the same tag, used only when it alone resolves. */
  alternative?: string;
}

/**
 * Merges every source into one stream of resolved scans. A read waits only for an index that is
 * still loading, so that it is neither lost nor reported as unknown.
 */
export function createScanStream(sources: ScanSources, resolver: TagResolver): Observable<Scan> {
  const hardwareReads$ = merge(
    sources.cameraCodes$.pipe(map((code): Read => ({ source: 'qr', tagValue: code }))),
    sources.readerReads$.pipe(map(({ epc }): Read => ({ source: 'rfid', tagValue: epc }))),
    sources.nfcTags$.pipe(
      map(({ url, uid }): Read =>
        url !== null && parseLabelLink(url) !== null
          ? { source: 'nfc', tagValue: url, alternative: uid }
          : { source: 'nfc', tagValue: uid }
      )
    ),
    parseWedgeBursts(sources.keyboardText$).pipe(
      map(({ text, epc }): Read =>
        epc === null
          ? { source: 'qr', tagValue: text }
          : { source: 'rfid', tagValue: epc, alternative: text }
      )
    )
  );

  return merge(
    hardwareReads$.pipe(suppressRepeats(read => read.source + read.tagValue, REPEAT_WINDOW_MS)),
    sources.typedCodes$.pipe(map((code): Read => ({ source: 'manual', tagValue: code.trim() })))
  ).pipe(
    mergeMap(read =>
      resolver.canResolve(read.tagValue) ? [read] : resolver.waitUntilReady().pipe(map(() => read))
    ),
    map(read => resolveRead(read, resolver))
  );
}

function resolveRead({ source, tagValue, alternative }: Read, resolver: TagResolver): Scan {
  const asset = resolver.resolveTag(tagValue);
  if (asset === undefined && alternative !== undefined) {
    const alternativeAsset = resolver.resolveTag(alternative);
    if (alternativeAsset !== undefined) {
      return { source, tagValue: alternative, asset: alternativeAsset };
    }
  }
  return { source, tagValue, asset };
}
