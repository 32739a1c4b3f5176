import type { FastifyRequest } from 'fastify';
import { handSchema } from '@/core/api/palm';
import { HttpError } from '../http/errors';
import { MAX_BYTES } from './limits';
import type { PalmTask } from './pool';
import { refusal } from './refusals';

/** Room for the form's boundaries and its other field. */
const FORM_BYTES = 4096;

const LIMITS = { fileSize: MAX_BYTES + 1, files: 1, fields: 8, fieldSize: 256 };

/** Refuses what the headers alone rule out. */
export function checkHeaders({ headers }: FastifyRequest): void {
  if (!/^multipart\/form-data/i.test(headers['content-type'] ?? '')) throw refusal('not-multipart');
  if (Number(headers['content-length']) > MAX_BYTES + FORM_BYTES) throw refusal('too-many-bytes');
}

/** Reads the form into memory. `hold` hears of each piece of the photo, and may throw to refuse it. */
export async function readUpload(request: FastifyRequest, hold: (bytes: number) => void): Promise<PalmTask> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  let hand = '';
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'field') {
        if (part.fieldname === 'hand') hand = String(part.value).trim().toLowerCase();
        continue;
      }
      if (part.fieldname !== 'photo') throw refusal('no-photo');
      for await (const chunk of part.file as AsyncIterable<Buffer>) {
        chunks.push(chunk);
        bytes += chunk.length;
        if (bytes > MAX_BYTES) throw refusal('too-many-bytes');
        hold(chunk.length);
      }
    }
  } catch (error) {
    // A caller that is still sending hears no answer until the rest has been taken.
    request.raw.unpipe().resume();
    throw error instanceof HttpError ? error : refusal('bad-form');
  }

  if (bytes === 0) throw refusal('no-photo');
  const chosen = handSchema.safeParse(hand);
  if (!chosen.success) throw refusal('bad-hand');
  const photo = new Uint8Array(bytes);
  chunks.reduce((at, chunk) => at + chunk.copy(photo, at), 0);
  return { photo, hand: chosen.data };
}
