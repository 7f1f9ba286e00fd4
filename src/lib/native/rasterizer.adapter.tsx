import { toByteArray } from 'base64-js';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Images } from 'react-native-nitro-image';
import { type Svg, SvgAst } from 'react-native-svg';
import { firstValueFrom, Subject, timeout } from 'rxjs';
import { createStore, useStore } from 'zustand';

import type { RasterizerPort, SvgImage } from '../ports/rasterizer.port';
import { createBitmap } from '../printing/bitmap';
import { parseSvg } from '../printing/parseSvg';

const CAPTURE_TIMEOUT_MS = 10_000;

interface Capture {
  id: number;
  image: SvgImage;
  /** Receives the image as a Base64 PNG. */
  png$: Subject<string>;
}

/** The view is one point large, because Android captures only a view that it has drawn. */
function CaptureView({ image: { markup, width, height }, png$ }: Capture): ReactElement {
  const svgRef = useRef<Svg>(null);
  useEffect(() => {
    // The native view exists from the frame after the commit.
    const frame = requestAnimationFrame(() =>
      svgRef.current?.toDataURL(base64 => png$.next(base64), { width, height })
    );
    return () => cancelAnimationFrame(frame);
  }, [png$, width, height]);
  return (
    <View aria-hidden style={styles.surface}>
      <SvgAst ast={parseSvg(markup)} override={{ ref: svgRef, width: 1, height: 1 }} />
    </View>
  );
}

export function createNativeRasterizer(images: typeof Images): RasterizerPort {
  const store = createStore<{ capture: Capture | null }>(() => ({ capture: null }));
  let captureCount = 0;

  function capturePng(image: SvgImage): Promise<string> {
    const png$ = new Subject<string>();
    store.setState({ capture: { id: captureCount++, image, png$ } });
    return firstValueFrom(png$.pipe(timeout(CAPTURE_TIMEOUT_MS))).finally(() =>
      store.setState({ capture: null })
    );
  }

  return {
    async rasterize(image) {
      const { width, height } = image;
      const { buffer } = Uint8Array.from(toByteArray(await capturePng(image)));
      const png = await images.loadFromEncodedImageDataAsync({
        buffer,
        width,
        height,
        imageFormat: 'png',
      });
      // iOS captures at the screen's scale, which `createBitmap` samples down.
      const pixels = await png.toRawPixelDataAsync();
      return createBitmap({ ...pixels, bytes: new Uint8Array(pixels.buffer) }, width, height);
    },
    Surface() {
      const capture = useStore(store, state => state.capture);
      return capture && <CaptureView key={capture.id} {...capture} />;
    },
  };
}

const styles = StyleSheet.create({ surface: { position: 'absolute', pointerEvents: 'none' } });
