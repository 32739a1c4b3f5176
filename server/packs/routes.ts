import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { packQuerySchema, signedPackSchema } from '@/core/api/packs';
import type { WatchedFile } from '../files/watched-file';
import { cdnCaching } from '../http/caching';
import { HttpError, readQuery } from '../http/errors';
import { prepare, sendPrepared, type Prepared } from '../http/prepared';

export const SIGNED_PACK_FILE = 'signed-pack.json';

/** Short, so that a sudden holiday reaches phones at once. */
const CACHING = cdnCaching(60);

interface PublishedPack {
  version: number;
  answer: Prepared;
}

export async function readSignedPack(text: string): Promise<PublishedPack> {
  const { data: signed } = signedPackSchema.safeParse(JSON.parse(text));
  if (!signed) throw new Error('It is not a signed pack. Publish the file that "almanac sign" writes.');
  if (
    createHash('sha256').update(signed.pack).digest('hex') !== signed.digest ||
    JSON.parse(signed.pack).version !== signed.version
  ) {
    throw new Error('It was changed after it was signed.');
  }
  return { version: signed.version, answer: await prepare(signed) };
}

/** Serves the pack that the operator signed elsewhere. The server holds no key. */
export async function packRoutes(
  app: FastifyInstance,
  { published }: { published: WatchedFile<PublishedPack> },
): Promise<void> {
  app.get('/packs/latest', { compress: false }, async (request, reply) => {
    const { after } = readQuery(packQuerySchema, request);
    const { value: pack, damaged } = await published();
    if (pack && pack.version > (after ?? 0)) return sendPrepared(reply.headers(CACHING), pack.answer);
    // The damaged file may be a newer pack, so nobody can be told that they are up to date.
    if (damaged)
      throw new HttpError(503, 'damaged-pack', 'The published pack is damaged. The log has the cause.');
    if (after === undefined) throw new HttpError(404, 'no-pack', 'No pack has been published.');
    return reply.code(204).headers(CACHING).send();
  });
}
