export function SheetSettings() {
  return null;
}
