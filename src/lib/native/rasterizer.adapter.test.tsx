import { act, render, screen } from '@testing-library/react-native';
import { Svg } from 'react-native-svg';

import { createNativeRasterizer } from './rasterizer.adapter';

const IMAGE = {
  markup: '<svg viewBox="0 0 2 1"><text>&#60;b&#62;</text></svg>',
  width: 2,
  height: 1,
};
const BLACK = [255, 0, 0, 0];
const WHITE = [255, 255, 255, 255];

/** The decoded capture has twice the requested size, as on an iPhone. */
function startCapture() {
  const row = [BLACK, BLACK, WHITE, WHITE].flat();
  const pixels = {
    buffer: Uint8Array.from([...row, ...row]).buffer,
    width: 4,
    height: 2,
    pixelFormat: 'ARGB',
  };
  const { rasterize, Surface } = createNativeRasterizer({
    loadFromEncodedImageDataAsync: async () => ({ toRawPixelDataAsync: async () => pixels }),
  });
  render(<Surface />);
  let bitmap;
  act(() => {
    bitmap = rasterize(IMAGE);
  });
  screen.UNSAFE_getByType(Svg).instance.toDataURL = callback => callback('AAAA');
  return { bitmap };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rasterize samples the capture down to one bit a dot', async () => {
  const { bitmap } = startCapture();

  await act(() => jest.advanceTimersByTimeAsync(20));

  expect(await bitmap).toEqual({ width: 2, height: 1, bytesPerRow: 1, bytes: Uint8Array.of(0x80) });
});

test('rasterize draws escaped characters as themselves', () => {
  startCapture();

  expect(JSON.stringify(screen.toJSON())).toContain('"<b>"');
});
