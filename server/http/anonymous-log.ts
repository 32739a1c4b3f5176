import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/**
 * Fastify's own request lines hold the caller's address and query. Ours hold the route's pattern,
 * the status and the time taken: at `info` for a refusal, and at `debug` otherwise.
 */
export class AnonymousLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const level = reply.statusCode < 400 ? 'debug' : 'info';
    const line = {
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    request.log[level](line, 'Answered');
  }
}
