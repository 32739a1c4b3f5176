import * as z from 'zod/mini';
import { openBase } from './base';
import { checkYears } from './check-years';
import { asPackError, checkFormat, FIRST_RELEASE } from './format';
import { openPack, SECTIONS } from './open';
import type { Almanac, Pack } from './types';
import { baseSchema } from './years-schema';

const headSchema = z.extend(baseSchema, { version: z.int().check(z.positive()) });

/** Fields that a schema does not name are let through, so that a later pack can add some. */
function checkShape(schema: z.ZodMiniType, pack: unknown): void {
  const issue = schema.safeParse(pack).error?.issues[0];
  if (issue) throw new Error(`${issue.path.join('.')} is missing or malformed.`);
}

/**
 * Checks a pack's shape, that every column decodes and that they agree. It reads every year, so it yields
 * between them for a caller that must keep drawing. Refusals are `PackError`s.
 */
export function* checkPack(json: unknown): Generator<void, Pack> {
  checkFormat(json);
  const pack = json as Pack;
  try {
    checkShape(headSchema, pack);
    const base = openBase(pack);
    yield* checkYears(pack.years, base.calendar);
    for (const [name, section] of SECTIONS) {
      if (pack[name] === undefined && !FIRST_RELEASE.sections.includes(name)) continue;
      checkShape(z.object({ [name]: section.schema }), pack);
      yield;
      yield* section.check?.(pack[name], base) ?? [];
    }
    return pack;
  } catch (error) {
    throw asPackError(error);
  }
}

/** Checks a pack from outside in one go, and opens it as `openPack` does. */
export function validatePack(json: unknown, bundled?: unknown): Almanac {
  Array.from(checkPack(json));
  return openPack(json, bundled);
}
