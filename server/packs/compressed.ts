import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';

const SMALLEST_FIRST = ['br', 'gzip', 'identity'] as const;

/** Above this, Brotli takes seconds over a pack for a few per cent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** A pack is too big to hash and compress for each caller, as the plugins do with other answers. */
export interface CompressedPack {
  readonly etag: string;
  readonly bodies: Readonly<Record<(typeof SMALLEST_FIRST)[number], Buffer>>;
}

export async function compressPack(json: string): Promise<CompressedPack> {
  return {
    etag: `W/"${createHash('sha256').update(json).digest('base64url')}"`,
    bodies: {
      br: await promisify(brotliCompress)(json, BROTLI),
      gzip: await promisify(gzip)(json),
      identity: Buffer.from(json),
    },
  };
}

/** Sends the smallest encoding that the caller takes. */
export function sendPack(reply: FastifyReply, { etag, bodies }: CompressedPack): FastifyReply {
  const accepted = new Negotiator(reply.request).encodings([...SMALLEST_FIRST]);
  const encoding = SMALLEST_FIRST.find((name) => accepted.includes(name)) ?? 'identity';
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply.header('etag', etag).type('application/json; charset=utf-8').send(bodies[encoding]);
}
