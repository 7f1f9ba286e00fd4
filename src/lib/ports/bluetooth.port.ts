import type { Observable } from 'rxjs';

export type BluetoothAccess = 'granted' | 'denied' | 'powered_off' | 'unsupported';

export interface BluetoothDevice {
  id: string;
  name: string | null;
  /** Advertised services, as lower-case 128-bit UUIDs. */
  serviceUuids: string[];
}

/** The GATT characteristics that carry a device's byte stream. */
export interface GattProfile {
  serviceUuid: string;
  writeCharacteristicUuid: string;
  notifyCharacteristicUuid: string;
  /** The most bytes in one write, where that can be fewer than the MTU allows. */
  maxChunkSize?: number;
}

/** An ordered byte stream to one device. Chunk boundaries carry no meaning. */
export interface ByteTransport {
  /** Completes when the link drops or is closed. */
  received$: Observable<Uint8Array>;
  /** Splits `bytes` to fit the MTU. Concurrent calls are sent in call order. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface BluetoothConnection {
  /** The element of `profiles` that the device implements. */
  profile: GattProfile;
  transport: ByteTransport;
}

export interface BluetoothPort {
  /** Prompts for permission when the user has not decided yet. */
  requestAccess(): Promise<BluetoothAccess>;
  /**
   * Emits nearby devices until unsubscribed. A browser shows its own chooser, emits the chosen
   * device and completes; it grants access only to the services in `profiles`.
   */
  discoverDevices(profiles: GattProfile[]): Observable<BluetoothDevice>;
  /** Connects through the first of `profiles` that the device implements, and rejects if none. */
  connect(deviceId: string, profiles: GattProfile[]): Promise<BluetoothConnection>;
}
