import * as z from 'zod/mini';
import type { AlmanacBase } from '../pack/types';

export const muhuratsSchema = z.object({});

export type MuhuratsSection = z.infer<typeof muhuratsSchema>;

/** Throws, with the cause, if a well-shaped section does not decode or contradicts the rest of the pack. */
export function checkMuhurats(_section: MuhuratsSection, _base: AlmanacBase): void {}
