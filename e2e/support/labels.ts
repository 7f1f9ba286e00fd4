import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import decodeQr from 'qr/decode.js';

import type { Bitmap } from '../../src/lib/ports/rasterizer.port';
import { isDotBlack } from '../../src/lib/printing/bitmap';
import { pressButton } from './fixtures';

const PRINTER_DPI = '203';

/** Presses Share PDF on the Labels screen, and converts the document as a phone does. */
export async function shareLabelPdf(page: Page) {
  await pressButton(page, 'Share PDF');
  const shared = await page.waitForFunction(() => window.gearcallDev.documents.sharedPdfs.pop());
  const converter = await page.context().newPage();
  await converter.setContent((await shared.jsonValue()).html);
  const pdf = await converter.pdf({ preferCSSPageSize: true });
  await converter.close();
  return pdf;
}

function runPoppler(command: string, options: string[], pdf: Buffer) {
  return execFileSync(command, options, { input: pdf, maxBuffer: Infinity });
}

/** Returns the text of each page without white space, since lines can break anywhere. */
export function extractPageTexts(pdf: Buffer) {
  const text = runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString();
  return text
    .split('\f')
    .slice(0, -1)
    .map(pageText => pageText.replace(/\s/g, ''));
}

/** Renders each page at a thermal printer's resolution, and returns the value of its QR code. */
export function decodePageCodes(pdf: Buffer) {
  return extractPageTexts(pdf).map((_, index) => {
    const pageRange = ['-f', String(index + 1), '-singlefile'];
    const ppm = runPoppler('pdftoppm', ['-r', PRINTER_DPI, ...pageRange, '-'], pdf);
    const [, width, height] = ppm.toString('latin1', 0, 20).split(/\s/).map(Number);
    return decodeQr({ width, height, data: ppm.subarray(-width * height * 3) });
  });
}

/** Returns the QR value of each label that the simulated printer has printed. */
export async function decodePrintedCodes(page: Page) {
  const bitmaps: Bitmap[] = await page.evaluate(() =>
    window.gearcallDev.printer.getPrintedLabels().map(label => label.bitmap)
  );
  return bitmaps.map(bitmap => {
    const { width, height } = bitmap;
    const data = new Uint8Array(width * height * 3).map((_, index) => {
      const dotIndex = Math.floor(index / 3);
      return isDotBlack(bitmap, dotIndex % width, Math.floor(dotIndex / width)) ? 0 : 255;
    });
    return decodeQr({ width, height, data });
  });
}
