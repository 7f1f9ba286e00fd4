import type ImageResizer from '@bam.tech/react-native-image-resizer';
import type * as ImagePicker from 'react-native-image-picker';

import type { CameraPort } from '../ports/camera.port';
import type { LocalPhoto, PhotoPickResult, PhotoPort } from '../ports/photo.port';

const JPEG_QUALITY = 80;
const JPEG_FILE = { name: 'photo.jpg', type: 'image/jpeg' };
// `compatible` makes iOS convert HEIC to JPEG.
const PICKER_OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;

interface PhotoLibraries {
  picker: typeof ImagePicker;
  resizer: typeof ImageResizer;
  requestCameraAccess: CameraPort['requestAccess'];
}

function parsePickerResponse(response: ImagePicker.ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  const asset = response.assets?.[0];
  if (asset?.uri === undefined || asset.fileSize === undefined) {
    throw new Error(`The image picker failed: ${response.errorMessage ?? response.errorCode}`);
  }
  const { uri, fileSize, fileName = JPEG_FILE.name, type = JPEG_FILE.type } = asset;
  return {
    status: 'picked',
    photo: { uri, byteCount: fileSize, formDataPart: { uri, name: fileName, type } },
  };
}

export function createNativePhotos({
  picker,
  resizer,
  requestCameraAccess,
}: PhotoLibraries): PhotoPort {
  return {
    sources: ['camera', 'library'],
    async pickPhoto(source) {
      if (source === 'library') {
        return parsePickerResponse(await picker.launchImageLibrary(PICKER_OPTIONS));
      }
      // The picker neither requests the camera permission on Android nor reports a denial on iOS.
      if ((await requestCameraAccess()) === 'denied') {
        return { status: 'denied' };
      }
      return parsePickerResponse(await picker.launchCamera(PICKER_OPTIONS));
    },
    async compressPhoto(photo, maxDimension): Promise<LocalPhoto> {
      const rotation = 0;
      const outputPath = null;
      // Dropping the metadata removes the GPS position and turns the pixels upright.
      const keepMetadata = false;
      const { uri, size } = await resizer.createResizedImage(
        photo.uri,
        maxDimension,
        maxDimension,
        'JPEG',
        JPEG_QUALITY,
        rotation,
        outputPath,
        keepMetadata,
        { mode: 'contain', onlyScaleDown: true }
      );
      return { uri, byteCount: size, formDataPart: { uri, ...JPEG_FILE } };
    },
  };
}
