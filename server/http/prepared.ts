import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';

const ENCODINGS = ['br', 'gzip', 'identity'] as const;
type Encoding = (typeof ENCODINGS)[number];

/** Above this, Brotli takes seconds over a pack for a few per cent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

const REPEAT_MS = 100;
const REPEAT_BYTES = 8 * 1024;

/** A JSON answer that many callers get, so it is written, hashed and compressed once. */
export interface Prepared {
  readonly etag: string;
  readonly bodies: Readonly<Record<Encoding, Buffer>>;
}

export async function prepareJson(value: unknown): Promise<Prepared> {
  const identity = Buffer.from(JSON.stringify(value));
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(identity, BROTLI),
    promisify(gzip)(identity),
  ]);
  return {
    // Weak, because the three encodings share it. Replicas agree on it, as it depends on the content alone.
    etag: `W/"${createHash('sha256').update(identity).digest('base64url').slice(0, 22)}"`,
    // Copied, since zlib's small results are views that keep a 16 KB chunk alive.
    bodies: { br: Buffer.from(br), gzip: Buffer.from(gzipped), identity },
  };
}

const encodingFor = new LRUCache<string, Encoding>({
  max: 64,
  memoMethod(header) {
    const accepted = new Negotiator({ headers: { 'accept-encoding': header } }).encodings([...ENCODINGS]);
    return ENCODINGS.find((encoding) => accepted.includes(encoding)) ?? 'identity';
  },
});

interface Answer {
  prepared: Prepared;
  cacheControl: string;
}

/** Sets the headers, and gives the smallest encoding that the caller takes, or no body with a 304. */
function negotiate(request: FastifyRequest, reply: FastifyReply, { prepared, cacheControl }: Answer) {
  const { 'if-none-match': known, 'accept-encoding': accepted = 'identity' } = request.headers;
  reply.header('etag', prepared.etag).header('cache-control', cacheControl).header('vary', 'Accept-Encoding');
  if (known?.includes(prepared.etag.slice('W/'.length))) return void reply.code(304);

  const encoding = encodingFor.memo(accepted);
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  reply.type('application/json; charset=utf-8');
  return prepared.bodies[encoding];
}

declare module 'fastify' {
  interface FastifyInstance {
    recentAnswers?: LRUCache<string, Answer>;
  }
}

/** Gives the body for a handler to return. Returning the reply would make each request await its stream. */
export function sendPrepared(
  request: FastifyRequest,
  reply: FastifyReply,
  prepared: Prepared,
  cacheControl: string,
): Buffer | undefined {
  const answer = { prepared, cacheControl };
  if (prepared.bodies.gzip.length <= REPEAT_BYTES) request.server.recentAnswers?.set(request.url, answer);
  return negotiate(request, reply, answer);
}

/**
 * In the morning rush every phone asks for the same few things. A small answer that was given a moment
 * ago is repeated ahead of the rate limiter and the route, which is cheaper even than refusing it.
 */
export function repeatRecentAnswers(app: FastifyInstance): void {
  const recent = new LRUCache<string, Answer>({ max: 64, ttl: REPEAT_MS, ttlResolution: 0 });
  app.decorate('recentAnswers', recent);
  app.addHook('onRequest', (request, reply, done) => {
    const answer = request.method === 'GET' && recent.get(request.url);
    if (answer) void reply.send(negotiate(request, reply, answer));
    else done();
  });
}
