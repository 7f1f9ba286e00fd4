import { preparePhoto } from './preparePhoto';

const MEGABYTE = 1024 * 1024;

function prepareWithCompressedSize(byteCount) {
  const photos = { compressPhoto: async () => ({ uri: 'compressed.jpg', byteCount }) };
  return preparePhoto(photos, { uri: 'original.jpg', byteCount: 12 * MEGABYTE });
}

test('a photo over 5 MB is replaced by its compressed copy', async () => {
  await expect(prepareWithCompressedSize(MEGABYTE)).resolves.toMatchObject({
    uri: 'compressed.jpg',
  });
});

test('a photo that stays over 5 MB is rejected with the limit', async () => {
  await expect(prepareWithCompressedSize(6 * MEGABYTE)).rejects.toThrow('over 5 MB');
});
