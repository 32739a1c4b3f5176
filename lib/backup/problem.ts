import type { Bilingual } from '@/core/text/language';

export type BackupProblem =
  | { kind: 'unopened' | 'not-a-backup' | 'cut-short' | 'newer' | 'too-large' | 'storage' }
  | { kind: 'too-many'; section: Bilingual; limit: number }
  /** `position` counts a collection's items from 1. */
  | { kind: 'bad-field'; section: Bilingual; field: string; position?: number };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`The backup was refused: ${problem.kind}.`);
    this.problem = problem;
  }
}

/** Whatever is not a fault of the file came from the device's storage. */
export const problemOf = (error: unknown): BackupProblem =>
  error instanceof BackupError ? error.problem : { kind: 'storage' };
