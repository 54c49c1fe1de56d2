export function SettleNotice() {
  return null;
}
