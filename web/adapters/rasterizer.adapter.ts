import type { RasterizerPort } from '@/lib/ports/rasterizer.port';
import { createBitmap } from '@/lib/printing/bitmap';

export const browserRasterizer: RasterizerPort = {
  async rasterize({ markup, width, height }) {
    const image = new Image(width, height);
    image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
    await image.decode();
    const context = new OffscreenCanvas(width, height).getContext('2d');
    if (context === null) {
      throw new Error(`No 2D context for a canvas of ${width} by ${height} pixels`);
    }
    context.drawImage(image, 0, 0, width, height);
    const bytes = new Uint8Array(context.getImageData(0, 0, width, height).data);
    return createBitmap({ bytes, width, height, pixelFormat: 'RGBA' }, width, height);
  },
  Surface: () => null,
};
