import { createChunkWriter } from './createChunkWriter';

test('concurrent writes send their chunks in call order', async () => {
  const chunks = [];
  const write = createChunkWriter(2, async chunk => chunks.push([...chunk]));

  await Promise.all([write(Uint8Array.of(1, 2, 3)), write(Uint8Array.of(4, 5, 6))]);

  expect(chunks).toEqual([[1, 2], [3], [4, 5], [6]]);
});

test('a failed write rejects only its own call', async () => {
  const write = createChunkWriter(2, jest.fn().mockRejectedValueOnce(new Error('GATT error')));

  const results = await Promise.allSettled([write(Uint8Array.of(1)), write(Uint8Array.of(2))]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
