import type { EventWords } from '@/lib/day/words/occasions';
import { markup, type Markup } from './html';

/** A day's festivals, then its holidays in bold. The sheet's styles put the word after an expected one. */
export const eventsMarkup = (events: readonly EventWords[]): Markup[] =>
  events.map(({ name, isHoliday, groups, expected, entry }) =>
    isHoliday
      ? markup`<span class="red ${expected && 'expected'}"><b>${name}</b>${groups.length > 0 && ` (${groups.join(', ')})`}</span>`
      : markup`<span class="${entry && 'own'}">${name}</span>`,
  );
