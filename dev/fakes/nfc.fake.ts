import { firstValueFrom, Subject } from 'rxjs';

import { takeUntilAborted } from '@/helpers/takeUntilAborted';
import type { NfcAvailability, NfcConnection, NfcPort, NfcTag } from '@/lib/ports/nfc.port';

import type { Fake } from './fake';

/** `error` rejects the write. `mismatch` resolves it and leaves the tag unchanged. */
export type NfcWriteFailure = 'error' | 'mismatch';

export interface FakeNfcControls {
  setAvailability(availability: NfcAvailability): void;
  /** Whether the app is waiting for a tag. A tag presented at another time is not read. */
  isListening(): boolean;
  /** A tag keeps its URL between presentations. A new tag is blank unless `url` is given. */
  presentTag(uid: string, url?: string): void;
  getTagUrl(uid: string): string | null;
  failNextWrite(failure?: NfcWriteFailure): void;
}

export function createFakeNfc(): Fake<NfcPort, FakeNfcControls> {
  const urlsByUid = new Map<string, string>();
  const tags$ = new Subject<NfcTag>();
  let availability: NfcAvailability = 'available';
  let nextWriteFailure: NfcWriteFailure | null = null;

  const getTagUrl = (uid: string): string | null => urlsByUid.get(uid) ?? null;

  function createConnection(tag: NfcTag): NfcConnection {
    return {
      tag,
      async writeUrl(url) {
        const failure = nextWriteFailure;
        nextWriteFailure = null;
        if (failure === 'error') {
          throw new Error(`NFC tag ${tag.uid} left the field during the write`);
        }
        if (failure === null) {
          urlsByUid.set(tag.uid, url);
        }
      },
      readUrl: async () => getTagUrl(tag.uid),
      close: async () => undefined,
    };
  }

  return {
    port: {
      getAvailability: async () => availability,
      async openSettings() {
        availability = 'available';
      },
      readTags: () => tags$,
      async connectTag(_prompt, signal) {
        const tag = await firstValueFrom(tags$.pipe(takeUntilAborted(signal)), {
          defaultValue: null,
        });
        return tag === null ? null : createConnection(tag);
      },
    },
    controls: {
      setAvailability(value) {
        availability = value;
      },
      isListening: () => tags$.observed,
      presentTag(uid, url) {
        if (url !== undefined) {
          urlsByUid.set(uid, url);
        }
        tags$.next({ uid, url: getTagUrl(uid) });
      },
      getTagUrl,
      failNextWrite(failure = 'error') {
        nextWriteFailure = failure;
      },
    },
  };
}
