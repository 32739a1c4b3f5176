import * as z from 'zod/mini';
import {
  addDays,
  addMs,
  DAY_MS,
  type DayNumber,
  earliest,
  type Instant,
  type Interval,
  latest,
} from '../../dates/types';
import { packClock, packInstant } from '../../dates/zone';
import type { Graha } from '../../sky/grahas';
import { allEvents, eventColumnSchema, fillEvents, openEvents, type EventRow } from '../columns/events';
import type { Section } from '../panchanga/section';
import type { AlmanacBase } from '../panchanga/types';

export type Planet = Exclude<Graha, 'sun' | 'moon'>;

/** Jupiter's signs are a column of each year, and Ketu stands opposite Rahu. */
export const LISTED_PLANETS = ['mars', 'mercury', 'venus', 'saturn', 'rahu'] as const;
export type ListedPlanet = (typeof LISTED_PLANETS)[number];

export const SETTING_PLANETS = ['jupiter', 'venus'] as const;

export interface Ingress {
  readonly planet: Planet;
  readonly at: Instant;
  /** The sign that it enters, forwards or back. 1 is Mesha. */
  readonly sign: number;
}

/** A date in Nepal. One that is not published may be some days out. */
export interface AstaDate {
  readonly day: DayNumber;
  readonly published: boolean;
}

/** Guru or Shukra asta: the weeks for which the planet is lost in the Sun's light, seen from Kathmandu. */
export interface Asta {
  readonly planet: (typeof SETTING_PLANETS)[number];
  readonly sets: AstaDate;
  readonly rises: AstaDate;
}

export interface Planets {
  /** In order. */
  ingresses(planet: Planet, interval: Interval): Ingress[];
  /** The planet's asta that holds on the day or, failing that, its next. */
  asta(planet: Asta['planet'], day: DayNumber): Asta | undefined;
}

const schema = z.lazy(() =>
  z.object({ ingresses: z.object(perPlanet(() => eventColumnSchema)), astas: eventColumnSchema }),
);

export type PlanetsSection = z.infer<typeof schema>;

export const perPlanet = <T>(make: (planet: ListedPlanet) => T) =>
  Object.fromEntries(LISTED_PLANETS.map((planet) => [planet, make(planet)])) as Record<ListedPlanet, T>;

export const astaRow = ({ planet, sets, rises }: Asta): EventRow => ({
  at: packInstant(sets.day, 720),
  values: [
    SETTING_PLANETS.indexOf(planet),
    rises.day - sets.day,
    Number(sets.published),
    Number(rises.published),
  ],
});

function astaOf({ at, values: [code = -1, days = 0, setsPublished, risesPublished] }: EventRow): Asta {
  const planet = SETTING_PLANETS[code];
  if (!planet || days < 0) throw new RangeError('An asta has no planet, or ends before it starts.');
  const { day } = packClock(at);
  return {
    planet,
    sets: { day, published: !!setsPublished },
    rises: { day: addDays(day, days), published: !!risesPublished },
  };
}

/** Longer than any asta, and than the wait for a planet's next. */
const ASTA_REACH_MS = 420 * DAY_MS;

function jupiterIngresses({ calendar, panchanga }: AlmanacBase, interval: Interval): Ingress[] {
  const start = latest(interval.start, packInstant(calendar.firstDay, 0));
  const end = earliest(interval.end, packInstant(addDays(calendar.lastDay, 1), 0));
  return panchanga
    .during('jupiterSign', { start, end })
    .filter((stay) => stay.start >= start)
    .map((stay) => ({ planet: 'jupiter', at: stay.start, sign: stay.number }));
}

export const planets: Section<PlanetsSection, Planets> = {
  schema,
  *check({ ingresses, astas }) {
    allEvents(astas).forEach(astaOf);
    for (const planet of LISTED_PLANETS) {
      yield;
      if (allEvents(ingresses[planet]).some(({ values: [sign = 0] }) => sign < 1 || sign > 12))
        throw new RangeError(`An ingress of ${planet} is into no sign.`);
    }
  },
  open(stored, base) {
    const crossings = perPlanet((planet) => openEvents(stored.ingresses[planet]));
    const astas = openEvents(stored.astas);
    return {
      ingresses(planet, interval) {
        if (planet === 'jupiter') return jupiterIngresses(base, interval);
        return crossings[planet === 'ketu' ? 'rahu' : planet](interval).map(({ at, values: [sign] }) => ({
          planet,
          at,
          sign: planet === 'ketu' ? ((sign! + 5) % 12) + 1 : sign!,
        }));
      },
      asta(planet, day) {
        const midnight = packInstant(day, 0);
        return astas({ start: addMs(midnight, -ASTA_REACH_MS), end: addMs(midnight, ASTA_REACH_MS) })
          .map(astaOf)
          .find((asta) => asta.planet === planet && asta.rises.day >= day);
      },
    };
  },
  fill: (own, bundled) => ({
    ...bundled,
    ...own,
    ingresses: perPlanet((planet) => fillEvents(own.ingresses[planet], bundled.ingresses[planet])),
    astas: fillEvents(own.astas, bundled.astas),
  }),
};
