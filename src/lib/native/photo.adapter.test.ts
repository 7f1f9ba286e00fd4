import { createNativePhotos } from './photo.adapter';

const ASSET = { uri: 'file:///a.png', fileSize: 900, fileName: 'a.png', type: 'image/png' };

function createPhotos(response, cameraAccess = 'granted') {
  return createNativePhotos({
    picker: { launchCamera: async () => response, launchImageLibrary: async () => response },
    resizer: { createResizedImage: async () => ({ uri: 'file:///b.jpg', size: 300 }) },
    requestCameraAccess: async () => cameraAccess,
  });
}

test('pickPhoto from the library needs no camera permission', async () => {
  const result = await createPhotos({ assets: [ASSET] }, 'denied').pickPhoto('library');

  expect(result.photo).toEqual({
    uri: ASSET.uri,
    byteCount: 900,
    formDataPart: { uri: ASSET.uri, name: 'a.png', type: 'image/png' },
  });
});

test('pickPhoto from the camera returns denied without the camera permission', async () => {
  const result = await createPhotos({ assets: [ASSET] }, 'denied').pickPhoto('camera');

  expect(result).toEqual({ status: 'denied' });
});

test('pickPhoto returns cancelled when the user closes the picker', async () => {
  expect(await createPhotos({ didCancel: true }).pickPhoto('camera')).toEqual({
    status: 'cancelled',
  });
});

test('pickPhoto rejects with the error code of a failed picker', async () => {
  const photos = createPhotos({ errorCode: 'camera_unavailable' });

  await expect(photos.pickPhoto('camera')).rejects.toThrow('camera_unavailable');
});

test('compressPhoto describes the resized file as a JPEG', async () => {
  const photo = await createPhotos({}).compressPhoto({ uri: ASSET.uri }, 1600);

  expect(photo).toMatchObject({
    byteCount: 300,
    formDataPart: { uri: 'file:///b.jpg', type: 'image/jpeg' },
  });
});
