import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

export async function rashifalRoutes(_app: FastifyInstance, _context: ServerContext): Promise<void> {}
