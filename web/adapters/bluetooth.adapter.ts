import { defer, filter, fromEvent, map, type Observable, Subject, takeUntil } from 'rxjs';

import { createChunkWriter, MIN_CHUNK_SIZE } from '@/lib/bluetooth/createChunkWriter';
import type {
  BluetoothAccess,
  BluetoothDevice as DiscoveredDevice,
  BluetoothPort,
  ByteTransport,
  GattProfile,
} from '@/lib/ports/bluetooth.port';

async function requestAccess(): Promise<BluetoothAccess> {
  const isSupported = 'bluetooth' in navigator && (await navigator.bluetooth.getAvailability());
  return isSupported ? 'granted' : 'unsupported';
}

async function chooseDevice(profiles: GattProfile[]): Promise<BluetoothDevice | null> {
  try {
    // Many printers and readers do not advertise their service, so a filter would hide them.
    return await navigator.bluetooth.requestDevice({
      acceptAllDevices: true,
      optionalServices: profiles.map(({ serviceUuid }) => serviceUuid),
    });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}

async function startNotifications(
  service: BluetoothRemoteGATTService,
  characteristicUuid: string
): Promise<Observable<Uint8Array>> {
  const characteristic = await service.getCharacteristic(characteristicUuid);
  await characteristic.startNotifications();
  return fromEvent(characteristic, 'characteristicvaluechanged').pipe(
    map(() => characteristic.value),
    filter(value => value !== undefined),
    map(value => new Uint8Array(value.buffer, value.byteOffset, value.byteLength))
  );
}

async function openTransport(
  service: BluetoothRemoteGATTService,
  { writeCharacteristicUuid, notifyCharacteristicUuid }: GattProfile
): Promise<ByteTransport> {
  const characteristic = await service.getCharacteristic(writeCharacteristicUuid);
  const notifications$ = await startNotifications(service, notifyCharacteristicUuid);
  const received$ = new Subject<Uint8Array>();
  notifications$
    .pipe(takeUntil(fromEvent(service.device, 'gattserverdisconnected')))
    .subscribe(received$);
  return {
    received$,
    // Web Bluetooth does not report the MTU.
    write: createChunkWriter(MIN_CHUNK_SIZE, chunk =>
      characteristic.properties.write
        ? characteristic.writeValueWithResponse(chunk)
        : characteristic.writeValueWithoutResponse(chunk)
    ),
    close: async () => service.device.gatt?.disconnect(),
  };
}

export function createBrowserBluetooth(): BluetoothPort {
  // A page reaches only the devices that the user has chosen since it loaded.
  const chosenDevices = new Map<string, BluetoothDevice>();
  return {
    requestAccess,
    discoverDevices: profiles =>
      defer(() => chooseDevice(profiles)).pipe(
        filter(device => device !== null),
        map((device): DiscoveredDevice => {
          chosenDevices.set(device.id, device);
          return { id: device.id, name: device.name ?? null, serviceUuids: [] };
        })
      ),
    async connect(deviceId, profiles) {
      const server = await chosenDevices.get(deviceId)?.gatt?.connect();
      if (server === undefined) {
        throw new Error(`Bluetooth device ${deviceId} was not chosen since the page loaded`);
      }
      try {
        const services = await server.getPrimaryServices();
        for (const profile of profiles) {
          const service = services.find(({ uuid }) => uuid === profile.serviceUuid.toLowerCase());
          if (service !== undefined) {
            return { profile, transport: await openTransport(service, profile) };
          }
        }
        throw new Error(`Bluetooth device ${deviceId} implements none of the GATT profiles`);
      } catch (error) {
        server.disconnect();
        throw error;
      }
    },
  };
}
