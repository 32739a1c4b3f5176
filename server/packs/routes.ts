import { createHash } from 'node:crypto';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { packQuerySchema, signedPackSchema } from '@/core/api/packs';
import type { ServerContext } from '../context';
import { watchFile } from '../files/watched-file';
import { cdnCaching } from '../http/caching';
import { HttpError, readQuery } from '../http/errors';
import { compressPack, sendPack } from './compressed';

export const SIGNED_PACK_FILE = 'signed-pack.json';

/** Short, so that a sudden holiday reaches phones at once. */
const CACHING = cdnCaching(60);

async function readSignedPack(text: string) {
  const { data: signed } = signedPackSchema.safeParse(JSON.parse(text));
  if (!signed) throw new Error('It is not a signed pack. Publish the file that "almanac sign" writes.');
  if (
    createHash('sha256').update(signed.pack).digest('hex') !== signed.digest ||
    JSON.parse(signed.pack).version !== signed.version
  ) {
    throw new Error('It was changed after it was signed.');
  }
  return { version: signed.version, compressed: await compressPack(JSON.stringify(signed)) };
}

/** Serves the pack that the operator signed elsewhere. The server holds no key. */
export async function packRoutes(app: FastifyInstance, { dataDir }: ServerContext): Promise<void> {
  const published = watchFile(app, join(dataDir, SIGNED_PACK_FILE), readSignedPack);

  app.get('/packs/latest', { compress: false }, async (request, reply) => {
    const { after } = readQuery(packQuerySchema, request);
    const { value: pack, damaged } = published;
    if (pack && pack.version > (after ?? 0)) return sendPack(reply.headers(CACHING), pack.compressed);
    // The damaged file may be a newer pack, so nobody can be told that they are up to date.
    if (damaged)
      throw new HttpError(503, 'damaged-pack', 'The published pack is damaged. The log has the cause.');
    if (after === undefined) throw new HttpError(404, 'no-pack', 'No pack has been published.');
    return reply.code(204).headers(CACHING).send();
  });
}
