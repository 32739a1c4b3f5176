import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { rashifalQuerySchema } from '@/core/api/rashifal';
import type { Calendar } from '@/core/dates/calendar';
import { isoDate } from '@/core/dates/iso';
import { addDays, type Instant } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import type { ServerContext } from '../context';
import { watchFile } from '../files/watched-file';
import { cdnCaching } from '../http/caching';
import { readQuery } from '../http/errors';
import { keepPrepared, sendPrepared } from '../http/prepared';
import { SIGNED_PACK_FILE } from '../packs/routes';
import { almanacAfter, BUNDLED_ALMANAC } from './almanac';
import { createEdition } from './edition';
import { OWN_TEXTS_FILE, readOwnTable } from './own-texts';
import { createSlowLane } from './slow-lane';

/** A CDN shows an astrologer's correction within five minutes. */
const CACHING = cdnCaching(300);

/** Whether `key` names today, this month or this year somewhere on Earth. */
function isCurrent(key: string, calendar: Calendar, now: Instant): boolean {
  const today = packClock(now).day;
  return [addDays(today, -1), today, addDays(today, 1)]
    .filter((day) => day >= calendar.firstDay && day <= calendar.lastDay)
    .some((day) => isoDate(calendar.toBs(day)).startsWith(key));
}

export async function rashifalRoutes(app: FastifyInstance, { dataDir, now }: ServerContext): Promise<void> {
  const file = join(dataDir, OWN_TEXTS_FILE);
  const ownTable = watchFile(app.log, file, readOwnTable);
  const published = watchFile(app.log, join(dataDir, SIGNED_PACK_FILE), almanacAfter);
  const inSlowLane = createSlowLane();
  // Only current periods are kept ready, so that a walk through others cannot push them out.
  const prepared = keepPrepared();
  let edition = createEdition(BUNDLED_ALMANAC, undefined);

  app.get('/rashifal', async (request, reply) => {
    const query = readQuery(rashifalQuerySchema, request);
    const almanac = (await published()).value ?? BUNDLED_ALMANAC;
    const { value: table } = await ownTable();
    if (edition.almanac !== almanac || edition.table !== table) {
      edition = createEdition(almanac, table);
      for (const cause of edition.faults) app.log.error({ file, cause }, 'A row was ignored');
    }
    const { answer, isWritten } = edition;
    const write = () => answer(query);
    if (isCurrent(query.key, almanac.calendar, now())) {
      const ready = await prepared(`${query.key} ${query.sign} ${query.ahead ?? 0}`, [edition], write);
      return sendPrepared(reply.headers(CACHING), ready);
    }
    const texts = isWritten(query) ? write() : await inSlowLane(write);
    return reply.headers(CACHING).send(texts);
  });
}
