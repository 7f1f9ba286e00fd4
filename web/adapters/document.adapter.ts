import { firstValueFrom, fromEvent } from 'rxjs';

import type { DocumentPort, HtmlDocument, OutgoingFile } from '@/lib/ports/document.port';

import { pickFile } from './pickFile';

const PRINT_FRAME_CLASS = 'print-frame';
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Opens the print dialog, which offers "Save as PDF". */
async function sharePdf({ fileName, html }: HtmlDocument): Promise<void> {
  // Mobile browsers return from print() before they render, so a frame stays until the next call.
  document.querySelector(`.${PRINT_FRAME_CLASS}`)?.remove();

  const frame = document.createElement('iframe');
  frame.className = PRINT_FRAME_CLASS;
  frame.inert = true;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  const loaded = firstValueFrom(fromEvent(frame, 'load'));
  document.body.append(frame);
  await loaded;

  // The dialog proposes the title of the top-level page as the file name.
  const pageTitle = document.title;
  document.title = fileName;
  frame.contentWindow?.print();
  document.title = pageTitle;
}

async function shareFile({ fileName, mimeType, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const browserDocuments: DocumentPort = {
  sharePdf,
  shareFile,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
  async pickSpreadsheet() {
    const file = await pickFile('.csv,.xlsx');
    return file === null ? null : { fileName: file.name, content: file };
  },
};
