import type { Graha } from '@/core/sky/grahas';
import { strengthOf, transitOf } from './gochara';
import { byTopic, luckOf, luckySentence, ratingOf, type Written } from './outline';
import { MARS } from './prose/mars';
import { MERCURY } from './prose/mercury';
import { MONTHLY_MONEY } from './prose/short-lines';
import { SUN } from './prose/sun';
import type { Effect, Line, Twelve } from './prose/types';
import { VENUS } from './prose/venus';
import { column, listed, transitSentence } from './sentences';
import { mainStay, staysOf, type ChartedDay } from './stays';

/** A topic's short line is its advice, unless it has a `brief`. */
const TOPICS: readonly { title: Line; ruler: Graha; prose: Twelve<Effect>; brief?: Twelve<Line> }[] = [
  { title: ['कामकाज:', 'Work:'], ruler: 'sun', prose: SUN },
  { title: ['धन र पढाइ:', 'Money and study:'], ruler: 'mercury', prose: MERCURY, brief: MONTHLY_MONEY },
  { title: ['परिवार:', 'Family:'], ruler: 'venus', prose: VENUS },
  { title: ['स्वास्थ्य र यात्रा:', 'Health and travel:'], ruler: 'mars', prose: MARS },
];

const BETTER_DATES = 5;
const SHORTEST_STAY = 7;

/** The Moon's best days, and its days in the eighth house. */
function dates(month: readonly ChartedDay[], rashi: number): Line {
  const days = month.map(({ date, chart }) => {
    const moon = transitOf(chart, 'moon', rashi);
    // Of equally strong days, those in the later houses, of standing and gain, come first.
    return { day: date.day, house: moon.house, rank: strengthOf(moon) * 12 + moon.house };
  });
  const best = [...days].sort((a, b) => b.rank - a.rank).slice(0, BETTER_DATES);
  const better = listed(days.filter((day) => best.includes(day)).map(({ day }) => day));
  const weak = listed(days.filter(({ house }) => house === 8).map(({ day }) => day));
  return [
    `${better.ne} गते चन्द्रमा अनुकूल रहनेछ भने ${weak.ne} गते चन्द्राष्टम पर्ने हुँदा सतर्क रहनुहोला।`,
    `The Moon favours days ${better.en}, while Chandrashtama calls for care on ${weak.en}.`,
  ];
}

export function monthlyReading(month: readonly ChartedDay[], rashi: number): Written {
  const { date } = month[0]!;
  const turn = date.year * 13 + date.month;
  const topics = TOPICS.map((topic) => {
    const stays = staysOf(month, topic.ruler, rashi);
    return { ...topic, stays, main: mainStay(stays) };
  });
  // A column has room for one change of sign: the one that holds for longest.
  const [change] = topics
    .flatMap(({ stays, main }) =>
      stays.filter(({ sign, days }) => sign !== main.sign && days >= SHORTEST_STAY),
    )
    .sort((a, b) => b.days - a.days);

  let wording = turn;
  const paragraphs = topics.map(({ title, prose, stays, main }) => [
    title,
    ...stays
      .filter((stay) => stay === main || stay === change)
      .flatMap((stay) => {
        const { does, advice } = prose[stay.house - 1]!;
        return [transitSentence(stay, does, wording++), ...(stay === main ? [advice] : [])];
      }),
  ]);
  const betterDates: Line[] = [['अनुकूल मिति:', 'Better dates:'], dates(month, rashi)];
  const luck = luckOf(rashi, turn);
  const lines = topics.map(
    ({ prose, brief, main }) => brief?.[main.house - 1] ?? prose[main.house - 1]!.advice,
  );
  const reasons = paragraphs.map((paragraph) => paragraph.filter((line) => !lines.includes(line)));
  return {
    text: column([...paragraphs, [...betterDates, luckySentence(luck)]]),
    outline: {
      // The Sun, whose sign makes the month, counts double.
      rating: ratingOf(topics.flatMap(({ ruler, main }) => (ruler === 'sun' ? [main, main] : [main]))),
      lines: byTopic(lines),
      ...luck,
      astrology: column([...reasons, betterDates]),
    },
  };
}
