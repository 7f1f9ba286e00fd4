export function encodeHex(bytes: ArrayLike<number>): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase();
}

/** Ignores white space in `hex`. */
export function decodeHex(hex: string): Uint8Array {
  const digits = hex.replace(/\s/g, '');
  if (!/^([0-9a-f]{2})*$/i.test(digits)) {
    throw new Error(`Expected pairs of hexadecimal digits, received "${hex}"`);
  }
  return Uint8Array.from(digits.match(/../g) ?? [], pair => parseInt(pair, 16));
}

export function encodeLittleEndian(value: number, byteCount: 2 | 4): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
}

export function encodeBigEndian(value: number, byteCount: 2 | 4): number[] {
  return encodeLittleEndian(value, byteCount).reverse();
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}
