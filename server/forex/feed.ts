import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import type { FastifyBaseLogger } from 'fastify';
import { addDays, consecutiveDays, MINUTE_MS, type DayNumber } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import { SPAN_DAYS } from '@/core/forex/history';
import type { ServerContext } from '../context';
import { readBankDays, readBankJson } from './bank-json';
import { openHistory } from './history';
import { dateOfDay, nepalDate } from './nepal-date';
import { lostCurrencies, mergeSameDay, wildRates } from './review';
import { loadRates, saveRates } from './store';

const DAYS_ASKED = 10;
/** The most that the bank puts on a page. */
const PAGE_DAYS = 100;
const MAX_ANSWER_BYTES = 1024 * 1024;

const PACE = { timeoutMs: 20_000, intervalMs: 30 * MINUTE_MS, firstRetryMs: 30_000 };

export interface Feed extends ServerContext {
  url: string;
  log: Pick<FastifyBaseLogger, 'info' | 'warn'>;
}

/** So many days, of which the last is `back` days before Nepal's today. */
const daysBack = ({ now }: Feed, back: number, count: number) =>
  consecutiveDays(addDays(packClock(now()).day, 1 - back - count), count);

async function download(
  url: string,
  days: readonly DayNumber[],
  timeoutMs: number,
  stopped: AbortSignal,
): Promise<string> {
  stopped.throwIfAborted();
  const address = new URL(url);
  address.searchParams.set('from', dateOfDay(days[0]!));
  address.searchParams.set('to', dateOfDay(days.at(-1)!));
  address.searchParams.set('page', '1');
  address.searchParams.set('per_page', `${PAGE_DAYS}`);

  // axios's own timeout ends when the headers arrive, so it misses a body that trickles.
  const request = new AbortController();
  const abort = () => request.abort();
  const deadline = setTimeout(abort, timeoutMs);
  stopped.addEventListener('abort', abort);
  try {
    const options = {
      responseType: 'text',
      maxContentLength: MAX_ANSWER_BYTES,
      signal: request.signal,
    } as const;
    return (await axios.get<string>(address.href, options)).data;
  } catch (error) {
    throw request.signal.aborted ? new Error(`No whole answer came in ${timeoutMs} ms.`) : error;
  } finally {
    clearTimeout(deadline);
    stopped.removeEventListener('abort', abort);
  }
}

function warnOfDays({ log }: Feed, causes: readonly string[]) {
  if (causes.length > 0) log.warn({ causes }, 'The rate feed has unusable days');
}

async function keep(feed: Feed, answer: string): Promise<void> {
  const { dataDir, now, log } = feed;
  const { table: newest, earlier, passedOver } = readBankJson(answer, nepalDate(now()));
  warnOfDays(feed, passedOver);
  const stored = await loadRates(dataDir);
  const isPast = !!stored && stored.publishedOn > newest.publishedOn;
  const table = isPast ? stored : mergeSameDay(stored, newest);
  const doubts = [...wildRates(stored, table), lostCurrencies(stored, table)].filter(Boolean);
  if (doubts.length > 0) {
    throw new Error(`${doubts.join(' ')} If that is right, import the day with "npm run forex".`);
  }
  const history = await openHistory(dataDir, stored);
  history.put(table);
  warnOfDays(feed, history.fill(isPast ? [newest, ...earlier] : earlier));
  await history.save();
  if (JSON.stringify(stored) === JSON.stringify(table)) return;
  await saveRates(dataDir, table);
  log.info({ publishedOn: table.publishedOn }, 'New exchange rates');
}

/** Asks for each page of the past year in which the history lacks a day. */
async function fillYear(feed: Feed, ask: (days: DayNumber[]) => Promise<string>): Promise<void> {
  const open = async () => openHistory(feed.dataDir, await loadRates(feed.dataDir));
  const { has } = await open();
  for (let back = DAYS_ASKED; back < SPAN_DAYS.year; back += PAGE_DAYS) {
    const missing = daysBack(feed, back, PAGE_DAYS).filter((day) => !has(day));
    if (missing.length === 0) continue;
    const { tables, passedOver } = readBankDays(await ask(missing), nepalDate(feed.now()));
    const wanted = missing.map(dateOfDay);
    // Opened afresh, since an import may have run during the download.
    const history = await open();
    const doubts = history.fill(tables.filter(({ publishedOn }) => wanted.includes(publishedOn)));
    warnOfDays(feed, [...passedOver, ...doubts]);
    await history.save();
  }
}

/** The wait before the next request. It doubles with each failure in a row, up to the usual interval. */
export function waitAfter(failures: number, { intervalMs, firstRetryMs } = PACE): number {
  return failures === 0 ? intervalMs : Math.min(firstRetryMs * 2 ** (failures - 1), intervalMs);
}

/** Keeps the rates and their history current from a feed in the bank's format. Returns the function that stops it. */
export function followFeed(feed: Feed, pace = PACE): () => Promise<void> {
  const running = new AbortController();
  const { signal } = running;

  const ask = (days: DayNumber[]) => download(feed.url, days, pace.timeoutMs, signal);

  async function run() {
    let failures = 0;
    let filled = false;
    while (!signal.aborted) {
      try {
        await keep(feed, await ask(daysBack(feed, 0, DAYS_ASKED)));
        // After failures too, which may have lasted longer than the days just asked for.
        if (!filled || failures > 0) await fillYear(feed, ask);
        filled = true;
        failures = 0;
      } catch (error) {
        if (signal.aborted) return;
        failures++;
        feed.log.warn({ cause: (error as Error).message, failures }, 'The rate feed failed');
      }
      // The random tenth keeps replicas from asking in step.
      const wait = waitAfter(failures, pace) * (1 + Math.random() / 10);
      await sleep(wait, undefined, { signal }).catch(() => {});
    }
  }

  const finished = run();
  return () => {
    running.abort();
    return finished;
  };
}
