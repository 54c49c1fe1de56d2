export function ReportPreview() {
  return null;
}
