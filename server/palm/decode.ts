import sharp from 'sharp';
import { PHOTO_EDGE } from '@/core/api/palm';
import { MAX_PIXELS, MIN_EDGE, type PhotoProblem } from './limits';
import type { Picture } from './picture';

// libvips would otherwise keep recent photos in memory, and parse formats such as SVG and TIFF.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });

/** The photo turned upright by its EXIF tag, and no larger than the app would send it. */
export async function decode(bytes: Uint8Array): Promise<Picture | PhotoProblem> {
  try {
    // The size is checked here, from the header alone, so that the refusal can name its cause.
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
    const { width, height, format, isProgressive } = await image.metadata();
    if (width * height > MAX_PIXELS[format === 'jpeg' && !isProgressive ? 'baselineJpeg' : 'other'])
      return 'too-many-pixels';

    const { data, info } = await image
      .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    if (Math.min(info.width, info.height) < MIN_EDGE) return 'too-few-pixels';
    return { width: info.width, height: info.height, rgb: data };
  } catch {
    return 'not-an-image';
  }
}
