import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import type { PalmResponse } from '@/core/api/palm';
import { MAX_BYTES } from './limits';
import { createPool } from './pool';
import { refusal } from './refusals';
import { checkHeaders, readUpload } from './upload';

/** Photos are only ever held in memory. All that are arriving or waiting share this much of it. */
const MAX_HELD_BYTES = 3 * MAX_BYTES;

export async function palmRoutes(app: FastifyInstance, { workers = 1 }: { workers?: number }): Promise<void> {
  const pool = createPool({
    workers,
    onError: ({ stack }) => app.log.error({ stack }, 'A palm worker died'),
  });
  let held = 0;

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
    let own = 0;
    try {
      const task = await readUpload(request, (bytes) => {
        if (held + bytes > MAX_HELD_BYTES) throw refusal('busy');
        held += bytes;
        own += bytes;
      });
      const outcome = await pool.run(task);
      if (typeof outcome === 'string') throw refusal(outcome);
      void reply.header('cache-control', 'no-store');
      return outcome;
    } finally {
      held -= own;
    }
  });
}
