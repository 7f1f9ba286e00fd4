import type { RasterizerPort } from '@/lib/ports/rasterizer.port';

/** Returns a blank bitmap of the image's size. */
export const fakeRasterizer: RasterizerPort = {
  async rasterize({ width, height }) {
    const bytesPerRow = Math.ceil(width / 8);
    return { width, height, bytesPerRow, bytes: new Uint8Array(bytesPerRow * height) };
  },
  Surface: () => null,
};
