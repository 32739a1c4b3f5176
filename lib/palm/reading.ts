import * as z from 'zod/mini';
import { palmAnalysisSchema } from '@/core/api/palm';

const VERSION = 1;

const pixels = z.number().check(z.positive());

const readingSchema = z.extend(palmAnalysisSchema, {
  id: z.uuid(),
  /** Relative to the file store, whose own address changes when iOS updates the app. */
  photoUri: z.string(),
  photoSize: z.object({ width: pixels, height: pixels }),
  createdAt: z.iso.datetime(),
});

export type PalmReading = z.infer<typeof readingSchema>;

export const writeReading = (reading: PalmReading) => JSON.stringify({ version: VERSION, ...reading });

/** Undefined for a damaged record, or one from a later release. */
export function parseReading(text: string): PalmReading | undefined {
  try {
    const record = JSON.parse(text) as { version?: unknown };
    return record.version === VERSION ? readingSchema.parse(record) : undefined;
  } catch {
    return undefined;
  }
}
