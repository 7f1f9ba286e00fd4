import type { Observable } from 'rxjs';

import type { BluetoothAccess, BluetoothDevice } from './bluetooth.port';

export interface ReaderModel {
  id: string;
  name: string;
  /** A model without a trigger needs a start and stop control on the screen. */
  hasTrigger: boolean;
}

export interface PowerRange {
  minDbm: number;
  maxDbm: number;
}

export interface TagRead {
  /** Upper-case hexadecimal without separators, like every EPC, TID and memory value here. */
  epc: string;
  rssiDbm: number;
}

export type MemoryBank = 'epc' | 'tid';

/** Addresses the tags whose EPC or TID starts with `value`. */
export interface TagSelector {
  bank: MemoryBank;
  value: string;
}

/** A position in tag memory, which consists of 16-bit words. */
export interface MemoryAddress {
  bank: MemoryBank;
  wordOffset: number;
}

export type TagAccessFailure = 'no_tag' | 'locked' | 'memory_overrun' | 'failed';

/** The reader works, but the tag did not answer or refused the operation. */
export class TagAccessError extends Error {
  constructor(readonly reason: TagAccessFailure) {
    super(`Tag access failed: ${reason}`);
    this.name = 'TagAccessError';
  }
}

/** The device accepted the link but answers in no supported protocol. */
export class UnsupportedReaderError extends Error {
  constructor(deviceId: string) {
    super(`Device ${deviceId} is not a supported reader`);
    this.name = 'UnsupportedReaderError';
  }
}

/**
 * A configured reader. Operations run one at a time in call order, and reject on a timeout or
 * link loss. Every stream completes when the link closes.
 */
export interface ReaderConnection {
  model: ReaderModel;
  powerRange: PowerRange;
  /** Emits `true` on a press and `false` on a release. The trigger itself starts no reading. */
  isTriggerPressed$: Observable<boolean>;
  /** A tag in range is reported many times a second. */
  reads$: Observable<TagRead>;
  /** Replays the latest value. Never emits for a model without a battery. */
  batteryPercent$: Observable<number>;
  /** Emits once, also to a late subscriber, when the link drops or `disconnect` is called. */
  closed$: Observable<void>;
  /** Reads until `stopReading`. With `epc`, only that tag is reported. */
  startReading(epc?: string): Promise<void>;
  stopReading(): Promise<void>;
  /** Returns the power last set, which is `powerRange.maxDbm` after connecting. */
  getPowerDbm(): number;
  /** Clamps `powerDbm` to `powerRange`. Like the memory operations, it first stops reading. */
  setPower(powerDbm: number): Promise<void>;
  /** Sounds the reader's own beeper. `null` when the model's protocol has no such command. */
  playBeep: (() => Promise<void>) | null;
  /** Rejects with `TagAccessError` when the tag is at fault. */
  readMemory(selector: TagSelector, address: MemoryAddress, wordCount: number): Promise<string>;
  /** Rejects with `TagAccessError` when the tag is at fault. */
  writeMemory(selector: TagSelector, address: MemoryAddress, data: string): Promise<void>;
  disconnect(): Promise<void>;
}

export interface ReaderPort {
  /** Prompts for permission when the user has not decided yet. */
  requestAccess(): Promise<BluetoothAccess>;
  /** Emits each nearby candidate once, until unsubscribed or the browser's chooser closes. */
  discoverReaders(): Observable<BluetoothDevice>;
  /** Detects the model and configures it. Rejects with `UnsupportedReaderError` if unknown. */
  connect(deviceId: string): Promise<ReaderConnection>;
}
