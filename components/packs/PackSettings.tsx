export function PackSettings() {
  return null;
}
