import type { Instant, Interval } from '../dates/types';

export const ECLIPSED_BODIES = ['sun', 'moon'] as const;
export type EclipsedBody = (typeof ECLIPSED_BODIES)[number];

export const ECLIPSE_KINDS = ['penumbral', 'partial', 'total', 'annular'] as const;
export type EclipseKind = (typeof ECLIPSE_KINDS)[number];

/** An eclipse, as far as it is the same for the whole world. */
export interface WorldEclipse {
  readonly body: EclipsedBody;
  /** Where it is deepest. */
  readonly kind: EclipseKind;
  readonly greatest: Instant;
  /** While the Moon touches the Earth's full shadow. */
  readonly umbra?: Interval;
}

/** The first touch, the middle and the release. */
export interface Contacts {
  readonly sparsha: Instant;
  readonly madhya: Instant;
  readonly moksha: Instant;
}

/** The disc that hides the body, which is the Moon or the Earth's shadow, in radii of the hidden body. */
export interface Cover {
  readonly radius: number;
  /** From centre to centre. */
  readonly apart: number;
}

/** The share of the body's width that is hidden: 1 or more when all is. */
export const magnitudeOf = ({ radius, apart }: Cover) => (1 + radius - apart) / 2;

export function kindOf({ radius, apart }: Cover): EclipseKind {
  if (apart > Math.abs(radius - 1)) return 'partial';
  return radius > 1 ? 'total' : 'annular';
}
