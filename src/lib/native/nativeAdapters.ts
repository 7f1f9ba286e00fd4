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
import * as VisionCamera from 'react-native-vision-camera';
import * as BarcodeScanner from 'react-native-vision-camera-barcode-scanner';

import type { Adapters } from '../ports/adapters';
import { createBluetoothPrinter } from '../printing/bluetoothPrinter';
import { createBluetoothReader } from '../rfid/bluetoothReader';
import { createNativeBluetooth } from './bluetooth.adapter';
import { createNativeCamera } from './camera.adapter';
import { createNativeConnectivity } from './connectivity.adapter';
import { createNativeDatePicker } from './datePicker.adapter';
import { createNativeDevice } from './device.adapter';
import { createNativeDocuments } from './document.adapter';
import { createNativeFeedback } from './feedback.adapter';
import { nativeKeyboard } from './keyboard.adapter';
import { createNativeKeystore } from './keystore.adapter';
import { createNativeNfc } from './nfc.adapter';
import { createNativePhotos } from './photo.adapter';
import { createNativeRasterizer } from './rasterizer.adapter';
import { createNativeStorage } from './storage.adapter';

/** Adapters receive their libraries as arguments, so that their logic runs without a device. */
export function createNativeAdapters(serverUrl: string | null): Adapters {
  const bluetooth = createNativeBluetooth({
    // The constructor returns a shared instance. Its first call raises the iOS permission prompt.
    getManager: () => new BleManager(),
    requestPermissions: permissions => PermissionsAndroid.requestMultiple(permissions),
    androidApiLevel: Platform.OS === 'android' ? Platform.Version : null,
  });
  const camera = createNativeCamera(VisionCamera, BarcodeScanner);
  return {
    serverUrl,
    storage: createNativeStorage(createAsyncStorage('gearcall')),
    keystore: createNativeKeystore(Keychain),
    connectivity: createNativeConnectivity(NetInfo),
    openSocket: url => new WebSocket(url),
    device: createNativeDevice({
      deviceInfo: DeviceInfo,
      localize: Localize,
      keepAwake: KeepAwake,
    }),
    feedback: createNativeFeedback(Sound, HapticFeedback),
    camera,
    nfc: createNativeNfc(Nfc, Platform.OS),
    reader: createBluetoothReader(bluetooth),
    keyboard: nativeKeyboard,
    printer: createBluetoothPrinter(bluetooth),
    rasterizer: createNativeRasterizer(Images),
    photos: createNativePhotos({
      picker: ImagePicker,
      resizer: ImageResizer,
      requestCameraAccess: camera.requestAccess,
    }),
    documents: createNativeDocuments({ generatePDF, share: Share, picker: DocumentPicker }),
    datePicker: createNativeDatePicker(Platform.OS),
  };
}
