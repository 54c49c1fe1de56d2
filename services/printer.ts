import { File } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintDocument, Printer } from '@/lib/reports/printer';
import { Refusal } from '@/lib/text/message';

import { outgoingFile } from './files';

/** iOS rejects with this code when the user closes the print sheet. Android resolves. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

const isCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === CANCELLED_CODE;

/** Without `textZoom`, Android's WebView applies the system font scale and the pages overflow. */
const getRenderOptions = ({ html, pageSize }: PrintDocument) => ({ html, ...pageSize, textZoom: 100 });

/** Resolves to the URI of a PDF named `document.fileName`, since expo-print names its output by UUID. */
async function renderPdf(document: PrintDocument): Promise<string> {
  const { uri } = await printToFileAsync(getRenderOptions(document));
  const outputFile = outgoingFile(document.fileName);
  await new File(uri).move(outputFile);
  return outputFile.uri;
}

export const printer: Printer = {
  async print(document) {
    const { width, height } = document.pageSize;
    const orientation = width > height ? Orientation.landscape : Orientation.portrait;
    try {
      // Android lays HTML out again for the printer's paper, whereas a PDF keeps its pagination.
      const source = document.isConfidential
        ? getRenderOptions(document)
        : { uri: await renderPdf(document) };
      await printAsync({ ...source, orientation });
    } catch (error) {
      if (!isCancellation(error)) throw new Refusal('reports.errors.print');
    }
  },

  async sharePdf(document) {
    try {
      await shareAsync(await renderPdf(document), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    } catch {
      throw new Refusal('reports.errors.share');
    }
  },
};
