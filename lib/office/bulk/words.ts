import type { BulkWords } from '@/core/office/bulk/convert';
import type { Era } from '@/core/dates/types';
import { weekdayName } from '@/core/dates/names';
import type { Formatter } from '@/lib/i18n/formatter';
import { bulkStrings } from './strings';

/** The words for the columns added to a list of dates in `era`. */
export function bulkWords(f: Formatter, era: Era): BulkWords {
  const t = bulkStrings[f.language];
  return {
    headings: [t.dateIn(f.era(era === 'BS' ? 'AD' : 'BS')), t.weekday, t.note],
    weekdays: Array.from({ length: 7 }, (_, weekday) => f.name(weekdayName(weekday))),
    notes: t.notes,
    explain: (problem) => (problem.kind === 'ambiguous-order' ? t.needsOrder : f.problem(problem)),
  };
}
