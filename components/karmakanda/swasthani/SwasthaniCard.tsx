import { chaptersOn } from '@/core/karmakanda/swasthani-month';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useToday } from '@/lib/time/use-time';
import { TodaysChapter } from './TodaysChapter';

/** Offers today's chapter. Outside the month it draws nothing, and loads no titles, words or stored count. */
export function SwasthaniCard() {
  const chapters = chaptersOn(useAlmanac(), useToday());
  return chapters.length > 0 ? <TodaysChapter chapters={chapters} /> : null;
}
