import type { BluetoothAccess } from '@/lib/ports/bluetooth.port';
import type { PowerRange, ReaderModel } from '@/lib/ports/reader.port';

export type ConnectionFailure =
  | Exclude<BluetoothAccess, 'granted'>
  | 'unreachable'
  | 'unsupported_reader'
  /** The link dropped and every reconnection attempt failed. */
  | 'link_lost';

export interface ConnectedReaderState {
  status: 'connected';
  deviceId: string;
  model: ReaderModel;
  powerRange: PowerRange;
  powerDbm: number;
  /** `null` until the first report, and always for a model without a battery. */
  batteryPercent: number | null;
  isReading: boolean;
}

export type ReaderState =
  | { status: 'disconnected' }
  | { status: 'connecting'; deviceId: string }
  | ConnectedReaderState
  /** `attempt` counts from 1 to `RECONNECT_ATTEMPT_COUNT`. */
  | { status: 'reconnecting'; deviceId: string; attempt: number }
  | { status: 'failed'; deviceId: string; reason: ConnectionFailure };
