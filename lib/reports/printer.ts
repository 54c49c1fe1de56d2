import type { Size } from './paper';

/** A paginated, self-contained HTML document without scripts or external resources. */
export interface PrintDocument {
  html: string;
  /** Sanitised, with the extension `.pdf`. */
  fileName: string;
  /** In points (1/72 inch). `width` exceeds `height` for landscape. */
  pageSize: Size;
  /** The content is a secret, so `print` must not write it to a file. */
  isConfidential?: boolean;
}

/** Both methods resolve if the user cancels, and reject with a `Refusal` on failure. */
export interface Printer {
  /** Opens the system print sheet. */
  print(document: PrintDocument): Promise<void>;
  /** Renders a PDF and opens the system share sheet. */
  sharePdf(document: PrintDocument): Promise<void>;
}

export interface ReportPreviewProps {
  html: string;
  /** The layout width of `html` in CSS pixels, which the preview scales to its own width. */
  viewportWidth: number;
  /** The accessibility label. */
  label: string;
  /** Called if the web view fails to load or its render process terminates. */
  onError(): void;
}
