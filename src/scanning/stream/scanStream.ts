import { map, merge, type Observable } from 'rxjs';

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

/** Merges every source into one stream of resolved scans. It never waits for the network. */
export function createScanStream(
  sources: ScanSources,
  resolveTag: (tagValue: string) => IndexedAsset | undefined
): Observable<Scan> {
  /** `alternative` is a second reading of the same tag, used only when it alone resolves. */
  function createScan(source: ScanSource, tagValue: string, alternative?: string): Scan {
    const asset = resolveTag(tagValue);
    if (asset === undefined && alternative !== undefined) {
      const alternativeAsset = resolveTag(alternative);
      if (alternativeAsset !== undefined) {
        return { source, tagValue: alternative, asset: alternativeAsset };
      }
    }
    return { source, tagValue, asset };
  }

  const hardwareScans$ = merge(
    sources.cameraCodes$.pipe(map(code => createScan('qr', code))),
    sources.readerReads$.pipe(map(({ epc }) => createScan('rfid', epc))),
    sources.nfcTags$.pipe(
      map(({ url, uid }) =>
        url !== null && parseLabelLink(url) !== null
          ? createScan('nfc', url, uid)
          : createScan('nfc', uid)
      )
    ),
    parseWedgeBursts(sources.keyboardText$).pipe(
      map(({ text, epc }) =>
        epc === null ? createScan('qr', text) : createScan('rfid', epc, text)
      )
    )
  );

  return merge(
    hardwareScans$.pipe(suppressRepeats(scan => scan.source + scan.tagValue, REPEAT_WINDOW_MS)),
    sources.typedCodes$.pipe(map(code => createScan('manual', code.trim())))
  );
}
