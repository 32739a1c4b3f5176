import type { YearStatus } from '@/core/almanac/panchanga/types';
import type { Formatter } from '@/lib/i18n/formatter';
import { statusStrings } from './status-strings';

/** What a year's panchanga rests on. It says "Certified" only where the pack records an approval. */
export function standingOf({ approval, panchanga }: YearStatus, { language }: Formatter): string {
  const t = statusStrings[language];
  if (!approval) return t[panchanga];
  const authority = approval.authority === statusStrings.en.committee ? t.committee : approval.authority;
  return t.certified(authority, approval.reference);
}

/** A warning about the year's month table, unless that is published and undisputed. */
export function cautionOf({ months }: YearStatus, { language }: Formatter): string | undefined {
  return months === 'published' ? undefined : statusStrings[language].months[months];
}
