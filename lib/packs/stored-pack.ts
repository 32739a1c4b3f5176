import type { PackManifest } from '@/core/api/pack-manifest';
import type { SignedPack } from '@/core/api/packs';

export const STORED_PACK = 'almanac.pack';
const FORMAT = 1;

/** One file, so that it is replaced in one step: a line of JSON with the manifest, then the pack's own text. */
export function toStoredPack({ pack, ...manifest }: SignedPack): string {
  return `${JSON.stringify({ format: FORMAT, ...manifest })}\n${pack}`;
}

export function fromStoredPack(text: string): PackManifest & { pack: string } {
  const lineEnd = text.indexOf('\n');
  const { format, ...manifest } = JSON.parse(text.slice(0, lineEnd)) as PackManifest & { format: unknown };
  if (format !== FORMAT) throw new Error('The stored pack has an unknown format.');
  return { ...manifest, pack: text.slice(lineEnd + 1) };
}
