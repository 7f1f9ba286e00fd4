import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type * as CameraLibrary from 'react-native-vision-camera';
import type * as ScannerLibrary from 'react-native-vision-camera-barcode-scanner';

import type { CameraAccess, CameraPort, CameraViewProps } from '../ports/camera.port';

// A new array on each render would rebuild the camera session.
const BARCODE_FORMATS: ScannerLibrary.TargetBarcodeFormat[] = ['qr-code'];

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function createNativeCamera(
  { Camera, getDefaultCameraDevice, useCameraDevice, VisionCamera }: typeof CameraLibrary,
  { useBarcodeScannerOutput }: typeof ScannerLibrary
): CameraPort {
  // The app prompts once per launch. On Android each request, even a refused one, returns the app
  // to the foreground, where a scanning screen checks its access again.
  let permissionRequest: Promise<boolean> | null = null;

  function requestPermissionOnce(): Promise<boolean> {
    // Android rejects without a prompt while the app has no activity.
    permissionRequest ??= VisionCamera.requestCameraPermission().catch(() => {
      permissionRequest = null;
      return false;
    });
    return permissionRequest;
  }

  async function requestAccess(): Promise<CameraAccess> {
    if ((await getDefaultCameraDevice('back')) === undefined) {
      return 'unavailable';
    }
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' || (await requestPermissionOnce());
    return isGranted ? 'granted' : 'denied';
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
        // By default, iOS mutes the vibration of a scan while the camera runs.
        allowHapticsAndSystemSoundsPlayback
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onError={onError}
      />
    );
  }

  return {
    requestAccess,
    hasTorch: async () => (await getDefaultCameraDevice('back'))?.hasTorch ?? false,
    View: NativeCameraView,
  };
}
