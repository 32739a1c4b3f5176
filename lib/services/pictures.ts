import type { ComponentType, Ref } from 'react';
import type { Drawing } from '@/lib/art/drawing/shapes';
import type { FONTS } from '@/lib/theme/fonts';

/** One line of text, centred on `x` and `y` in its drawing's units. It shrinks to fit `width`. */
export interface PictureLine {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  weight: keyof typeof FONTS;
  colour: string;
}

/** A square drawing with words on it. They stay text, since only the system joins Devanagari rightly. */
export interface Picture {
  drawing: Drawing;
  lines: readonly PictureLine[];
  /** The side of its PNG. */
  pixels: number;
}

export interface ShownPicture {
  toPng(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface CanvasProps {
  picture: Picture;
  /** Its side on screen, in points. */
  side: number;
  ref: Ref<ShownPicture>;
}

export interface Pictures {
  /** Shows a picture, and makes the PNG of just what it shows. It may suspend while its code loads. */
  Canvas: ComponentType<CanvasProps>;
  /** Opens the share sheet. A browser that cannot share files saves it instead. */
  share(name: string, png: Uint8Array<ArrayBuffer>): Promise<'shared' | 'saved'>;
}
