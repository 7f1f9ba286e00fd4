import type { ComponentType } from 'react';

/** One bit a dot, where 1 is black and the high bit is leftmost. Rows are padded with 0 bits. */
export interface Bitmap {
  width: number;
  height: number;
  bytesPerRow: number;
  bytes: Uint8Array;
}

/** An opaque SVG document whose view box is `width` by `height` dots. */
export interface SvgImage {
  markup: string;
  width: number;
  height: number;
}

export interface RasterizerPort {
  /** Call it for one image at a time, while `Surface` is mounted. */
  rasterize(image: SvgImage): Promise<Bitmap>;
  /** Invisible. A phone can only rasterise an SVG that is in the view tree. */
  Surface: ComponentType;
}
