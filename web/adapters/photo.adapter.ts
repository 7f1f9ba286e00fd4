import type { LocalPhoto, PhotoPickResult, PhotoPort, PhotoSource } from '@/lib/ports/photo.port';

import { pickFile } from './pickFile';

const JPEG_QUALITY = 0.8;

function createLocalPhoto(file: File): LocalPhoto {
  return { uri: URL.createObjectURL(file), byteCount: file.size, formDataPart: file };
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  const file = await pickFile('image/*', source === 'camera' ? 'environment' : undefined);
  return file === null
    ? { status: 'cancelled' }
    : { status: 'picked', photo: createLocalPhoto(file) };
}

async function compressPhoto(photo: LocalPhoto, maxDimension: number): Promise<LocalPhoto> {
  // An image element applies the EXIF orientation.
  const image = new Image();
  image.src = photo.uri;
  await image.decode();

  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale))
  );
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return createLocalPhoto(new File([blob], 'photo.jpg', { type: blob.type }));
}

export const browserPhotos: PhotoPort = {
  // Only mobile browsers implement `capture`.
  sources: 'capture' in HTMLInputElement.prototype ? ['camera', 'library'] : ['library'],
  pickPhoto,
  compressPhoto,
};
