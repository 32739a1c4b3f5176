import type { Place } from '../sky/sun-times';
import type { Bilingual } from '../text/language';

export interface City extends Place {
  /** "us-dallas". Users' choices are stored under it, so it never changes. */
  readonly id: string;
  readonly name: Bilingual;
  /** The district in Nepal, the country elsewhere. */
  readonly region: Bilingual;
  readonly zone: string;
}

type CityRow = readonly [en: string, ne: string, north: number, east: number, ...alsoFoundBy: string[]];

/** How the bundled list is written. Within a zone, the city with the most Nepalis comes first. */
export interface Country {
  readonly code: string;
  readonly names: readonly [en: string, ne: string, ...alsoFoundBy: string[]];
  readonly zones: Readonly<Record<string, readonly CityRow[]>>;
}
