export function CityRow() {
  return null;
}
