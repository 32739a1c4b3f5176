import { LINE_NAMES, type Hand, type PalmLine, type PalmResponse } from '@/core/api/palm';
import { clamp, place, type Point } from './geometry';
import { findPalm } from './hand/find-hand';
import { LANDMARK_LABELS, palmLength } from './hand/joints';
import type { HandModels } from './hand/models';
import { steadyLandmarks } from './hand/steady';
import { chartFrame } from './lines/chart';
import { traceLines } from './lines/trace';
import { contains, exposure, type Picture } from './picture';
import { planesOf } from './planes';
import { measureHand, measureLines } from './reading/measures';
import { writePart, writePortrait } from './reading/write';

/** In a palm shorter than this many pixels, a crease is thinner than one. */
const LEAST_PALM = 120;
/** Below this, lines that do not show are put down to distance, and not to focus. */
const SMALL_PALM = 200;

const share = (pixels: number, of: number) => Math.round(clamp(pixels / of, 0, 1) * 1e4) / 1e4;

export async function analyse(models: HandModels, picture: Picture, chosen: Hand): Promise<PalmResponse> {
  const palm = await findPalm(models, picture);
  if (typeof palm === 'string') return { handFound: false, reason: palm };
  if (palmLength(palm.landmarks) < LEAST_PALM) return { handFound: false, reason: 'too-far' };

  const { hand } = palm;
  const planes = planesOf(picture);
  const landmarks = await steadyLandmarks(models, planes, exposure(picture), palm.landmarks);
  const toShares = ({ x, y }: Point) => ({ x: share(x, picture.width), y: share(y, picture.height) });
  const chart = chartFrame(landmarks);
  const traced = traceLines(planes, chart);
  if (traced.filter(({ name, clarity }) => name !== 'fate' && clarity === 'clear').length < 2)
    return { handFound: false, reason: palmLength(landmarks) < SMALL_PALM ? 'too-far' : 'too-soft' };

  const inFrame = landmarks.map((point) => contains(picture, point));
  const measures = { ...measureHand(landmarks, inFrame), ...measureLines(traced) };
  const lines = LINE_NAMES.map((name): PalmLine => {
    const line = traced.find((candidate) => candidate.name === name);
    const { en, ne } = writePart(name, measures);
    const points = line?.points.map((point) => toShares(place(chart, point))) ?? [];
    return { name, clarity: line?.clarity ?? 'unseen', points, summary: en, summaryNe: ne };
  });

  const fingers = writePart('fingers', measures);
  const thumb = writePart('thumb', measures);
  return {
    handFound: true,
    hand,
    otherHand: hand !== chosen,
    landmarks: LANDMARK_LABELS.map((label, at) => ({
      ...toShares(landmarks[at]!),
      label,
      inFrame: inFrame[at]!,
    })),
    portrait: writePortrait(measures),
    lines,
    fingers: fingers.en,
    fingersNe: fingers.ne,
    thumb: thumb.en,
    thumbNe: thumb.ne,
  };
}
