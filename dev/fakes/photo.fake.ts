import type { LocalPhoto, PhotoPort } from '@/lib/ports/photo.port';

const PHOTO_URI = 'file:///photos/photo.jpg';

const PHOTO: LocalPhoto = {
  uri: PHOTO_URI,
  byteCount: 200_000,
  formDataPart: { uri: PHOTO_URI, name: 'photo.jpg', type: 'image/jpeg' },
};

export const fakePhotos: PhotoPort = {
  sources: ['camera', 'library'],
  pickPhoto: async () => ({ status: 'picked', photo: PHOTO }),
  compressPhoto: async photo => photo,
};
