export type Fields = Record<string, unknown>;

export interface Versioned {
  version: number;
  /** `migrations[n]` makes version n's fields from version n − 1's. They are unchecked, and it may throw. */
  migrations?: Readonly<Record<number, (older: Fields) => Fields>>;
}

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isVersion = (value: unknown): value is number => Number.isInteger(value) && Number(value) >= 1;

export function parseFields(text: string): Fields | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return isFields(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Brings fields of version `from` up to the format's. Undefined if a step is missing or fails. */
export function migrate(
  { version, migrations }: Versioned,
  from: number,
  fields: Fields,
): Fields | undefined {
  let migrated: Fields | undefined = fields;
  try {
    for (let next = from + 1; migrated && next <= version; next++) migrated = migrations?.[next]?.(migrated);
    return migrated;
  } catch {
    return undefined;
  }
}
