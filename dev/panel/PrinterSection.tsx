import { type ReactElement, useEffect, useState } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { RasterLabel } from '@/lib/ports/labelPrinter.port';
import type { Bitmap } from '@/lib/ports/rasterizer.port';
import { isDotBlack } from '@/lib/printing/bitmap';
import { PALETTES } from '@/theme/palette';

import type { FakePrinterControls } from '../fakes/labelPrinter.fake';
import { PanelButton, PanelSection } from './PanelControls';

const PREVIEW_WIDTH = 256;

function traceDots(bitmap: Bitmap): string {
  return Array.from({ length: bitmap.height }, (_row, y) => {
    const dots = Array.from({ length: bitmap.width }, (_dot, x) =>
      Number(isDotBlack(bitmap, x, y))
    );
    return [...dots.join('').matchAll(/1+/g)]
      .map(({ index, 0: run }) => `M${index} ${y + 0.5}h${run.length}`)
      .join('');
  }).join('');
}

export function PrinterSection({ printer }: { printer: FakePrinterControls }): ReactElement {
  const [labels, setLabels] = useState<RasterLabel[]>([]);
  useEffect(() => {
    const subscription = printer.printedLabels$.subscribe(setLabels);
    return () => subscription.unsubscribe();
  }, [printer]);
  const bitmap = labels.at(-1)?.bitmap;

  return (
    <PanelSection title={`Label printer (${labels.length} printed)`}>
      {bitmap && (
        <Svg
          width={PREVIEW_WIDTH}
          height={(PREVIEW_WIDTH * bitmap.height) / bitmap.width}
          viewBox={`0 0 ${bitmap.width} ${bitmap.height}`}>
          <Rect width={bitmap.width} height={bitmap.height} fill={PALETTES.dark.paper} />
          <Path d={traceDots(bitmap)} stroke={PALETTES.dark.ink} />
        </Svg>
      )}
      <PanelButton label="Run out of labels" onPress={() => printer.failAfter(0)} />
      <PanelButton
        label="Drop the link after one label"
        onPress={() => printer.failAfter(1, 'unreachable')}
      />
    </PanelSection>
  );
}
