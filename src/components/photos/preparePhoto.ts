import { UserFacingError } from '@/i18n/getErrorMessage';
import { i18n } from '@/i18n/i18n';
import type { LocalPhoto, PhotoPort } from '@/lib/ports/photo.port';

const MAX_UPLOAD_MEGABYTES = 5;
const MAX_DIMENSION = 1600;

/** Compresses `photo` for upload, and rejects one that cannot be read or stays too large. */
export async function preparePhoto(photos: PhotoPort, photo: LocalPhoto): Promise<LocalPhoto> {
  const compressed = await photos.compressPhoto(photo, MAX_DIMENSION).catch(() => {
    throw new UserFacingError(i18n.t('photo.unreadable'));
  });
  if (compressed.byteCount > MAX_UPLOAD_MEGABYTES * 1024 * 1024) {
    throw new UserFacingError(i18n.t('photo.tooLarge', { limit: MAX_UPLOAD_MEGABYTES }));
  }
  return compressed;
}
