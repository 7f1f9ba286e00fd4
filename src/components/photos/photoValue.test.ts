import { resolvePhotoUrl } from './photoValue';

const createPhoto = uri => ({ uri, formDataPart: uri });

test('a retried save reuses the upload of its photo', async () => {
  const api = { upload: jest.fn().mockResolvedValue({ url: '/media/1' }) };
  await resolvePhotoUrl(api, createPhoto('front.jpg'));

  await expect(resolvePhotoUrl(api, createPhoto('front.jpg'))).resolves.toBe('/media/1');
  expect(api.upload).toHaveBeenCalledTimes(1);
});

test('a failed upload is sent again on the next save', async () => {
  const api = { upload: jest.fn().mockResolvedValue({ url: '/media/2' }) };
  api.upload.mockRejectedValueOnce(new Error('No response'));
  await resolvePhotoUrl(api, createPhoto('back.jpg')).catch(() => undefined);

  await expect(resolvePhotoUrl(api, createPhoto('back.jpg'))).resolves.toBe('/media/2');
});
