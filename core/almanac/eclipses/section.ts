import * as z from 'zod/mini';
import { addMs, asInstant, DAY_MS, type Instant, type Interval, MINUTE_MS } from '../../dates/types';
import { ECLIPSE_KINDS, ECLIPSED_BODIES, type Contacts, type WorldEclipse } from '../../sky/eclipse-types';
import { allEvents, eventColumnSchema, fillEvents, openEvents, type EventRow } from '../columns/events';
import type { Section } from '../panchanga/section';

/** What the committee announced for Nepal. Whatever it left unsaid is calculated. */
export interface Announcement extends Partial<Contacts> {
  readonly sutak?: Instant | 'none';
}

export interface Eclipse extends WorldEclipse {
  readonly announcement?: Announcement;
}

export interface Eclipses {
  /** The world's eclipses that are greatest in the interval, in order. */
  during(interval: Interval): Eclipse[];
}

const schema = z.lazy(() => {
  const minute = z.optional(z.int());
  return z.object({
    world: eventColumnSchema,
    /** In minutes since 1970. `greatest` says which eclipse is meant. */
    announced: z.array(
      z.object({
        greatest: z.int(),
        sparsha: minute,
        madhya: minute,
        moksha: minute,
        sutak: z.optional(z.union([z.int(), z.literal('none')])),
      }),
    ),
  });
});

export type EclipsesSection = z.infer<typeof schema>;
export type PackedAnnouncement = EclipsesSection['announced'][number];

export const eclipseRow = ({ body, kind, greatest, umbra }: WorldEclipse): EventRow => ({
  at: greatest,
  values: [
    ECLIPSED_BODIES.indexOf(body),
    ECLIPSE_KINDS.indexOf(kind),
    umbra ? Math.round((umbra.end - greatest) / 1000) : 0,
  ],
});

function eclipseOf({ at, values: [bodyCode = -1, kindCode = -1, seconds = 0] }: EventRow): WorldEclipse {
  const [body, kind] = [ECLIPSED_BODIES[bodyCode], ECLIPSE_KINDS[kindCode]];
  if (!body || !kind) throw new RangeError('An eclipse is of no known kind.');
  const umbra =
    seconds > 0 ? { start: addMs(at, -seconds * 1000), end: addMs(at, seconds * 1000) } : undefined;
  return { body, kind, greatest: at, umbra };
}

const instantOf = (minute?: number) => (minute === undefined ? undefined : asInstant(minute * MINUTE_MS));

const announcementOf = ({ sparsha, madhya, moksha, sutak }: PackedAnnouncement): Announcement => ({
  sparsha: instantOf(sparsha),
  madhya: instantOf(madhya),
  moksha: instantOf(moksha),
  sutak: sutak === 'none' ? sutak : instantOf(sutak),
});

export const eclipses: Section<EclipsesSection, Eclipses> = {
  schema,
  check: ({ world }) => allEvents(world).forEach(eclipseOf),
  open({ world, announced }) {
    const rowsDuring = openEvents(world);
    return {
      during: (interval) =>
        rowsDuring(interval).map((row) => {
          const packed = announced.find(({ greatest }) => Math.abs(greatest * MINUTE_MS - row.at) < DAY_MS);
          return { ...eclipseOf(row), announcement: packed && announcementOf(packed) };
        }),
    };
  },
  fill: (own, bundled) => ({ ...bundled, ...own, world: fillEvents(own.world, bundled.world) }),
};
