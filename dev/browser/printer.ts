import type { PrintDocument, Printer } from '@/lib/reports/printer';

const FRAME_ID = 'print-frame';

/** Prints from a hidden iframe, which stays until the next call because `print()` may return early. */
async function openPrintDialog({ html, fileName }: PrintDocument) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: fileName,
    srcdoc: html,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Chromium derives the name of a saved PDF from the title of the top-level document.
  const appTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  frame.contentWindow?.print();
  document.title = appTitle;
}

/** A browser creates PDFs only through "Save as PDF" in its print dialog. */
export const printer: Printer = { print: openPrintDialog, sharePdf: openPrintDialog };
