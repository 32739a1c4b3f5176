import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import type { FastifyBaseLogger } from 'fastify';
import { addMs, DAY_MS, MINUTE_MS } from '@/core/dates/types';
import type { ServerContext } from '../context';
import { readBankJson } from './bank-json';
import { nepalDate } from './nepal-date';
import { lostCurrencies, mergeSameDay, wildRates } from './review';
import { loadRates, saveRates } from './store';

const DAYS_ASKED = 10;
const MAX_ANSWER_BYTES = 1024 * 1024;

const PACE = { timeoutMs: 20_000, intervalMs: 30 * MINUTE_MS, firstRetryMs: 30_000 };

export interface Feed extends ServerContext {
  url: string;
  log: Pick<FastifyBaseLogger, 'info' | 'warn'>;
}

async function download({ url, now }: Feed, timeoutMs: number, stopped: AbortSignal): Promise<string> {
  const address = new URL(url);
  address.searchParams.set('from', nepalDate(addMs(now(), -(DAYS_ASKED - 1) * DAY_MS)));
  address.searchParams.set('to', nepalDate(now()));
  address.searchParams.set('page', '1');
  address.searchParams.set('per_page', '100');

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

async function keep({ dataDir, now, log }: Feed, answer: string): Promise<void> {
  const { table: newest, passedOver } = readBankJson(answer, nepalDate(now()));
  if (passedOver.length > 0) log.warn({ causes: passedOver }, 'The rate feed has unusable days');
  const stored = await loadRates(dataDir);
  if (stored && stored.publishedOn > newest.publishedOn) return;
  const table = mergeSameDay(stored, newest);
  if (JSON.stringify(stored) === JSON.stringify(table)) return;
  const doubts = [...wildRates(stored, table), lostCurrencies(stored, table)].filter(Boolean);
  if (doubts.length > 0) {
    throw new Error(`${doubts.join(' ')} If that is right, import the day with "npm run forex".`);
  }
  await saveRates(dataDir, table);
  log.info({ publishedOn: table.publishedOn }, 'New exchange rates');
}

/** The wait before the next request. It doubles with each failure in a row, up to the usual interval. */
export function waitAfter(failures: number, { intervalMs, firstRetryMs } = PACE): number {
  return failures === 0 ? intervalMs : Math.min(firstRetryMs * 2 ** (failures - 1), intervalMs);
}

/** Keeps the stored table current from a feed in the bank's format. Returns the function that stops it. */
export function followFeed(feed: Feed, pace = PACE): () => Promise<void> {
  const running = new AbortController();
  const { signal } = running;

  async function run() {
    let failures = 0;
    while (!signal.aborted) {
      try {
        await keep(feed, await download(feed, pace.timeoutMs, signal));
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
