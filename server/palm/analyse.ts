import { LINE_NAMES, type Hand, type PalmLine, type PalmResponse } from '@/core/api/palm';
import { clamp, place, type Point } from './geometry';
import { findPalm } from './hand/find-hand';
import { LANDMARK_LABELS } from './hand/joints';
import type { HandModels } from './hand/models';
import { chartFrame } from './lines/chart';
import { traceLines } from './lines/trace';
import { contains, type Picture } from './picture';
import { readFingers, readThumb } from './reading/read-digits';
import { readLine } from './reading/read-lines';

const share = (pixels: number, of: number) => Math.round(clamp(pixels / of, 0, 1) * 1e4) / 1e4;

export async function analyse(models: HandModels, picture: Picture, chosen: Hand): Promise<PalmResponse> {
  const palm = await findPalm(models, picture);
  if (typeof palm === 'string') return { handFound: false, reason: palm };

  const { hand, landmarks } = palm;
  const toShares = ({ x, y }: Point) => ({ x: share(x, picture.width), y: share(y, picture.height) });
  const chart = chartFrame(landmarks);
  const traced = traceLines(picture, chart);
  const lines = LINE_NAMES.map((name): PalmLine => {
    const line = traced.find((candidate) => candidate.name === name);
    const { en, ne } = readLine(name, traced);
    const points = line?.points.map((point) => toShares(place(chart, point))) ?? [];
    return { name, clarity: line?.clarity ?? 'unseen', points, summary: en, summaryNe: ne };
  });

  const inFrame = landmarks.map((point) => contains(picture, point));
  const fingers = readFingers(landmarks, inFrame);
  const thumb = readThumb(landmarks, inFrame);
  return {
    handFound: true,
    hand,
    otherHand: hand !== chosen,
    landmarks: LANDMARK_LABELS.map((label, at) => ({
      ...toShares(landmarks[at]!),
      label,
      inFrame: inFrame[at]!,
    })),
    lines,
    fingers: fingers.en,
    fingersNe: fingers.ne,
    thumb: thumb.en,
    thumbNe: thumb.ne,
  };
}
