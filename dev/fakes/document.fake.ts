import type {
  DocumentPort,
  HtmlDocument,
  OutgoingFile,
  PickedFile,
} from '@/lib/ports/document.port';

import type { Fake } from './fake';

export interface FakeDocumentControls {
  sharedPdfs: HtmlDocument[];
  sharedFiles: OutgoingFile[];
  sharedTexts: string[];
  /** Sets what the next `pickSpreadsheet` resolves to, instead of opening a chooser. */
  setNextSpreadsheet(file: PickedFile): void;
}

/** Records each document, and forwards the call to the methods that `output` has. */
export function createFakeDocuments(
  output: Partial<DocumentPort> = {}
): Fake<DocumentPort, FakeDocumentControls> {
  let nextSpreadsheet: PickedFile | null = null;
  const controls: FakeDocumentControls = {
    sharedPdfs: [],
    sharedFiles: [],
    sharedTexts: [],
    setNextSpreadsheet(file) {
      nextSpreadsheet = file;
    },
  };
  return {
    port: {
      async sharePdf(document) {
        controls.sharedPdfs.push(document);
        await output.sharePdf?.(document);
      },
      async shareFile(file) {
        controls.sharedFiles.push(file);
        await output.shareFile?.(file);
      },
      async shareText(text) {
        controls.sharedTexts.push(text);
        return output.shareText?.(text) ?? 'copied';
      },
      async pickSpreadsheet() {
        const file = nextSpreadsheet;
        nextSpreadsheet = null;
        return file ?? output.pickSpreadsheet?.() ?? null;
      },
    },
    controls,
  };
}
