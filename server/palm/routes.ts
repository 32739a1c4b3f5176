import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import type { PalmResponse } from '@/core/api/palm';
import { createIntake, type Patience } from './intake';
import { createPool } from './pool';
import { refusal } from './refusals';
import { checkHeaders, readUpload } from './upload';

interface PalmOptions {
  workers?: number;
  patience?: Patience;
}

export async function palmRoutes(
  app: FastifyInstance,
  { workers = 1, patience }: PalmOptions,
): Promise<void> {
  const pool = createPool({
    workers,
    onError: ({ stack }) => app.log.error({ stack }, 'A palm worker died'),
  });
  const admit = createIntake(patience);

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
    const upload = admit(() => request.raw.destroy());
    try {
      const task = await readUpload(request, upload.hold);
      upload.arrived();
      const outcome = await pool.run(task);
      if (typeof outcome === 'string') throw refusal(outcome);
      void reply.header('cache-control', 'no-store');
      return outcome;
    } finally {
      upload.release();
    }
  });
}
