import type { PlatformOSType } from 'react-native';
import type * as Nfc from 'react-native-nfc-manager';
import {
  catchError,
  defer,
  EMPTY,
  expand,
  filter,
  finalize,
  firstValueFrom,
  map,
  Observable,
  retry,
  share,
  switchMap,
  timer,
} from 'rxjs';

import { takeUntilAborted } from '@/helpers/takeUntilAborted';

import type { NfcConnection, NfcPort, NfcTag } from '../ports/nfc.port';

/** The time that a user has to take a tag away before the platform can detect it again. */
export const TAG_REMOVAL_DELAY_MS = 1_500;
/** iOS is busy until the sheet of the previous session has closed. */
export const BUSY_RETRY_DELAY_MS = 500;
const BUSY_RETRY_COUNT = 10;

/** The platform allows one technology request at a time. */
interface NfcSession {
  /** Resolves when the previous session has released the radio. */
  ready: Promise<void>;
  /** Aborts when the session is closed. */
  signal: AbortSignal;
  close(): Promise<void>;
}

function parseUrl(ndef: typeof Nfc.Ndef, event: Nfc.TagEvent | null): string | null {
  const record = event?.ndefMessage?.find(item =>
    ndef.isType(item, ndef.TNF_WELL_KNOWN, ndef.RTD_URI)
  );
  return record === undefined ? null : ndef.uri.decodePayload(Uint8Array.from(record.payload));
}

function parseTag(ndef: typeof Nfc.Ndef, event: Nfc.TagEvent | null): NfcTag {
  if (!event?.id) {
    throw new Error('The NFC tag left the field before its UID was read');
  }
  return { uid: event.id.toUpperCase(), url: parseUrl(ndef, event) };
}

export function createNativeNfc(library: typeof Nfc, os: PlatformOSType): NfcPort {
  const { default: manager, Ndef, NfcAdapter, NfcError, NfcEvents, NfcTech } = library;
  let lastSession: NfcSession | null = null;

  // Android's reader mode outlives its last subscriber. Leaving it at once would make the system
  // open the link of a tag that is still held, or hand that tag to the next write of a batch.
  const androidTags$ = new Observable<Nfc.TagEvent>(subscriber => {
    manager.setEventListener(NfcEvents.DiscoverTag, event => subscriber.next(event));
    manager
      .registerTagEvent({
        isReaderModeEnabled: true,
        // The flags are distinct bits, so their sum is their union.
        readerModeFlags:
          NfcAdapter.FLAG_READER_NFC_A +
          NfcAdapter.FLAG_READER_NFC_B +
          NfcAdapter.FLAG_READER_NFC_V +
          NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
      })
      .catch(error => subscriber.error(error));
    return () => {
      manager.setEventListener(NfcEvents.DiscoverTag, null);
      manager.unregisterTagEvent().catch(() => undefined);
    };
  }).pipe(share({ resetOnRefCountZero: () => timer(TAG_REMOVAL_DELAY_MS) }));

  /** Opens a session, and closes the previous one if it is still open. */
  function openSession(): NfcSession {
    const controller = new AbortController();
    const ready = lastSession?.close() ?? Promise.resolve();
    let closing: Promise<void> | null = null;
    lastSession = {
      ready,
      signal: controller.signal,
      close() {
        closing ??= ready.then(() => manager.cancelTechnologyRequest());
        controller.abort();
        return closing;
      },
    };
    return lastSession;
  }

  function completeOnDismissal(error: unknown): Observable<never> {
    // iOS closes its sheet with a timeout after 60 seconds.
    if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) {
      return EMPTY;
    }
    throw error;
  }

  function delayIfBusy(error: unknown): Observable<unknown> {
    if (error instanceof NfcError.SystemBusy) {
      return timer(BUSY_RETRY_DELAY_MS);
    }
    throw error;
  }

  function requestTag(session: NfcSession, prompt: string): Observable<Nfc.TagEvent | null> {
    return defer(() => session.ready.then(() => manager.start())).pipe(
      switchMap(() => {
        if (os === 'android') {
          // A failed registration also fails the request below, which reports it.
          androidTags$.pipe(takeUntilAborted(session.signal)).subscribe({ error: () => undefined });
        }
        return manager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt });
      }),
      retry({ count: BUSY_RETRY_COUNT, delay: delayIfBusy }),
      switchMap(() => manager.getTag())
    );
  }

  /** Polls again after each tag, so that one iOS sheet reads many tags. */
  function readIosTags(prompt: string): Observable<Nfc.TagEvent | null> {
    const session = openSession();
    const nextTag$ = timer(TAG_REMOVAL_DELAY_MS).pipe(
      switchMap(() => manager.isTagSessionAvailableIOS()),
      switchMap(isSheetOpen => (isSheetOpen ? manager.restartTechnologyRequestIOS() : EMPTY)),
      switchMap(() => manager.getTag())
    );
    return requestTag(session, prompt).pipe(
      expand(() => nextTag$),
      catchError(completeOnDismissal),
      takeUntilAborted(session.signal),
      finalize(session.close)
    );
  }

  async function connectTag(prompt: string, signal: AbortSignal): Promise<NfcConnection | null> {
    const session = openSession();
    const connection$ = requestTag(session, prompt).pipe(
      map((event): NfcConnection => ({
        tag: parseTag(Ndef, event),
        writeUrl: url =>
          // Without a reconnection, Android can answer the next read from its cache.
          manager.ndefHandler.writeNdefMessage(Ndef.encodeMessage([Ndef.uriRecord(url)]), {
            reconnectAfterWrite: true,
          }),
        readUrl: async () => parseUrl(Ndef, await manager.ndefHandler.getNdefMessage()),
        close: session.close,
      })),
      catchError(completeOnDismissal),
      takeUntilAborted(signal),
      takeUntilAborted(session.signal)
    );

    let connection: NfcConnection | null = null;
    try {
      connection = await firstValueFrom(connection$, { defaultValue: null });
      return connection;
    } finally {
      if (connection === null) {
        await session.close();
      }
    }
  }

  return {
    async getAvailability() {
      if (!(await manager.isSupported())) {
        return 'unsupported';
      }
      return (await manager.isEnabled()) ? 'available' : 'disabled';
    },
    // iOS has no switch for NFC.
    openSettings:
      os === 'android'
        ? async () => {
            await manager.goToNfcSetting();
          }
        : null,
    readTags: prompt =>
      defer(() => manager.start()).pipe(
        switchMap(() => (os === 'android' ? androidTags$ : readIosTags(prompt))),
        // A tag that leaves the field too early has no UID, and must not end the stream.
        filter(event => Boolean(event?.id)),
        map(event => parseTag(Ndef, event))
      ),
    connectTag,
  };
}
