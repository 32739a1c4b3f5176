import type { Drawing } from './drawing/shapes';
import { INKS } from './drawing/inks';

/** Dashain's bamboo swing. */
export const ping = (ink = INKS.gold): Drawing => ({
  width: 120,
  height: 122,
  shapes: [
    {
      d: 'M6 120Q26 62 50 26Q58 13 70 5M26 120Q34 60 42 26Q45 12 38 1M114 120Q94 62 70 26Q62 13 50 5M94 120Q86 60 78 26Q75 12 82 1',
      stroke: ink,
      strokeWidth: 2.4,
    },
    { d: 'M36 37H84', stroke: ink, strokeWidth: 3 },
    { d: 'M53 37L60 104M66 37L73 102', stroke: ink, strokeWidth: 1.1 },
    { d: 'M57 105L76 102', stroke: ink, strokeWidth: 2.6 },
    { d: 'M59.2 68a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0 -7.6 0z', fill: ink },
    { d: 'M63.6 75L65 87', stroke: ink, strokeWidth: 5.5 },
    { d: 'M64 88L64 103M66.5 88L69 102M62 76L57 72M66 75.5L69.5 70', stroke: ink, strokeWidth: 2.2 },
  ],
});
