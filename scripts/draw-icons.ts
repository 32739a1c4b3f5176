import path from 'node:path';
import sharp from 'sharp';
import { MARK } from '@/lib/theme/mark';
import palette from '@/lib/theme/palette.json';
import { ROOT } from './expo';

interface Icon {
  size: number;
  /** The corner radius of the teal ground, out of 96. Without one the ground is clear. */
  radius?: number;
  /** Android crops an adaptive icon to its middle two thirds. */
  scale?: number;
  white?: boolean;
}

const ICONS: Record<string, Icon> = {
  'assets/icons/icon.png': { size: 1024, radius: 0 },
  'assets/icons/adaptive.png': { size: 1024, scale: 0.66 },
  'assets/icons/monochrome.png': { size: 1024, scale: 0.66, white: true },
  'assets/icons/splash.png': { size: 512, radius: 48, scale: 0.9 },
  'assets/icons/notification.png': { size: 96, scale: 1.25, white: true },
  'public/icon-192.png': { size: 192, radius: 22 },
  'public/icon-512.png': { size: 512, radius: 22 },
  'public/icon-maskable.png': { size: 512, radius: 0, scale: 0.9 },
};

function drawing({ size, radius, scale = 1, white }: Icon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 96 96">
    ${radius === undefined ? '' : `<rect width="96" height="96" rx="${radius}" fill="${palette.light.brand}"/>`}
    <g transform="translate(48 48) scale(${scale}) translate(-48 -48)">
      <path d="${MARK.sun}${MARK.bowl}" fill="${white ? 'white' : palette.fixed.gold}"/>
      <path d="${MARK.water}" fill="none" stroke="${white ? 'white' : palette.light.page}"
        stroke-width="${MARK.waterWidth}" stroke-linecap="round"/>
    </g>
  </svg>`;
}

for (const [file, icon] of Object.entries(ICONS)) {
  const image = sharp(Buffer.from(drawing(icon)));
  // The App Store refuses an icon that has an alpha channel.
  void (icon.radius === 0 ? image.removeAlpha() : image).png().toFile(path.join(ROOT, file));
}
