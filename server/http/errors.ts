import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod/mini';
import type { ErrorBody } from '@/core/api/error';

/** A refusal whose cause the caller may read. */
export class HttpError extends Error {
  override name = 'HttpError';
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** One sentence for each field that a schema refused. The schema's messages begin with a verb. */
export function describeIssues({ issues }: z.core.$ZodError): string {
  return [...new Set(issues.map(({ path, message }) => `${path.join('.')} ${message}.`))].join(' ');
}

/** The request's query, or a 400 that names what is wrong with it. */
export function readQuery<T>(schema: z.ZodMiniType<T>, request: FastifyRequest): T {
  const result = schema.safeParse(request.query);
  if (!result.success) throw new HttpError(400, 'bad-request', describeIssues(result.error));
  return result.data;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  let body: ErrorBody = { code: 'bad-request', message: error.message };
  if (error instanceof HttpError) {
    body.code = error.code;
  } else if (status >= 500) {
    // Only the stack: an error's other properties may hold what the user sent.
    request.log.error({ stack: error.stack }, 'A request failed');
    body = { code: 'internal', message: 'The server failed. Its log has the cause.' };
  }
  void reply.code(status).header('cache-control', 'no-store').send(body);
}
