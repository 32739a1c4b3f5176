import { createHash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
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
}

export function prepareJson(value: unknown): Prepared {
  const identity = Buffer.from(JSON.stringify(value));
  const [br, gzipped] = [brotliCompressSync(identity, BROTLI), gzipSync(identity)];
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

/** Sends the smallest encoding that the caller takes, or 304 if the caller has it already. */
export function sendPrepared(reply: FastifyReply, { etag, bodies }: Prepared, cacheControl: string): void {
  const { 'if-none-match': known, 'accept-encoding': accepted = 'identity' } = reply.request.headers;
  reply.header('etag', etag).header('cache-control', cacheControl).header('vary', 'Accept-Encoding');
  if (known?.includes(etag.slice('W/'.length))) return void reply.code(304).send();

  const encoding = encodingFor.memo(accepted);
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  void reply.type('application/json; charset=utf-8').send(bodies[encoding]);
}
