import type * as DocumentPicker from '@react-native-documents/picker';
import { fromByteArray } from 'base64-js';
import type * as HtmlToPdf from 'react-native-html-to-pdf';
import type Share from 'react-native-share';

import { PALETTES } from '@/theme/palette';

import type { DocumentPort } from '../ports/document.port';

const POINTS_PER_MM = 72 / 25.4;

interface DocumentLibraries {
  generatePDF: typeof HtmlToPdf.generatePDF;
  share: typeof Share;
  picker: typeof DocumentPicker;
}

/** Android truncates a size to whole points, and a page shorter than its content adds a page. */
function convertToPoints(lengthMm: number): number {
  return Math.ceil(lengthMm * POINTS_PER_MM);
}

/** The share library joins the name to a directory path without escaping it. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\\/:*?"<>|]/g, '-');
}

/** A space is invalid in a data URL, and Android matches a type only without parameters. */
function removeParameters(mimeType: string): string {
  return mimeType.replace(/;.*/, '');
}

export function createNativeDocuments({
  generatePDF,
  share,
  picker,
}: DocumentLibraries): DocumentPort {
  async function shareBase64(fileName: string, mimeType: string, base64: string): Promise<void> {
    await share.open({
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [sanitizeFileName(fileName)],
      type: mimeType,
      // The library's file provider does not cover the external cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  }

  return {
    async sharePdf({ fileName, html, pageSize }) {
      const { base64 } = await generatePDF({
        html,
        width: convertToPoints(pageSize.widthMm),
        height: convertToPoints(pageSize.heightMm),
        // The iOS defaults are a 10-point margin, a beige page and no CSS backgrounds.
        padding: 0,
        bgColor: PALETTES.light.paper,
        shouldPrintBackgrounds: true,
        // Android adds a random suffix to the generated file's name, so its content is shared.
        base64: true,
      });
      if (!base64) {
        throw new Error(`The PDF converter returned no content for "${fileName}"`);
      }
      await shareBase64(`${fileName}.pdf`, 'application/pdf', base64);
    },
    shareFile: ({ fileName, mimeType, bytes }) =>
      shareBase64(fileName, removeParameters(mimeType), fromByteArray(bytes)),
    async shareText(text) {
      await share.open({ message: text, failOnCancel: false });
      return 'shared';
    },
    async pickSpreadsheet() {
      try {
        const [file] = await picker.pick({ type: [picker.types.csv, picker.types.xlsx].flat() });
        const response = await fetch(file.uri);
        return { fileName: file.name ?? file.uri, content: await response.blob() };
      } catch (error) {
        if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
