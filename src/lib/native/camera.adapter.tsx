import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { CameraAccess, CameraPort, CameraViewProps } from '../ports/camera.port';

// A new array on each render would rebuild the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/**
 * The app prompts once per launch. On Android each request, even a refused one, returns the app to
 * the foreground, where a scanning screen checks its access again.
 */
let permissionRequest: Promise<boolean> | null = null;

async function requestAccess(): Promise<CameraAccess> {
  if ((await getDefaultCameraDevice('back')) === undefined) {
    return 'unavailable';
  }
  const isGranted =
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    (await (permissionRequest ??= VisionCamera.requestCameraPermission()));
  return isGranted ? 'granted' : 'denied';
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Composes `Camera` itself, because the library's `CodeScanner` has no torch. */
function NativeCameraView({
  isActive,
  isTorchOn,
  onCodeRead,
  onError,
}: CameraViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes.forEach(({ rawValue }) => {
        if (rawValue) {
          onCodeRead(rawValue);
        }
      }),
    onError,
  });

  if (device === undefined) {
    return null;
  }
  const shouldRun = isActive && appState !== 'background';
  // Setting any torch mode fails on a stopped session and on a camera that has no torch.
  const canSetTorch = shouldRun && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={shouldRun}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

export const nativeCamera: CameraPort = {
  requestAccess,
  hasTorch: async () => (await getDefaultCameraDevice('back'))?.hasTorch ?? false,
  View: NativeCameraView,
};
