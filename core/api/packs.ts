import * as z from 'zod/mini';

/** The most that a signed pack may weigh, uncompressed. */
export const MAX_PACK_BYTES = 8 * 1024 * 1024;

const AFTER_RULE = 'must be a pack version, which is a whole number';

const hex = (bytes: number) => z.string().check(z.regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`)));

/** The query of `GET /packs/latest`. With `after`, a pack that is no newer gets 204 and no body. */
export const packQuerySchema = z.object({
  after: z.optional(z.pipe(z.string(AFTER_RULE).check(z.regex(/^\d+$/, AFTER_RULE)), z.transform(Number))),
});

/** What `almanac sign` writes and `GET /packs/latest` serves. */
export const signedPackSchema = z.object({
  version: z.int().check(z.positive()),
  keyId: hex(8),
  /** SHA-256 of `pack` as UTF-8. */
  digest: hex(32),
  /** Ed25519 over the manifest: the three fields above. */
  signature: hex(64),
  /** The pack's JSON, kept as text so that its digest does not depend on how JSON is written. */
  pack: z.string(),
});

export type SignedPack = z.infer<typeof signedPackSchema>;
