import { dayToAd, weekdayOf } from '@/core/dates/gregorian';
import { monthAt, type Day } from '@/core/day/day';
import { dayOffOf, isWeeklyDayOff } from '@/core/day/holidays';
import { tithiOf } from '@/core/day/tithi';
import { shortMonthName } from '@/lib/calendar/months';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Colour, Frame, Part, Size } from '@/lib/services/widget-face';
import { holidayThisWeek, nextFestival } from './facts';
import { around, box, fitting, line, picture, type Layout } from './parts';

const SIDE = 12;
const INSET = 18;
const GRID_TOP = 68;
const FOOT = 44;

const MOON_COLOURS: Record<number, Colour> = { 15: 'gold', 30: 'night' };

function cell(day: Day, isToday: boolean, f: Formatter, { x, y, width, height }: Frame): Part[] {
  const [centre, middle] = [x + width / 2, y + height / 2];
  const tile = around(centre, middle, width - 2, Math.min(height - 1, 44));
  const { isOff, holiday, expected } = dayOffOf(day);
  const { number, skipped = 0 } = tithiOf(day);
  const moon = MOON_COLOURS[number] ?? MOON_COLOURS[skipped];
  const ink = (colour: Colour) => (isToday ? 'on-brand' : colour);
  const foot = (offset: number, length: number) =>
    box('red', around(centre + offset, tile.y + tile.height - 1.5, length, 2), 1);

  const parts: Part[] = [];
  if (isToday || holiday === 'mine') parts.push(box(isToday ? 'brand' : 'red-wash', tile, 11));
  if (holiday === 'mine' && !isToday) parts.push(...(expected ? [foot(-5, 5), foot(5, 5)] : [foot(0, 14)]));
  const disc = (colour: Colour, size: number) => box(colour, around(centre - 9, middle + 8, size), size / 2);
  if (moon) parts.push(disc(ink('soft'), 8), disc(moon, 6));
  return [
    ...parts,
    line(f.number(day.date.day), {
      x,
      width,
      middle: middle - 6,
      size: 16,
      colour: ink(isOff ? 'red' : 'ink'),
    }),
    line(f.number(dayToAd(day.number).day), {
      x: moon ? x + 4 : x,
      width,
      middle: middle + 9,
      size: 11,
      colour: ink('soft'),
      bold: false,
    }),
  ];
}

function footer(today: Day, f: Formatter, { width, height }: Size): Omit<Layout, 'ground'> {
  const holiday = holidayThisWeek(today, f);
  const coming = holiday ?? nextFestival(today, f);
  if (!coming) return { parts: [], spoken: [] };
  const middle = height - FOOT / 2;
  const x = coming.motif ? INSET + 28 : INSET;
  const when = { x: width - INSET - 132, width: 132, align: 'right' } as const;
  const name = { x, width: when.x - x - 4, align: 'left' } as const;
  return {
    spoken: [coming.names[0], coming.when],
    parts: [
      box('hairline', { x: INSET, y: height - FOOT, width: width - 2 * INSET, height: 1 }),
      ...(coming.motif ? [picture(coming.motif, around(INSET + 11, middle - 1, 24))] : []),
      line(fitting(coming.names, name.width), { ...name, middle, size: 13, colour: 'ink' }),
      line(coming.when, { ...when, middle, size: 12, colour: holiday ? 'red' : 'saffron' }),
    ],
  };
}

/** The BS month, over this week's holiday or else the next festival. */
export function monthLayout(today: Day, f: Formatter, size: Size): Layout {
  const days = monthAt(today, today.date);
  const lead = weekdayOf(days[0]!.number);
  const width = (size.width - 2 * SIDE) / 7;
  const height = (size.height - GRID_TOP - FOOT - 3) / Math.ceil((lead + days.length) / 7);
  const columnOf = (day: Day) => ({ x: SIDE + width * weekdayOf(day.number), width });

  const title = `${f.month('BS', today.date.month)} ${f.number(today.date.year)}`;
  const span = [days[0]!, days.at(-1)!].map(({ number }) => shortMonthName(dayToAd(number), f)).join(' – ');
  const half = { width: size.width / 2 - INSET, middle: 28 };
  const { parts, spoken } = footer(today, f, size);
  return {
    ground: 'ground',
    spoken,
    parts: [
      line(title, { ...half, x: INSET, size: 19, colour: 'ink', align: 'left' }),
      line(span, { ...half, x: size.width / 2, size: 12, colour: 'soft', align: 'right', bold: false }),
      ...days.slice(-7).map((day) =>
        line(f.weekdayShort(day.number), {
          ...columnOf(day),
          middle: 56,
          size: 11,
          colour: isWeeklyDayOff(day) ? 'red' : 'soft',
        }),
      ),
      ...days.flatMap((day, index) => {
        const y = GRID_TOP + height * Math.floor((lead + index) / 7);
        return cell(day, day.number === today.number, f, { ...columnOf(day), y, height });
      }),
      ...parts,
    ],
  };
}
