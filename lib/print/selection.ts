import type { Calendar } from '@/core/dates/calendar';
import { parseMonth } from '@/core/dates/months';
import type { BsDate } from '@/core/dates/types';
import { CEREMONIES, type Ceremony } from '@/core/almanac/muhurat/types';
import { LANGUAGES, type Language } from '@/core/text/language';

export const SUBJECTS = ['calendar', 'panchanga', 'day', 'holidays', 'festivals', 'muhurats'] as const;
export type Subject = (typeof SUBJECTS)[number];

export const LAYOUTS = ['month', 'year', 'twelve'] as const;

export interface Selection {
  what: Subject;
  /** How much of the wall calendar. */
  layout: (typeof LAYOUTS)[number];
  /** The app's, if none is chosen. */
  language?: Language;
  year: number;
  month: number;
  /** Of the month. A shorter month gives its last. */
  day: number;
  ceremony: Ceremony;
  /** The id of a holiday group. See `linkedScope`. */
  scope?: string;
}

export type LinkParams = Partial<Record<keyof Selection, string | string[]>>;

/** Reads a link's `what`, `year`, `month` (2083-09), and other choices. Dates left out follow `today`. */
export function readSelection(
  params: LinkParams,
  calendar: Calendar,
  today: BsDate,
): Selection | 'bad-link' | 'no-such-year' {
  const what = SUBJECTS.find((each) => each === (params.what ?? 'calendar'));
  const ceremony = CEREMONIES.find((each) => each === (params.ceremony ?? 'bibaha'));
  const layout = LAYOUTS.find((each) => each === (params.layout ?? 'month'));
  const language = LANGUAGES.find((each) => each === params.language);
  const month = params.month ?? (params.year && `${params.year}-01`);
  const date = month ? parseMonth(`${month}`) : today;
  const day = Number(params.day ?? (month ? 1 : today.day));
  if (!what || !ceremony || !layout || !date || !Number.isInteger(day) || day < 1 || day > 32)
    return 'bad-link';
  const scope = params.scope?.toString();
  return calendar.hasYear(date.year)
    ? { what, layout, language, ceremony, scope, year: date.year, month: date.month, day }
    : 'no-such-year';
}
