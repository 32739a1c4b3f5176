import path from 'node:path';
import sharp from 'sharp';
import { svgText } from '@/lib/art/svg-text';
import { pictureFile, PICTURES } from '@/lib/widgets/pictures';
import { ROOT } from './expo';

/** Motifs and moons are shown at under half their own size, and an iPhone has three pixels to a point. */
const pixelsFor = (width: number) => Math.round(width * (width > 100 ? 3 : 1.5));

const files = new Map(
  Object.entries(PICTURES).flatMap(([name, draw]) =>
    (['light', 'dark'] as const).map((scheme) => [pictureFile(name, scheme), draw(scheme)]),
  ),
);

for (const [file, drawing] of files) {
  void sharp(Buffer.from(svgText(drawing, pixelsFor(drawing.width))))
    .png({ palette: true })
    .toFile(path.join(ROOT, 'assets/widgets/ios', file));
}
