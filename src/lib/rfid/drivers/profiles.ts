import { MIN_CHUNK_SIZE } from '@/lib/bluetooth/createChunkWriter';
import type { GattProfile } from '@/lib/ports/bluetooth.port';

export const CSL_PROFILE: GattProfile = {
  serviceUuid: '00009800-0000-1000-8000-00805f9b34fb',
  writeCharacteristicUuid: '00009900-0000-1000-8000-00805f9b34fb',
  notifyCharacteristicUuid: '00009901-0000-1000-8000-00805f9b34fb',
};

// Nordic ID's libraries write 20 bytes at a time, and a UART bridge may buffer no more.
export const NORDIC_UART_PROFILE: GattProfile = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  writeCharacteristicUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notifyCharacteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  maxChunkSize: MIN_CHUNK_SIZE,
};

export const HM10_PROFILE: GattProfile = {
  serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
  writeCharacteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  notifyCharacteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  maxChunkSize: MIN_CHUNK_SIZE,
};
