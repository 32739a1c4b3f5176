import * as z from 'zod/mini';
import { palmAnalysisSchema } from '@/core/api/palm';
import { defineCollection } from '@/lib/storage/define';

const pixels = z.number().check(z.positive());

const readingSchema = z.extend(palmAnalysisSchema, {
  id: z.uuid(),
  /** Relative to the file store, whose own address changes when iOS updates the app. */
  photoUri: z.string().check(z.regex(/^palm-[\w-]+\.jpg$/)),
  photoSize: z.object({ width: pixels, height: pixels }),
  createdAt: z.iso.datetime(),
});

export type PalmReading = z.infer<typeof readingSchema>;

/** A reading's photo is a file of its own, and stays out of the backup. */
export const readingsOf = defineCollection({
  key: 'palm',
  version: 1,
  schema: readingSchema,
  backup: { name: { en: 'Palm readings, without photos', ne: 'हस्तरेखा (फोटोबाहेक)' } },
});
