import * as z from 'zod/mini';

/** The body of every 4xx and 5xx answer: a stable code for the app, and the cause in English. */
export const errorSchema = z.object({ code: z.string(), message: z.string() });

export type ErrorBody = z.infer<typeof errorSchema>;
