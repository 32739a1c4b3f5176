import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';

const ENCODINGS = ['br', 'gzip', 'identity'] as const;
type Encoding = (typeof ENCODINGS)[number];

/** Above this, Brotli takes seconds over a pack for a few per cent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** A JSON answer that many callers get, so it is written, hashed and compressed once. */
export interface Prepared {
  readonly etag: string;
  readonly bodies: Readonly<Record<Encoding, Buffer>>;
  /** Its weight in a cache. */
  readonly bytes: number;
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
    bytes: br.length + gzipped.length + identity.length,
  };
}

const encodingFor = new LRUCache<string, Encoding>({
  max: 64,
  memoMethod(header) {
    const accepted = new Negotiator({ headers: { 'accept-encoding': header } }).encodings([...ENCODINGS]);
    return ENCODINGS.find((encoding) => accepted.includes(encoding)) ?? 'identity';
  },
});

/**
 * Sets the headers and gives the body for the handler to return: the smallest encoding that the caller
 * takes, or none with a 304. Returning the reply instead would make each request await its stream's end.
 */
export function sendPrepared(
  request: FastifyRequest,
  reply: FastifyReply,
  { etag, bodies }: Prepared,
  cacheControl: string,
): Buffer | undefined {
  const { 'if-none-match': known, 'accept-encoding': accepted = 'identity' } = request.headers;
  reply.header('etag', etag).header('cache-control', cacheControl).header('vary', 'Accept-Encoding');
  if (known?.includes(etag.slice('W/'.length))) return void reply.code(304);

  const encoding = encodingFor.memo(accepted);
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  reply.type('application/json; charset=utf-8');
  return bodies[encoding];
}
