import type { SvgImage } from '@/lib/ports/rasterizer.port';

import { type Box, getLineHeight, LabelCanvas, type Size } from './labelCanvas';

export const LAYOUT_NAMES = ['A', 'B', 'C'] as const;
export type LayoutName = (typeof LAYOUT_NAMES)[number];

export const PRINTER_RESOLUTIONS = [203, 300] as const;
export type PrinterResolution = (typeof PRINTER_RESOLUTIONS)[number];

const DOTS_PER_MM: Record<PrinterResolution, number> = { 203: 8, 300: 300 / 25.4 };

export interface CaseContents {
  heading: string;
  rows: { quantity: number; name: string }[];
  /** Returns the last line of a list that has no room for `itemCount` more items. */
  describeOverflow(itemCount: number): string;
}

/** The translated text of one label. */
export interface LabelContent {
  /** The value of the QR code. */
  link: string;
  code: string;
  name: string;
  companyName: string;
  /** One line each, most important first. */
  details: string[];
  contents: CaseContents | null;
}

export const LAYOUT_SIZES: Record<LayoutName, Size> = {
  A: { widthMm: 40, heightMm: 20 },
  B: { widthMm: 60, heightMm: 40 },
  C: { widthMm: 100, heightMm: 150 },
};

function addGap(box: Box, gapMm: number): Box {
  return { ...box, top: box.top + gapMm };
}

function drawDetails(canvas: LabelCanvas, details: string[], sizeMm: number, box: Box): Box {
  return details.reduce((rest, detail) => canvas.drawText(detail, { sizeMm }, rest, 1), box);
}

function drawSmallLabel(canvas: LabelCanvas, { link, code, name }: LabelContent): void {
  canvas.drawQrCode(link, 1.75, 2.25, 15.5);
  const column = { left: 18.8, top: 2.5, right: 38.5, bottom: 18.5 };
  const belowCode = canvas.drawWholeText(code, { sizeMm: 4.2, isBold: true }, column);
  canvas.drawText(name, { sizeMm: 2.4 }, addGap(belowCode, 0.4));
}

function drawStandardLabel(canvas: LabelCanvas, content: LabelContent): void {
  const header = { left: 3, top: 2, right: 57, bottom: 11 };
  canvas.drawWholeText(content.code, { sizeMm: 7, isBold: true }, header);
  canvas.drawQrCode(content.link, 2.5, 13.5, 24);
  const column = { left: 29, top: 13.3, right: 57.5, bottom: 34.3 };
  const belowName = canvas.drawText(content.name, { sizeMm: 3.2, isBold: true }, column, 3);
  drawDetails(canvas, content.details, 2.4, addGap(belowName, 0.5));
  canvas.drawText(content.companyName, { sizeMm: 2.4 }, { ...column, top: 34.7, bottom: 38 }, 1);
}

function drawContents(canvas: LabelCanvas, contents: CaseContents, box: Box): void {
  const font = { sizeMm: 4 };
  const boldFont = { ...font, isBold: true };
  const rowHeightMm = getLineHeight(font) + 0.7;
  const list = addGap(canvas.drawText(contents.heading, boldFont, box, 1), 2);
  const capacity = Math.floor((list.bottom - list.top) / rowHeightMm);
  const visibleCount = contents.rows.length <= capacity ? capacity : capacity - 1;

  contents.rows.slice(0, visibleCount).forEach(({ quantity, name }, index) => {
    const row = addGap(list, index * rowHeightMm);
    canvas.drawText(`${quantity} ×`, boldFont, row, 1);
    canvas.drawText(name, font, { ...row, left: row.left + 14 }, 1);
  });
  const hiddenCount = contents.rows.slice(visibleCount).reduce((sum, row) => sum + row.quantity, 0);
  if (hiddenCount > 0) {
    const lastRow = addGap(list, visibleCount * rowHeightMm);
    canvas.drawText(contents.describeOverflow(hiddenCount), boldFont, lastRow, 1);
  }
}

function drawCaseLabel(canvas: LabelCanvas, content: LabelContent): void {
  const page = { left: 5, top: 5, right: 95, bottom: 146 };
  canvas.drawText(content.companyName, { sizeMm: 4 }, page, 1);
  canvas.drawWholeText(
    content.code,
    { sizeMm: 14, isBold: true },
    { ...page, top: 11, bottom: 28 }
  );
  canvas.drawRule({ ...page, top: 29 });
  canvas.drawQrCode(content.link, 5, 34, 38);
  const column = { left: 48, top: 33.5, right: 95, bottom: 75 };
  const belowName = canvas.drawText(content.name, { sizeMm: 5.5, isBold: true }, column, 4);
  drawDetails(canvas, content.details, 3.6, addGap(belowName, 1.5));
  if (content.contents !== null) {
    canvas.drawRule({ ...page, top: 77 });
    drawContents(canvas, content.contents, { ...page, top: 80 });
  }
}

const DRAW_FUNCTIONS = { A: drawSmallLabel, B: drawStandardLabel, C: drawCaseLabel };

/** Returns the image that the preview, the PDF and the printer all use. */
export function drawLabel(
  layout: LayoutName,
  content: LabelContent,
  resolution: PrinterResolution = 203
): SvgImage {
  const canvas = new LabelCanvas(LAYOUT_SIZES[layout], DOTS_PER_MM[resolution]);
  DRAW_FUNCTIONS[layout](canvas, content);
  return canvas.toImage();
}
