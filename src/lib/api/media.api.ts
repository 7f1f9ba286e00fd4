import { fromByteArray } from 'base64-js';

import type { LocalPhoto } from '@/lib/ports/photo.port';

import type { ApiClient } from './ApiClient';

export type PhotoSize = 'thumbnail' | 'full';

/** Resolves to the `photo_url` to save on a record. */
export async function uploadPhoto(api: ApiClient, photo: LocalPhoto): Promise<string> {
  const body = new FormData();
  body.append('file', photo.formDataPart as Blob);
  return (await api.upload('/media', { body })).url;
}

/** Resolves to a data URI, because a browser cannot send the access token with an image request. */
export async function downloadPhoto(
  api: ApiClient,
  photoUrl: string,
  size: PhotoSize
): Promise<string> {
  const id = photoUrl.replace('/media/', '');
  const { bytes, mimeType } = await api.download('/media/{id}', { path: { id }, query: { size } });
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}
