/** Writes ascending years with their runs closed up: "1970–1991, 1993". */
export function yearRuns(years: readonly number[]): string {
  const firsts = years.filter((year, index) => years[index - 1] !== year - 1);
  const lasts = years.filter((year, index) => years[index + 1] !== year + 1);
  return firsts.map((first, run) => (first === lasts[run] ? first : `${first}–${lasts[run]}`)).join(', ');
}
