export function HomeSignRow() {
  return null;
}
