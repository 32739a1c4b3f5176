import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';
import type { WallClock } from '@/core/dates/zone';
import type { KarmakandaText } from '@/core/karmakanda/open';
import { textSize } from '@/lib/theme/text-size';

/** What every row of the reader needs to know. */
export interface Reading {
  text: KarmakandaText;
  size: number;
  /** Present while Roman letters are on. */
  toRoman?: (devanagari: string, options?: { vernacular?: boolean }) => string;
  /** Missing while the sankalpa is for now. */
  sankalpaTime?: WallClock;
  editSankalpa(): void;
  /** In a shraddha for one person: which of the sankalpa's choices that is. */
  departed: number;
  setDeparted(choice: number): void;
  /** Brings the row with this key to the top. */
  jumpTo(key: string): void;
}

export const ReadingContext = createContext<Reading | undefined>(undefined);

export const useReading = () => use(ReadingContext)!;

const sized = (fontSize: number, leading: number): TextStyle => ({
  fontSize: textSize(Math.round(fontSize)),
  lineHeight: textSize(Math.ceil(Math.round(fontSize) * leading)),
});

/** The reader's type scale. Sanskrit stacks its conjuncts deep, so verses get the most leading. */
export function useReaderType() {
  const { size } = useReading();
  return {
    verse: sized(size, 1.8),
    heading: sized(size, 1.6),
    prose: sized(size * 0.87, 1.65),
    note: sized(size * 0.76, 1.65),
  };
}
