import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import type { CanvasProps, Picture, PictureLine } from '@/lib/services/pictures';

const fontOf = ({ size, font }: PictureLine, scale = 1) => `${size * scale}px ${font}, sans-serif`;

function write(pen: CanvasRenderingContext2D, line: PictureLine) {
  pen.font = fontOf(line);
  pen.font = fontOf(line, Math.min(1, line.width / pen.measureText(line.text).width));
  const { fontBoundingBoxAscent: above, fontBoundingBoxDescent: below } = pen.measureText(line.text);
  pen.fillStyle = line.colour;
  pen.textAlign = 'center';
  pen.fillText(line.text, line.x, line.y + (above - below) / 2);
}

const loaded = (scenery: HTMLImageElement, { lines }: Picture) =>
  Promise.all([scenery.decode(), ...lines.map((line) => document.fonts.load(fontOf(line), line.text))]);

/** An SVG image cannot reach the page's fonts, so the words are written on the canvas itself. */
function paint(canvas: HTMLCanvasElement, scenery: HTMLImageElement, { units, lines, pixels }: Picture) {
  const pen = canvas.getContext('2d')!;
  pen.resetTransform();
  pen.drawImage(scenery, 0, 0);
  pen.scale(pixels / units, pixels / units);
  for (const line of lines) write(pen, line);
}

export function BrowserCanvas({ picture, side, ref }: CanvasProps) {
  const { svg, pixels } = picture;
  const canvas = useRef<HTMLCanvasElement>(null);
  const scenery = useMemo(() => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    return image;
  }, [svg]);

  useEffect(() => {
    let current = true;
    void loaded(scenery, picture).then(
      () => current && canvas.current && paint(canvas.current, scenery, picture),
    );
    return () => void (current = false);
  }, [scenery, picture]);

  useImperativeHandle(ref, () => ({
    async toPng() {
      await loaded(scenery, picture);
      paint(canvas.current!, scenery, picture);
      const png = await new Promise<Blob | null>((resolve) => canvas.current!.toBlob(resolve));
      if (!png) throw new Error('The browser made no picture.');
      return new Uint8Array(await png.arrayBuffer());
    },
  }));

  return <canvas ref={canvas} width={pixels} height={pixels} style={{ width: side, height: side }} />;
}
