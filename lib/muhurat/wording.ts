import type { Instant } from '@/core/dates/types';
import { isNepalZone } from '@/core/dates/zone';
import { CEREMONY_NAMES, windowReason } from '@/core/almanac/muhurat/names';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import type { Formatter } from '@/lib/i18n/formatter';
import { muhuratStrings } from './strings';

/** "Bibaha, 4 Magh 2083". */
export const subjectOf = ({ rite, day }: Pick<Muhurat, 'rite' | 'day'>, f: Formatter) =>
  `${f.name(CEREMONY_NAMES[rite])}, ${f.bs(day)}`;

/** A possible day says so wherever it goes: in a message, in a reminder. */
function withStanding(text: string, { standing }: Muhurat, f: Formatter): string {
  return standing === 'possible' ? `${text} (${muhuratStrings[f.language].possibleDay})` : text;
}

export function relaxedNote({ relaxed }: Muhurat, f: Formatter): string | undefined {
  const t = muhuratStrings[f.language];
  return relaxed.length > 0 ? t.relaxed(relaxed.map((rule) => t.rules[rule]).join(', ')) : undefined;
}

export function calculatedNote(f: Formatter): string {
  const t = muhuratStrings[f.language];
  return t.calculated(f.zoneLabel) + (isNepalZone(f.zone) ? '' : ` ${t.elsewhere}`);
}

export function reminderTitle(muhurat: Muhurat, f: Formatter): string {
  const title = muhuratStrings[f.language].reminderTitle(f.name(CEREMONY_NAMES[muhurat.rite]));
  return withStanding(title, muhurat, f);
}

/** Starts a reminder at the first window that opens at `from` or later, or else at the day's first. */
export function reminderLink(muhurat: Muhurat, from: Instant, f: Formatter) {
  const { start } = muhurat.windows.find((window) => window.start >= from) ?? muhurat.windows[0]!;
  return {
    pathname: '/reminder/new',
    params: {
      date: muhurat.bsDate,
      title: reminderTitle(muhurat, f),
      at: `${start}`,
      source: `muhurat:${muhurat.rite}:${muhurat.bsDate}`,
    },
  };
}

export function shortlistText(muhurats: readonly Muhurat[], f: Formatter): string {
  const t = muhuratStrings[f.language];
  const entries = muhurats.map((muhurat) => [
    withStanding(subjectOf(muhurat, f), muhurat, f),
    `${f.weekday(muhurat.day)}, ${f.ad(muhurat.day)}`,
    ...muhurat.windows.map(
      (window) => `• ${f.timeRange(window, muhurat.day)} (${windowReason(muhurat.rite, window, f.language)})`,
    ),
    relaxedNote(muhurat, f),
  ]);
  const anyPossible = muhurats.some(({ standing }) => standing === 'possible');
  return [
    [t.shortlistTitle],
    ...entries,
    [calculatedNote(f), anyPossible && `${t.possibleDays}: ${t.possibleNote}`],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
