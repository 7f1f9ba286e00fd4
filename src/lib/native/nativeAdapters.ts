import ImageResizer from '@bam.tech/react-native-image-resizer';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { generatePDF } from 'react-native-html-to-pdf';
import * as ImagePicker from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import * as Localize from 'react-native-localize';
import * as Nfc from 'react-native-nfc-manager';
import { Images } from 'react-native-nitro-image';
import Share from 'react-native-share';
import Sound from 'react-native-sound';

import type { Adapters } from '../ports/adapters';
import type { BluetoothPort } from '../ports/bluetooth.port';
import { createBluetoothPrinter } from '../printing/bluetoothPrinter';
import { createBluetoothReader } from '../rfid/bluetoothReader';
import { createNativeBluetooth } from './bluetooth.adapter';
import { nativeCamera } from './camera.adapter';
import { createNativeConnectivity } from './connectivity.adapter';
import { nativeDatePicker } from './datePicker.adapter';
import { createNativeDevice } from './device.adapter';
import { createNativeDocuments } from './document.adapter';
import { createNativeFeedback } from './feedback.adapter';
import { nativeKeyboard } from './keyboard.adapter';
import { createNativeKeystore } from './keystore.adapter';
import { createNativeNfc } from './nfc.adapter';
import { createNativePhotos } from './photo.adapter';
import { createNativeRasterizer } from './rasterizer.adapter';

/** The transport of the reader and printer drivers. */
const nativeBluetooth: BluetoothPort = createNativeBluetooth({
  // The constructor returns a shared instance. Its first call raises the iOS permission prompt.
  getManager: () => new BleManager(),
  requestPermissions: permissions => PermissionsAndroid.requestMultiple(permissions),
  androidApiLevel: Platform.OS === 'android' ? Platform.Version : null,
});

/** Adapters receive their libraries as arguments, so that their logic runs without a device. */
export function createNativeAdapters(serverUrl: string | null): Adapters {
  return {
    serverUrl,
    storage: createAsyncStorage('gearcall'),
    keystore: createNativeKeystore(Keychain),
    connectivity: createNativeConnectivity(NetInfo),
    openSocket: url => new WebSocket(url),
    device: createNativeDevice({
      deviceInfo: DeviceInfo,
      localize: Localize,
      keepAwake: KeepAwake,
    }),
    feedback: createNativeFeedback(Sound, HapticFeedback),
    camera: nativeCamera,
    nfc: createNativeNfc(Nfc, Platform.OS),
    reader: createBluetoothReader(nativeBluetooth),
    keyboard: nativeKeyboard,
    printer: createBluetoothPrinter(nativeBluetooth),
    rasterizer: createNativeRasterizer(Images),
    photos: createNativePhotos({
      picker: ImagePicker,
      resizer: ImageResizer,
      requestCameraAccess: nativeCamera.requestAccess,
    }),
    documents: createNativeDocuments({ generatePDF, share: Share, picker: DocumentPicker }),
    datePicker: nativeDatePicker,
  };
}
