import { Html, html } from '@/helpers/html';
import { PAPER_SIZES } from '@/lib/documents/paperSizes';
import type { HtmlDocument } from '@/lib/ports/document.port';

import type { Size } from './layouts/labelCanvas';
import { drawLabel, type LabelContent, LAYOUT_SIZES, type LayoutName } from './layouts/layouts';

export const PAPERS = ['roll', 'a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

/** Office printers cannot print nearer to the edge. */
const MIN_SHEET_MARGIN_MM = 5;
/** A block as high as the page can spill onto a blank page after rounding. */
const PAGE_CLEARANCE_MM = 0.5;

export interface PageGrid {
  pageSize: Size;
  columnCount: number;
  labelsPerPage: number;
  marginLeftMm: number;
  marginTopMm: number;
}

export function getPageGrid(layout: LayoutName, paper: Paper): PageGrid {
  const label = LAYOUT_SIZES[layout];
  const pageSize = paper === 'roll' ? label : PAPER_SIZES[paper];
  const marginsMm = paper === 'roll' ? 0 : 2 * MIN_SHEET_MARGIN_MM;
  const columnCount = Math.floor((pageSize.widthMm - marginsMm) / label.widthMm);
  const rowCount = Math.floor((pageSize.heightMm - marginsMm) / label.heightMm);
  return {
    pageSize,
    columnCount,
    labelsPerPage: columnCount * rowCount,
    marginLeftMm: (pageSize.widthMm - columnCount * label.widthMm) / 2,
    marginTopMm: (pageSize.heightMm - rowCount * label.heightMm) / 2,
  };
}

interface LabelDocumentInput {
  fileName: string;
  labels: LabelContent[];
  layout: LayoutName;
  paper: Paper;
}

export function createLabelDocument(input: LabelDocumentInput): HtmlDocument {
  const { fileName, labels, layout, paper } = input;
  const { widthMm, heightMm } = LAYOUT_SIZES[layout];
  const { pageSize, columnCount, labelsPerPage, marginLeftMm, marginTopMm } = getPageGrid(
    layout,
    paper
  );

  function renderLabel(content: LabelContent, index: number): Html {
    const left = marginLeftMm + (index % columnCount) * widthMm;
    const top = marginTopMm + Math.floor(index / columnCount) * heightMm;
    const svg = new Html(drawLabel(layout, content).markup);
    return html`<div class="label" style="left: ${left}mm; top: ${top}mm">${svg}</div>`;
  }

  const pages = Array.from({ length: Math.ceil(labels.length / labelsPerPage) }, (_, index) => {
    const pageLabels = labels.slice(index * labelsPerPage, (index + 1) * labelsPerPage);
    return html`<section>${pageLabels.map(renderLabel)}</section>`;
  });
  const { markup } = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${fileName}</title>
        <style>
          @page {
            size: ${pageSize.widthMm}mm ${pageSize.heightMm}mm;
            margin: 0;
          }
          body {
            width: ${pageSize.widthMm}mm;
            margin: 0;
          }
          section {
            position: relative;
            height: ${pageSize.heightMm - PAGE_CLEARANCE_MM}mm;
            overflow: hidden;
          }
          section + section {
            page-break-before: always;
          }
          .label {
            position: absolute;
            width: ${widthMm}mm;
            height: ${heightMm}mm;
            outline: ${paper === 'roll' ? 'none' : '0.1mm dashed #999999'};
          }
          svg {
            display: block;
            width: 100%;
            height: 100%;
          }
        </style>
      </head>
      <body>
        ${pages}
      </body>
    </html>`;
  return { fileName, html: markup, pageSize };
}
