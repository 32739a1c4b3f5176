import type { FastifyInstance } from 'fastify';

export async function palmRoutes(_app: FastifyInstance, _options: { workers?: number }): Promise<void> {}
