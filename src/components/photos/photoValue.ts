import { z } from 'zod';

import type { ApiClient } from '@/lib/api/ApiClient';
import { uploadPhoto } from '@/lib/api/media.api';
import type { LocalPhoto } from '@/lib/ports/photo.port';

/** What a `PhotoField` holds: a stored `photo_url`, a photo that is only on the device, or none. */
export type PhotoValue = string | LocalPhoto | null;

export const photoSchema = z.custom<PhotoValue>();

/** A retried save reuses the upload, so that its request stays identical and idempotent. */
let lastUpload: { localUri: string; url: string } | undefined;

/** Uploads `photo` if it is local, and resolves to the `photo_url` to save. */
export async function resolvePhotoUrl(api: ApiClient, photo: PhotoValue): Promise<string | null> {
  if (photo === null || typeof photo === 'string') {
    return photo;
  }
  if (lastUpload?.localUri !== photo.uri) {
    lastUpload = { localUri: photo.uri, url: await uploadPhoto(api, photo) };
  }
  return lastUpload.url;
}
