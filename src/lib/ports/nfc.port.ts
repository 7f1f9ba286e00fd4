import type { Observable } from 'rxjs';

/** `disabled` means that the device has NFC and the user has turned it off or denied it. */
export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

export interface NfcTag {
  /** Upper-case hexadecimal without separators. */
  uid: string;
  /** The first NDEF URI record. */
  url: string | null;
}

/** A tag that is held against the device. */
export interface NfcConnection {
  tag: NfcTag;
  writeUrl(url: string): Promise<void>;
  /** Reads the tag again, for verification after a write. */
  readUrl(): Promise<string | null>;
  close(): Promise<void>;
}

export interface NfcPort {
  getAvailability(): Promise<NfcAvailability>;
  /** Opens the system page that turns NFC on. */
  openSettings: (() => Promise<void>) | null;
  /** Reads tags until unsubscribed. Completes when the user dismisses the system sheet with `prompt`. */
  readTags(prompt: string): Observable<NfcTag>;
  /** Waits for one tag. Resolves to `null` when the user cancels or `signal` aborts. */
  connectTag(prompt: string, signal: AbortSignal): Promise<NfcConnection | null>;
}
