import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import type { PalmResponse } from '@/core/api/palm';
import { createPool } from './pool';
import { refusal } from './refusals';
import { checkHeaders, createUploadReader } from './upload';

export async function palmRoutes(app: FastifyInstance, { workers = 1 }: { workers?: number }): Promise<void> {
  const pool = createPool({
    workers,
    onError: ({ stack }) => app.log.error({ stack }, 'A palm worker died'),
  });
  const readUpload = createUploadReader();

  await app.register(multipart);
  app.addHook('onClose', pool.close);
  app.addHook('preParsing', async (request) => {
    checkHeaders(request);
    pool.refuseIfFull();
  });
  app.addHook('onError', async (_request, reply, { statusCode }) => {
    if (statusCode === 503) void reply.header('retry-after', 2);
  });

  app.post('/palm', async (request, reply): Promise<PalmResponse> => {
    const outcome = await pool.run(await readUpload(request));
    if (typeof outcome === 'string') throw refusal(outcome);
    void reply.header('cache-control', 'no-store');
    return outcome;
  });
}
