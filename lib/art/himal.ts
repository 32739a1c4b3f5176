import { placed, type Drawing } from './drawing/shapes';
import { INKS } from './drawing/inks';
import { glow, isSunUp, sunArc } from './sky';

/** Snow peaks over three ridges, the nearest as dark as a hero's foot. */
export function himal(width: number, height: number, { snow = INKS.paper, shade = INKS.mist } = {}): Drawing {
  const peaks = [
    {
      d: 'M30 54L62 38L74 43L100 27L110 33L118 30L138 40L160 20L167 22L180 5L190 16L195 14L218 37L232 28L240 32L258 20L280 38L294 35L326 54V70H30z',
      fill: shade,
    },
    {
      d: 'M30 54L62 38L60 45L65 54zM74 43L100 27L98 35L103 40L97 54H68L79 46zM110 33L118 30L117 36L121 42L113 38zM138 40L160 20L158 30L162 33L167 22L180 5L177 19L183 26L175 35L180 54H128zM190 16L195 14L195 22L200 30L192 24zM218 37L232 28L230 36L235 44L230 54H212L221 43zM240 32L258 20L255 30L261 36L254 54H242L245 40zM280 38L294 35L292 41L298 54H288z',
      fill: snow,
    },
  ];
  const ridges = [
    {
      d: 'M0 50L20 45L46 53L66 48L84 52L106 44L126 50L146 44L166 49L188 40L208 49L228 45L246 50L268 43L292 51L312 47L324 50L342 45L360 50V90H0z',
      fill: INKS.deepTeal,
    },
    { d: 'M0 57Q45 48 100 56T215 55T360 55V90H0z', fill: INKS.dusk },
    { d: 'M0 60Q60 56 130 64T260 62T360 59V90H0z', fill: INKS.night },
  ];
  const [scale, scaleY] = [width / 360, height / 90];
  // The ridges stretch to any width; the peaks would turn into hills.
  const peakScale = Math.min(scale, scaleY * 1.5);
  return {
    width,
    height,
    shapes: [
      ...placed(peaks, { x: (width - 360 * peakScale) / 2, scale: peakScale, scaleY }),
      ...placed(ridges, { scale, scaleY }),
    ],
  };
}

/** The Himal under the sun's arc, lit from where the sun stands. */
export function horizon(width: number, progress?: number): Drawing {
  return {
    width,
    height: 110,
    shapes: [
      ...(isSunUp(progress) ? [glow(22 + (width - 44) * progress, 74)] : []),
      ...placed(sunArc(width - 22, 84, progress).shapes, { x: 11, y: 3 }),
      ...placed(himal(width, 84).shapes, { y: 26 }),
    ],
  };
}
