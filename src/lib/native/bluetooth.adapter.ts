import { fromByteArray, toByteArray } from 'base64-js';
import type { Permission, PermissionStatus } from 'react-native';
import type { BleManager, Device, State } from 'react-native-ble-plx';
import { defer, filter, firstValueFrom, map, Observable, retry, share, Subject } from 'rxjs';

import { createChunkWriter, MIN_CHUNK_SIZE } from '../bluetooth/createChunkWriter';
import type {
  BluetoothAccess,
  BluetoothDevice,
  BluetoothPort,
  ByteTransport,
  GattProfile,
} from '../ports/bluetooth.port';

const ANDROID_12_API_LEVEL = 31;
const CONNECT_TIMEOUT_MS = 10_000;
/** Service discovery can fail directly after connecting, and Nordic ID's own code retries it so. */
const DISCOVERY_RETRY = { count: 2, delay: 500 };
/** The largest MTU that fits one link-layer packet. */
const MAX_MTU = 247;
const ATT_HEADER_SIZE = 3;

/** `null` marks a transient state. */
const ACCESS_BY_STATE: Record<`${State}`, BluetoothAccess | null> = {
  Unknown: null,
  Resetting: null,
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'powered_off',
  PoweredOn: 'granted',
};

interface BluetoothLibraries {
  getManager(): BleManager;
  requestPermissions(permissions: Permission[]): Promise<Record<string, PermissionStatus>>;
  /** `null` on iOS. */
  androidApiLevel: number | null;
}

function getAndroidPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function findProfile(device: Device, profiles: GattProfile[]): Promise<GattProfile> {
  const serviceUuids = (await device.services()).map(({ uuid }) => uuid);
  const profile = profiles.find(({ serviceUuid }) =>
    serviceUuids.includes(serviceUuid.toLowerCase())
  );
  if (profile === undefined) {
    throw new Error(`Bluetooth device ${device.id} implements none of the GATT profiles`);
  }
  return profile;
}

async function disconnectDevice(device: Device): Promise<void> {
  // The call rejects when the link has already dropped.
  await device.cancelConnection().catch(() => undefined);
}

function getChunkSize({ mtu }: Device, { maxChunkSize = Infinity }: GattProfile): number {
  const payloadSize = Math.max(MIN_CHUNK_SIZE, Math.min(mtu, MAX_MTU) - ATT_HEADER_SIZE);
  return Math.min(payloadSize, maxChunkSize);
}

async function openTransport(device: Device, profile: GattProfile): Promise<ByteTransport> {
  const { serviceUuid, writeCharacteristicUuid, notifyCharacteristicUuid } = profile;
  const characteristics = await device.characteristicsForService(serviceUuid);
  const target = characteristics.find(({ uuid }) => uuid === writeCharacteristicUuid.toLowerCase());
  if (target === undefined) {
    throw new Error(`Service ${serviceUuid} has no characteristic ${writeCharacteristicUuid}`);
  }

  const received$ = new Subject<Uint8Array>();
  const listeners = [
    device.onDisconnected(endStream),
    device.monitorCharacteristicForService(
      serviceUuid,
      notifyCharacteristicUuid,
      (error, update) => {
        if (error !== null) {
          void close();
        } else if (update?.value) {
          received$.next(toByteArray(update.value));
        }
      }
    ),
  ];

  function endStream(): void {
    listeners.splice(0).forEach(listener => listener.remove());
    received$.complete();
  }

  async function close(): Promise<void> {
    if (listeners.length > 0) {
      endStream();
      await disconnectDevice(device);
    }
  }

  return {
    received$,
    // An acknowledged write gives flow control, which a printer's small buffer needs.
    write: createChunkWriter(getChunkSize(device, profile), chunk =>
      target.isWritableWithResponse
        ? target.writeWithResponse(fromByteArray(chunk))
        : target.writeWithoutResponse(fromByteArray(chunk))
    ),
    close,
  };
}

export function createNativeBluetooth({
  getManager,
  requestPermissions,
  androidApiLevel,
}: BluetoothLibraries): BluetoothPort {
  const access$ = new Observable<State>(subscriber => {
    const listener = getManager().onStateChange(state => subscriber.next(state), true);
    return () => listener.remove();
  }).pipe(
    map(state => ACCESS_BY_STATE[state]),
    filter(access => access !== null)
  );

  // The manager runs one scan at a time. It is unfiltered, as many devices advertise no service.
  const devices$ = new Observable<BluetoothDevice>(subscriber => {
    const manager = getManager();
    manager
      .startDeviceScan(null, null, (error, device) => {
        if (device === null) {
          subscriber.error(error);
          return;
        }
        subscriber.next({
          id: device.id,
          name: device.localName ?? device.name,
          serviceUuids: (device.serviceUUIDs ?? []).map(uuid => uuid.toLowerCase()),
        });
      })
      .catch(error => subscriber.error(error));
    // Stopping rejects when the radio was turned off, which has already ended the scan.
    return () => manager.stopDeviceScan().catch(() => undefined);
  }).pipe(share());

  return {
    async requestAccess() {
      if (androidApiLevel !== null) {
        const statuses = await requestPermissions(getAndroidPermissions(androidApiLevel));
        if (Object.values(statuses).some(status => status !== 'granted')) {
          return 'denied';
        }
      }
      return firstValueFrom(access$);
    },
    discoverDevices: () => devices$,
    async connect(deviceId, profiles) {
      // iOS rejects a connection while a new manager is still in the Unknown state.
      await firstValueFrom(access$);
      const device = await getManager().connectToDevice(deviceId, {
        requestMTU: MAX_MTU,
        timeout: CONNECT_TIMEOUT_MS,
      });
      try {
        // This copy of the device has the negotiated MTU.
        const discoveredDevice = await firstValueFrom(
          defer(() => device.discoverAllServicesAndCharacteristics()).pipe(retry(DISCOVERY_RETRY))
        );
        const profile = await findProfile(discoveredDevice, profiles);
        return { profile, transport: await openTransport(discoveredDevice, profile) };
      } catch (error) {
        await disconnectDevice(device);
        throw error;
      }
    },
  };
}
