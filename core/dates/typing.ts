import { toLatinDigits } from '../text/digits';
import type { DateProblem } from './errors';

/** Whether more typing may mend the problem. "2082-01-0" is on its way to the 1st. */
export const isUnfinished = (problem: DateProblem) =>
  problem.kind === 'unreadable' ||
  problem.kind === 'short-year' ||
  (problem.kind === 'no-such-day' && problem.date.day === 0);

/** A phone reports no paste. Its keyboard adds a character or a word at a time, so anything more is one. */
export function wasPasted(before: string, after: string): boolean {
  let start = 0;
  while (start < after.length && after[start] === before[start]) start++;
  let end = 0;
  while (start + end < after.length && after.at(-1 - end) === before.at(-1 - end)) end++;
  const added = after.slice(start, after.length - end);
  return added.length > 1 && /\d/.test(toLatinDigits(added));
}
