import encodeQr from 'qr';

import { type Html, html } from '@/helpers/html';
import type { SvgImage } from '@/lib/ports/rasterizer.port';

import { clampText, type Font, measureText, wrapText } from './textLayout';

const LINE_HEIGHT_EM = 1.2;
const BASELINE_EM = 0.92;
const FONT_SIZE_STEP_MM = 0.1;
/** Shrinking further to keep one line would make a code harder to read than wrapping it. */
const MIN_SINGLE_LINE_SCALE = 0.55;
const RULE_THICKNESS_MM = 0.25;

export interface Size {
  widthMm: number;
  heightMm: number;
}

/** An area in millimetres from the label's top left corner. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getLineHeight({ sizeMm }: Font): number {
  return sizeMm * LINE_HEIGHT_EM;
}

/** Takes millimetres and draws in printer dots, so that every QR module is a whole number of dots. */
export class LabelCanvas {
  private readonly elements: Html[] = [];

  constructor(
    private readonly size: Size,
    private readonly dotsPerMm: number
  ) {}

  /** Centres the code in a square. The layout keeps the quiet zone around that square empty. */
  drawQrCode(value: string, left: number, top: number, sizeMm: number): void {
    const rows = encodeQr(value, 'raw', { ecc: 'medium', border: 1 })
      .slice(1, -1)
      .map(row => row.slice(1, -1).map(Number).join(''));
    const moduleSize = Math.floor(this.toDots(sizeMm) / rows.length);
    const inset = Math.floor((this.toDots(sizeMm) - moduleSize * rows.length) / 2);
    const runs = rows.flatMap((row, rowIndex) =>
      [...row.matchAll(/1+/g)].map(({ index, 0: run }) => {
        const x = this.toDots(left) + inset + index * moduleSize;
        const y = this.toDots(top) + inset + rowIndex * moduleSize;
        const width = run.length * moduleSize;
        return `M${x} ${y}h${width}v${moduleSize}h-${width}z`;
      })
    );
    this.elements.push(html`<path d="${runs.join('')}" />`);
  }

  drawRule({ left, top, right }: Box): void {
    const [x, y, width, height] = [left, top, right - left, RULE_THICKNESS_MM].map(lengthMm =>
      this.toDots(lengthMm)
    );
    this.elements.push(html`<rect x="${x}" y="${y}" width="${width}" height="${height}" />`);
  }

  /** Draws the lines that fit in `box`, and returns the part of `box` below them. */
  drawText(text: string | null, font: Font, box: Box, maxLineCount = Infinity): Box {
    const fittingLineCount = Math.max(0, Math.floor((box.bottom - box.top) / getLineHeight(font)));
    const lineCount = Math.min(maxLineCount, fittingLineCount);
    return this.drawLines(clampText(text ?? '', font, box.right - box.left, lineCount), font, box);
  }

  /** Shrinks and wraps `text` until all of it fits, and returns the part of `box` below it. */
  drawWholeText(text: string, maxFont: Font, box: Box): Box {
    const widthMm = box.right - box.left;
    for (let sizeMm = maxFont.sizeMm; ; sizeMm -= FONT_SIZE_STEP_MM) {
      const font = { ...maxFont, sizeMm };
      const lines = wrapText(text, font, widthMm);
      const canWrap = sizeMm <= maxFont.sizeMm * MIN_SINGLE_LINE_SCALE;
      const heightMm = lines.length * getLineHeight(font);
      if ((lines.length === 1 || canWrap) && heightMm <= box.bottom - box.top) {
        return this.drawLines(lines, font, box);
      }
    }
  }

  toImage(): SvgImage {
    const width = this.toDots(this.size.widthMm);
    const height = this.toDots(this.size.heightMm);
    // prettier-ignore
    const { markup } = html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><rect width="${width}" height="${height}" fill="#FFFFFF" /><g fill="#000000" font-family="Helvetica, Arial, sans-serif">${this.elements}</g></svg>`;
    return { markup, width, height };
  }

  private drawLines(lines: string[], font: Font, box: Box): Box {
    lines.forEach((line, index) => {
      const x = this.toDots(box.left);
      const y = this.toDots(box.top + index * getLineHeight(font) + font.sizeMm * BASELINE_EM);
      const size = this.toDots(font.sizeMm);
      const weight = font.isBold ? 'bold' : 'normal';
      const length = this.toDots(measureText(line, font));
      // prettier-ignore
      this.elements.push(html`<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" textLength="${length}" lengthAdjust="spacingAndGlyphs">${line}</text>`);
    });
    return { ...box, top: box.top + lines.length * getLineHeight(font) };
  }

  private toDots(lengthMm: number): number {
    return Math.round(lengthMm * this.dotsPerMm);
  }
}
