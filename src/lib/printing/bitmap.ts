import { createView } from '@/lib/bytes';
import type { Bitmap } from '@/lib/ports/rasterizer.port';

const BLACK_THRESHOLD = 128;

export interface GrayscalePixels {
  bytes: Uint8Array;
  width: number;
  height: number;
  /** The channels of a pixel in memory order, such as `RGBA`. */
  pixelFormat: string;
}

/** Consecutive rows of a bitmap. */
export interface Band {
  y: number;
  bytesPerRow: number;
  rows: Uint8Array[];
}

/** Thresholds `pixels` to `width` by `height` dots. `pixels` may be larger and have padded rows. */
export function createBitmap(pixels: GrayscalePixels, width: number, height: number): Bitmap {
  const greenOffset = pixels.pixelFormat.indexOf('G');
  if (greenOffset < 0) {
    throw new Error(`Pixel format "${pixels.pixelFormat}" has no green channel`);
  }
  const sourceBytesPerRow = pixels.bytes.length / pixels.height;
  const source = createView(pixels.bytes);
  const bytesPerRow = Math.ceil(width / 8);
  const bytes = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(((y + 0.5) * pixels.height) / height) * sourceBytesPerRow;
    for (let x = 0; x < width; x++) {
      const pixelOffset =
        Math.floor(((x + 0.5) * pixels.width) / width) * pixels.pixelFormat.length;
      if (source.getUint8(rowOffset + pixelOffset + greenOffset) < BLACK_THRESHOLD) {
        const index = y * bytesPerRow + (x >> 3);
        bytes[index] = (bytes[index] ?? 0) | (0x80 >> (x & 7));
      }
    }
  }
  return { width, height, bytesPerRow, bytes };
}

export function isDotBlack({ bytes, bytesPerRow }: Bitmap, x: number, y: number): boolean {
  return ((bytes[y * bytesPerRow + (x >> 3)] ?? 0) & (0x80 >> (x & 7))) !== 0;
}

/** Omits blank rows, since Bluetooth LE is slower than the print head. */
export function splitIntoBands(bitmap: Bitmap, maxRowCount = Infinity): Band[] {
  const bands: Band[] = [];
  let band: Band | null = null;
  for (let y = 0; y < bitmap.height; y++) {
    const row = bitmap.bytes.subarray(y * bitmap.bytesPerRow, (y + 1) * bitmap.bytesPerRow);
    if (row.every(byte => byte === 0)) {
      band = null;
    } else if (band === null || band.rows.length === maxRowCount) {
      band = { y, bytesPerRow: bitmap.bytesPerRow, rows: [row] };
      bands.push(band);
    } else {
      band.rows.push(row);
    }
  }
  return bands;
}
