import type { LocalPhoto, PhotoPickResult, PhotoPort } from '@/lib/ports/photo.port';

import type { Fake } from './fake';

const DEFAULT_BYTE_COUNT = 200_000;

export interface FakePhotoControls {
  setPickResult(result: PhotoPickResult): void;
  setCompressedByteCount(byteCount: number): void;
}

export function createFakePhoto(byteCount: number = DEFAULT_BYTE_COUNT): LocalPhoto {
  const uri = `file:///photos/${byteCount}.jpg`;
  return { uri, byteCount, formDataPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
}

export function createFakePhotos(): Fake<PhotoPort, FakePhotoControls> {
  let pickResult: PhotoPickResult = { status: 'picked', photo: createFakePhoto() };
  let compressedByteCount = DEFAULT_BYTE_COUNT;
  return {
    port: {
      sources: ['camera', 'library'],
      pickPhoto: async () => pickResult,
      compressPhoto: async () => createFakePhoto(compressedByteCount),
    },
    controls: {
      setPickResult(result) {
        pickResult = result;
      },
      setCompressedByteCount(byteCount) {
        compressedByteCount = byteCount;
      },
    },
  };
}
