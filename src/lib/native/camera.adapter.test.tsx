import { act, render } from '@testing-library/react-native';

import { setAppState } from '../../../dev/testing/setAppState';
import { createNativeCamera } from './camera.adapter';

function createFixture({ devices = [{ hasTorch: true }], isPromptAccepted = true } = {}) {
  const Camera = jest.fn(() => null);
  const VisionCamera = {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(async () => isPromptAccepted),
  };
  const camera = createNativeCamera(
    {
      Camera,
      VisionCamera,
      getDefaultCameraDevice: async () => devices[0],
      useCameraDevice: () => devices[0],
    },
    { useBarcodeScannerOutput: options => options }
  );
  return { camera, VisionCamera, getCameraProps: () => Camera.mock.lastCall[0] };
}

beforeEach(() => setAppState('active'));

describe('requestAccess', () => {
  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('with the prompt accepted=%s returns %s', async (isPromptAccepted, expected) => {
    const { camera } = createFixture({ isPromptAccepted });

    expect(await camera.requestAccess()).toBe(expected);
  });

  test('without a back camera returns unavailable', async () => {
    const { camera } = createFixture({ devices: [] });

    expect(await camera.requestAccess()).toBe('unavailable');
  });

  test('after a refusal does not prompt again', async () => {
    const { camera, VisionCamera } = createFixture({ isPromptAccepted: false });

    await camera.requestAccess();
    await camera.requestAccess();

    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
  });

  test('after a refusal returns granted once the settings allow the camera', async () => {
    const { camera, VisionCamera } = createFixture({ isPromptAccepted: false });
    await camera.requestAccess();

    VisionCamera.cameraPermissionStatus = 'authorized';

    expect(await camera.requestAccess()).toBe('granted');
  });

  test('after a request that failed prompts again', async () => {
    const { camera, VisionCamera } = createFixture();
    VisionCamera.requestCameraPermission.mockRejectedValueOnce(new Error('No Activity!'));
    await camera.requestAccess();

    expect(await camera.requestAccess()).toBe('granted');
  });
});

describe('View', () => {
  test('reports each barcode that has a value', () => {
    const { camera, getCameraProps } = createFixture();
    const onCodeRead = jest.fn();
    render(<camera.View isActive onCodeRead={onCodeRead} />);

    getCameraProps().outputs[0].onBarcodeScanned([{ rawValue: 'MH-0001' }, {}]);

    expect(onCodeRead.mock.calls).toEqual([['MH-0001']]);
  });

  test('releases the camera in the background', () => {
    const { camera, getCameraProps } = createFixture();
    render(<camera.View isActive />);

    act(() => setAppState('background'));

    expect(getCameraProps().isActive).toBe(false);
  });

  test('sets no torch mode before the session has started', () => {
    const { camera, getCameraProps } = createFixture();

    render(<camera.View isActive isTorchOn />);

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  test.each([
    [true, 'on'],
    [false, undefined],
  ])('on a started camera with hasTorch=%s sets the torch mode %s', (hasTorch, expected) => {
    const { camera, getCameraProps } = createFixture({ devices: [{ hasTorch }] });
    render(<camera.View isActive isTorchOn />);

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe(expected);
  });
});
