export type Printer = object;
export type ReportPreviewProps = object;
