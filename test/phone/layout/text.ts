import { readFileSync } from 'node:fs';
import type { NativeView } from '../native/fabric';
import { isField } from '../views';

interface TextStyle {
  fontFamily?: string;
  fontSize?: number;
  lineHeight?: number;
  letterSpacing?: number;
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

/** What a line may not break. `gap` is the space after it, which may hang over the line's end. */
export interface Word {
  text: string;
  width: number;
  gap: number;
  height: number;
}

const AFTER_BREAK = /(?<=[ \n/–—-])/;
const ENDS_IN_BREAK = /[ \n/–—-]$/;

function fontFile(family: string) {
  if (family === 'ionicons') return require.resolve('../../../assets/fonts/ionicons.ttf');
  return require.resolve(`@expo-google-fonts/noto-sans-devanagari/${family.split('_')[1]}/${family}.ttf`);
}

function runsOf(view: NativeView, inherited: TextStyle): [string, TextStyle][] {
  if (view.type === 'RCTRawText') return [[String(view.props.text), inherited]];
  const style = { ...inherited, ...view.props };
  // A field scrolls its text, so it needs only the height of a line.
  return isField(view) ? [[' ', style]] : view.children.flatMap((child) => runsOf(child, style));
}

/** Measures text in the app's own fonts with HarfBuzz, Android's shaper, so conjuncts have their true width. */
export async function loadShaper() {
  const harfbuzz = await import('harfbuzzjs');
  const buffer = new harfbuzz.Buffer();

  /** Its measures are in ems. */
  function openFont(family: string) {
    const face = new harfbuzz.Face(new harfbuzz.Blob(readFileSync(fontFile(family))));
    const font = new harfbuzz.Font(face);
    const { ascender, descender, lineGap } = font.hExtents();
    return {
      height: (ascender - descender + lineGap) / face.upem,
      widthOf(text: string) {
        if (!text) return 0;
        buffer.reset();
        buffer.addText(text);
        buffer.guessSegmentProperties();
        harfbuzz.shape(font, buffer);
        return buffer.getGlyphPositions().reduce((sum, glyph) => sum + glyph.xAdvance, 0) / face.upem;
      },
    };
  }
  const fonts: Record<string, ReturnType<typeof openFont>> = {};

  return function wordsOf(paragraph: NativeView, fontScale: number): Word[] {
    const words: Word[] = [];
    for (const [run, style] of runsOf(paragraph, {})) {
      const family = style.fontFamily ?? 'NotoSansDevanagari_400Regular';
      const font = (fonts[family] ??= openFont(family));
      const most = style.allowFontScaling === false ? 1 : style.maxFontSizeMultiplier || Infinity;
      const scale = Math.min(fontScale, most);
      const size = (style.fontSize ?? 14) * scale;
      const height = style.lineHeight ? style.lineHeight * scale : font.height * size;

      for (const text of run.split(AFTER_BREAK)) {
        const ink = text.replace(/[ \n]$/, '');
        const width = font.widthOf(ink) * size + (style.letterSpacing ?? 0) * ink.length;
        // A word may go on in another style.
        const start = ENDS_IN_BREAK.test(words.at(-1)?.text ?? ' ') ? undefined : words.pop();
        words.push({
          text: (start?.text ?? '') + text,
          width: (start?.width ?? 0) + width,
          gap: text.endsWith(' ') ? font.widthOf(' ') * size : 0,
          height: Math.max(start?.height ?? 0, height),
        });
      }
    }
    return words;
  };
}

/** The size of the words when set in lines no wider than `room`. */
export function wrap(words: Word[], room: number, mostLines = Infinity) {
  const lines: { width: number; height: number }[] = [];
  let previous: Word | undefined;
  for (const word of words) {
    const line = lines.at(-1);
    const width = (line?.width ?? 0) + (previous?.gap ?? 0) + word.width;
    // Yoga hands back a measured width as a 32-bit float, a hair less than it was given.
    if (!line || previous?.text.endsWith('\n') || width > room + 0.05) lines.push({ ...word });
    else Object.assign(line, { width, height: Math.max(line.height, word.height) });
    previous = word;
  }
  return {
    width: Math.min(room, Math.max(0, ...lines.map((line) => line.width))),
    height: lines.slice(0, mostLines).reduce((sum, line) => sum + line.height, 0),
  };
}
