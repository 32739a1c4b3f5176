import type { ComponentType, Ref } from 'react';

/** One line of text, centred on `x` and `y` in its picture's units. It shrinks to fit `width`. */
export interface PictureLine {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  /** A family that the app has loaded. */
  font: string;
  colour: string;
}

/** A square drawing with words on it. They stay text, since only the system joins Devanagari rightly. */
export interface Picture {
  /** The drawing, as an SVG document that is `pixels` wide. */
  svg: string;
  /** Its side, in the units of its lines. */
  units: number;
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
