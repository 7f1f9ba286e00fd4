import { firstValueFrom, map, Observable, timeout } from 'rxjs';

import { takeUntilAborted } from '@/helpers/takeUntilAborted';
import type { NfcAvailability, NfcConnection, NfcPort, NfcTag } from '@/lib/ports/nfc.port';

const TAG_TIMEOUT_MS = 10_000;

function parseTag({ serialNumber, message }: NDEFReadingEvent): NfcTag {
  const record = message.records.find(({ recordType }) => recordType === 'url');
  return {
    uid: serialNumber.replaceAll(':', '').toUpperCase(),
    url: record === undefined ? null : new TextDecoder().decode(record.data),
  };
}

const tags$ = new Observable<NfcTag>(subscriber => {
  const controller = new AbortController();
  const reader = new NDEFReader();
  reader.onreading = event => subscriber.next(parseTag(event));
  reader.scan({ signal: controller.signal }).catch(error => subscriber.error(error));
  return () => controller.abort();
});

async function getAvailability(): Promise<NfcAvailability> {
  if (!('NDEFReader' in window)) {
    return 'unsupported';
  }
  const { state } = await navigator.permissions.query({ name: 'nfc' as PermissionName });
  return state === 'denied' ? 'disabled' : 'available';
}

async function connectTag(_prompt: string, signal: AbortSignal): Promise<NfcConnection | null> {
  // Without an active scan, Android would open the link that was just written.
  const session = tags$.subscribe({ error: () => undefined });
  const tag = await firstValueFrom(tags$.pipe(takeUntilAborted(signal)), {
    defaultValue: null,
  }).catch(error => {
    session.unsubscribe();
    throw error;
  });
  if (tag === null) {
    session.unsubscribe();
    return null;
  }
  return {
    tag,
    writeUrl: url =>
      new NDEFReader().write(
        { records: [{ recordType: 'url', data: url }] },
        { signal: AbortSignal.timeout(TAG_TIMEOUT_MS) }
      ),
    // Web NFC reads only when a tag enters the field, so the user presents the tag again.
    readUrl: () =>
      firstValueFrom(
        tags$.pipe(
          map(({ uid, url }) => (uid === tag.uid ? url : null)),
          timeout(TAG_TIMEOUT_MS)
        )
      ),
    close: async () => session.unsubscribe(),
  };
}

export const browserNfc: NfcPort = {
  getAvailability,
  openSettings: null,
  readTags: () => tags$,
  connectTag,
};
