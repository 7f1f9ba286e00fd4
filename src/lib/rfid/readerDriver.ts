import type { ByteTransport, GattProfile } from '@/lib/ports/bluetooth.port';
import type { ReaderConnection, ReaderModel } from '@/lib/ports/reader.port';

/**
 * The protocol of one connected reader. `createReaderConnection` calls one operation at a time,
 * stops reading before any other operation except `playBeep`, and clamps the power.
 */
export type DriverSession = Omit<
  ReaderConnection,
  'model' | 'closed$' | 'getPowerDbm' | 'disconnect'
>;

export interface ReaderDriver {
  model: ReaderModel;
  profiles: GattProfile[];
  /**
   * Configures the reader, with reading stopped and at maximum power. Resolves to `null` when the
   * device does not answer in this driver's protocol.
   */
  openSession(transport: ByteTransport): Promise<DriverSession | null>;
}
