import type { ByteTransport } from '@/lib/ports/bluetooth.port';
import { createTaskQueue } from '@/lib/taskQueue';

/** The payload of the default 23-byte MTU, which every device accepts. */
export const MIN_CHUNK_SIZE = 20;

/** Creates a `write` that sends one chunk at a time, in call order. */
export function createChunkWriter(
  chunkSize: number,
  writeChunk: (chunk: Uint8Array<ArrayBuffer>) => Promise<unknown>
): ByteTransport['write'] {
  const enqueue = createTaskQueue();
  return bytes =>
    enqueue(async () => {
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        await writeChunk(bytes.slice(offset, offset + chunkSize));
      }
    });
}
