export function NextFestivalCard() {
  return null;
}
