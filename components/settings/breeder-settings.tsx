export function BreederSettings() {
  return null;
}
