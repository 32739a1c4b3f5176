import type { FastifyRequest } from 'fastify';
import { handSchema } from '@/core/api/palm';
import { HttpError } from '../http/errors';
import { MAX_BYTES } from './limits';
import type { PalmTask } from './pool';
import { refusal } from './refusals';

/** Room for the form's boundaries and its other field. */
const FORM_BYTES = 4096;

/** Photos are only ever held in memory, so those that are still arriving share this much of it. */
const MAX_ARRIVING_BYTES = 4 * MAX_BYTES;

const LIMITS = { fileSize: MAX_BYTES + 1, files: 1, fields: 8, fieldSize: 256 };

/** Refuses what the headers alone rule out. */
export function checkHeaders({ headers }: FastifyRequest): void {
  if (!/^multipart\/form-data/i.test(headers['content-type'] ?? '')) throw refusal('not-multipart');
  if (Number(headers['content-length']) > MAX_BYTES + FORM_BYTES) throw refusal('too-many-bytes');
}

export function createUploadReader(): (request: FastifyRequest) => Promise<PalmTask> {
  let arriving = 0;

  return async (request) => {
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
          arriving += chunk.length;
          if (bytes > MAX_BYTES) throw refusal('too-many-bytes');
          if (arriving > MAX_ARRIVING_BYTES) throw refusal('busy');
        }
      }
    } catch (error) {
      // A caller that is still sending hears no answer until the rest has been taken.
      request.raw.unpipe().resume();
      throw error instanceof HttpError ? error : refusal('bad-form');
    } finally {
      arriving -= bytes;
    }

    if (bytes === 0) throw refusal('no-photo');
    const chosen = handSchema.safeParse(hand);
    if (!chosen.success) throw refusal('bad-hand');
    return { photo: Buffer.concat(chunks), hand: chosen.data };
  };
}
