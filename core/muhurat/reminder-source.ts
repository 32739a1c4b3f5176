import type { HeldMuhurat } from './held';

/** What a reminder records of its muhurat: "muhurat:bibaha:2083-10-04", then any town but Kathmandu. */
export const muhuratSource = ({ rite, bsDate, town }: HeldMuhurat) =>
  `muhurat:${rite}:${bsDate}${town ? `:${town.id}` : ''}`;

/** The BS date under which a reminder's muhurat is listed. */
export const listedDateOf = (source: string | undefined) =>
  source?.startsWith('muhurat:') ? source.split(':')[2] : undefined;
