export function BreedingSettings() {
  return null;
}
