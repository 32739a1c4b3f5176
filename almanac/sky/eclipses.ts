import { SearchGlobalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';
import { encodeEvents } from '@/core/almanac/columns/events';
import { eclipseRow, type EclipsesSection, type PackedAnnouncement } from '@/core/almanac/eclipses/section';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate, isoTime } from '@/core/dates/iso';
import {
  addMinutes,
  addMs,
  asInstant,
  DAY_MINUTES,
  DAY_MS,
  type DayNumber,
  type Instant,
  type Interval,
  MINUTE_MS,
} from '@/core/dates/types';
import { packClock, packInstant } from '@/core/dates/zone';
import {
  ECLIPSE_KINDS,
  ECLIPSED_BODIES,
  type EclipsedBody,
  type WorldEclipse,
} from '@/core/sky/eclipse-types';
import type { BuildContext } from '../context';
import * as cell from '../tables/cells';
import { plainName, readTable, refuse, refuseRepeats, type Cell, type Place } from '../tables/table';
import { eventSpan } from './span';

function nextEclipse(body: EclipsedBody, after: Instant): WorldEclipse {
  const found = (body === 'sun' ? SearchGlobalSolarEclipse : SearchLunarEclipse)(new Date(after));
  const greatest = asInstant(found.peak.date.getTime());
  const half = 'sd_partial' in found ? found.sd_partial : 0;
  const umbra =
    half > 0 ? { start: addMinutes(greatest, -half), end: addMinutes(greatest, half) } : undefined;
  return { body, kind: found.kind, greatest, umbra };
}

function calculateEclipses({ start, end }: Interval): WorldEclipse[] {
  const found: WorldEclipse[] = [];
  for (const body of ECLIPSED_BODIES) {
    let eclipse = nextEclipse(body, start);
    for (; eclipse.greatest < end; eclipse = nextEclipse(body, addMs(eclipse.greatest, 10 * DAY_MS)))
      found.push(eclipse);
  }
  return found.sort((a, b) => a.greatest - b.greatest);
}

/** Gives each row the eclipse of its date, or of the night after. */
function withEclipses<R extends Place & { ad_date: DayNumber }>(rows: R[], world: WorldEclipse[]) {
  const matched = rows.map((row) => {
    const noon = packInstant(row.ad_date, 720);
    const eclipse = world.find(({ greatest }) => Math.abs(greatest - noon) < DAY_MS);
    return {
      ...row,
      eclipse: eclipse ?? refuse(row, `There is no eclipse on AD ${isoDate(dayToAd(row.ad_date))}.`),
    };
  });
  refuseRepeats(
    matched,
    ({ eclipse }) => `The eclipse of ${isoDate(dayToAd(packClock(eclipse.greatest).day))}`,
  );
  return matched;
}

const sutakCell: Cell<number | 'none'> = (text) =>
  ['none', 'छैन', 'लाग्दैन'].includes(plainName(text)) ? 'none' : cell.time(text);

const CONTACTS = ['sparsha', 'madhya', 'moksha'] as const;

/** No contact lies further from the greatest moment. */
const REACH_MINUTES = 240;

/** The eclipse settles the date of each time, so 01:19 and 25:19 mean the same. */
function readAnnouncements(sources: string, world: WorldEclipse[]): PackedAnnouncement[] {
  const time = cell.optional(cell.time);
  const columns = {
    ad_date: cell.adDay,
    sparsha: time,
    madhya: time,
    moksha: time,
    sutak: cell.optional(sutakCell),
  };
  return withEclipses(readTable(sources, 'sky/eclipses-announced.csv', columns), world).map((row) => {
    const greatest = Math.floor(row.eclipse.greatest / MINUTE_MS);
    const clock = packClock(row.eclipse.greatest).minute;
    const lastBefore = (minute: number) => greatest - ((clock - minute + 2 * DAY_MINUTES) % DAY_MINUTES);
    const packed: PackedAnnouncement = { greatest };
    let previous = -Infinity;
    if (row.sutak !== undefined)
      packed.sutak = row.sutak === 'none' ? 'none' : (previous = lastBefore(row.sutak));
    for (const contact of CONTACTS) {
      const minute = row[contact];
      if (minute === undefined) continue;
      const at = lastBefore(minute - REACH_MINUTES) + REACH_MINUTES;
      if (greatest - at > REACH_MINUTES)
        refuse(
          row,
          `${contact} is hours from the eclipse, which is greatest at ${isoTime(clock)}. Use 24 hours.`,
        );
      if (at <= previous) refuse(row, 'Expected sutak, sparsha, madhya and moksha in that order.');
      packed[contact] = previous = at;
    }
    if (Object.keys(packed).length === 1) refuse(row, 'The row announces nothing.');
    return packed;
  });
}

export function buildEclipses({ calendar, sources }: BuildContext): EclipsesSection {
  const span = eventSpan(calendar);
  const calculated = calculateEclipses(span);
  // The ephemeris misjudges a few that only graze the Earth, or its shadow.
  const kinds = readTable(sources, 'sky/eclipse-kinds.csv', {
    ad_date: cell.adDay,
    kind: cell.choice(ECLIPSE_KINDS),
  });
  const corrections = new Map(withEclipses(kinds, calculated).map(({ eclipse, kind }) => [eclipse, kind]));
  const world = calculated.map((eclipse) => {
    const kind = corrections.get(eclipse) ?? eclipse.kind;
    return { ...eclipse, kind, umbra: kind === 'penumbral' ? undefined : eclipse.umbra };
  });
  return {
    world: encodeEvents(world.map(eclipseRow), span, 1),
    announced: readAnnouncements(sources, world),
  };
}
