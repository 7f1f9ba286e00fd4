import type { DocumentPort, HtmlDocument } from '@/lib/ports/document.port';

import type { Fake } from './fake';

export interface FakeDocumentControls {
  sharedPdfs: HtmlDocument[];
}

/** Records each PDF, and forwards every call to `output` when given. */
export function createFakeDocuments(
  output?: DocumentPort
): Fake<DocumentPort, FakeDocumentControls> {
  const sharedPdfs: HtmlDocument[] = [];
  return {
    port: {
      async sharePdf(document) {
        sharedPdfs.push(document);
        await output?.sharePdf(document);
      },
      shareFile: async file => output?.shareFile(file),
      shareText: async text => output?.shareText(text) ?? 'copied',
      pickSpreadsheet: async () => output?.pickSpreadsheet() ?? null,
    },
    controls: { sharedPdfs },
  };
}
