export function DamageBanner() {
  return null;
}
