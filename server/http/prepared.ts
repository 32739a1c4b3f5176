import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';

const SMALLEST_FIRST = ['br', 'gzip', 'identity'] as const;

/** Above this, Brotli takes seconds over a pack for a few per cent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** Room for every sign of every current period, or for every currency. */
const MOST_KEPT = 128;

/** An answer that every phone asks for. Hashing and compressing it for each would be most of the server's work. */
export interface Prepared {
  readonly etag: string;
  readonly bodies: Readonly<Record<(typeof SMALLEST_FIRST)[number], Buffer>>;
}

export async function prepare(answer: unknown): Promise<Prepared> {
  const json = Buffer.from(JSON.stringify(answer));
  return {
    etag: `W/"${createHash('sha256').update(json).digest('base64url')}"`,
    bodies: {
      br: await promisify(brotliCompress)(json, BROTLI),
      gzip: await promisify(gzip)(json),
      identity: json,
    },
  };
}

/** Prepares each named answer once, and again after any of its `sources` is replaced. */
export function keepPrepared() {
  const kept = new LRUCache<string, Promise<Prepared>, () => unknown>({
    max: MOST_KEPT,
    memoMethod: (_name, _stale, { context: write }) => prepare(write()),
  });
  let madeFrom: readonly unknown[] = [];
  return (name: string, sources: readonly unknown[], write: () => unknown) => {
    if (sources.some((source, index) => source !== madeFrom[index])) kept.clear();
    madeFrom = sources;
    return kept.memo(name, { context: write });
  };
}

/** Sends the smallest encoding that the caller takes. */
export function sendPrepared(reply: FastifyReply, { etag, bodies }: Prepared): FastifyReply {
  const accepted = new Negotiator(reply.request).encodings([...SMALLEST_FIRST]);
  const encoding = SMALLEST_FIRST.find((name) => accepted.includes(name)) ?? 'identity';
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply.header('etag', etag).type('application/json; charset=utf-8').send(bodies[encoding]);
}
