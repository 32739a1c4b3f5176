import type { Language } from '@/core/text/language';
import type { Face, Size } from '@/lib/services/widget-face';
import { faceStrings } from './strings';
import { himalFoot, line } from './parts';

/** Shown when the date is not known, since an old date would mislead and a blank would look broken. */
export function invitation(language: Language, { width, height }: Size): Face {
  const t = faceStrings[language];
  const across = { x: 8, width: width - 16 };
  return {
    width,
    height,
    ground: 'dawn',
    label: t.open,
    path: '/',
    parts: [
      ...himalFoot(width, height),
      line(t.open, { ...across, middle: height / 2 - 32, size: 16, colour: 'brand' }),
      line(t.forDate, { ...across, middle: height / 2 - 10, size: 12, colour: 'soft', bold: false }),
    ],
  };
}
