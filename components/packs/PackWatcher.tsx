export function PackWatcher() {
  return null;
}
