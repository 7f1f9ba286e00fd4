export interface HtmlDocument {
  /** Without an extension. */
  fileName: string;
  /**
   * A complete document whose `@page` rule matches `pageSize`. iOS scales to the width of the body
   * and can ignore `@page` margins, so give the body the page width in millimetres and pad it.
   */
  html: string;
  pageSize: { widthMm: number; heightMm: number };
}

export interface OutgoingFile {
  /** With an extension. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  fileName: string;
  content: Blob;
}

/** The share methods resolve when the user dismisses the share sheet, also without sharing. */
export interface DocumentPort {
  sharePdf(document: HtmlDocument): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Opens the share sheet on a phone, and copies to the clipboard in a browser. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** Picks a CSV or XLSX file. Resolves to `null` when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}
