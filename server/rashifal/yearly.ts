import { bsMonthName } from '@/core/dates/names';
import { strengthOf, transitOf, type Transit } from './gochara';
import { byTopic, luckOf, type Written } from './outline';
import { JUPITER } from './prose/jupiter';
import { KETU } from './prose/ketu';
import { RAHU } from './prose/rahu';
import { SATURN, SATURN_PERIODS } from './prose/saturn';
import { YEAR_IN_BRIEF } from './prose/short-lines';
import type { Line, Tone } from './prose/types';
import { MARRIAGE, STUDY, WELLBEING } from './prose/yearly-life';
import { ABROAD, CAREER, MEANS } from './prose/yearly-livelihood';
import { CLOSING, OUTLOOK, REMEDIES } from './prose/yearly-outlook';
import { column, listed, returnSentence, transitSentence } from './sentences';
import { mainStay, staysOf, type ChartedDay } from './stays';

const COURSES = { jupiter: JUPITER, saturn: SATURN, rahu: RAHU, ketu: KETU };
type SlowGraha = keyof typeof COURSES;

const SHORTEST_STAY = 20;
const MOST_REMEDIES = 2;

/** By the slow grahas' support, from 0 to 6. It steps where the opening sentence changes its tone. */
const RATINGS = [2, 3, 3, 4, 4, 5, 5];

const toneUnder = (transit: Transit): Tone =>
  transit.favourable ? 'bright' : strengthOf(transit) < 0 ? 'careful' : 'steady';

/** One graha's course through the year, and the stay that sets the year's tone. */
function follow(year: readonly ChartedDay[], graha: SlowGraha, rashi: number, turn: number) {
  const stays = staysOf(year, graha, rashi);
  const told = stays.filter(({ days }) => days >= SHORTEST_STAY);
  const lines = told.flatMap((stay, index): Line[] => {
    if (told.findIndex(({ sign }) => sign === stay.sign) < index) return [returnSentence(stay)];
    const { does, advice } = COURSES[graha][stay.house - 1]!;
    const period = graha === 'saturn' ? SATURN_PERIODS[stay.house] : undefined;
    return [transitSentence(stay, does, turn + index), ...(period ? [period] : []), advice];
  });
  return { ...mainStay(stays), graha, lines };
}

function seasons(year: readonly ChartedDay[], rashi: number): Line {
  const monthsWhen = (holds: (sun: Transit) => boolean) =>
    listed(
      year
        .filter(({ date, chart }) => date.day === 15 && holds(transitOf(chart, 'sun', rashi)))
        .map(({ date }) => bsMonthName(date.month)),
    );
  const better = monthsWhen(({ favourable }) => favourable);
  const weak = monthsWhen((sun) => strengthOf(sun) < 0);
  return [
    `सूर्यको गोचरअनुसार ${better.ne} महिना बढी अनुकूल छन् भने ${weak.ne}मा अलि संयमसाथ चल्नु राम्रो हुनेछ।`,
    `By the Sun’s course, ${better.en} are your better months, while ${weak.en} ask for a gentler pace.`,
  ];
}

export function yearlyReading(year: readonly ChartedDay[], rashi: number): Written {
  const jupiter = follow(year, 'jupiter', rashi, 0);
  const saturn = follow(year, 'saturn', rashi, 1);
  const rahu = follow(year, 'rahu', rashi, 2);
  const ketu = follow(year, 'ketu', rashi, 1);
  const adverse = [saturn, jupiter, rahu, ketu].filter(({ favourable }) => !favourable);

  // Jupiter and Saturn count double.
  const support = [jupiter, jupiter, saturn, saturn, rahu, ketu].filter(
    ({ favourable }) => favourable,
  ).length;
  const tone: Tone = support >= 3 ? 'bright' : support > 0 ? 'steady' : 'careful';
  const remedies = adverse
    .sort((a, b) => strengthOf(a) - strengthOf(b))
    .slice(0, MOST_REMEDIES)
    .map(({ graha }) => REMEDIES[graha]);

  const text = column([
    [OUTLOOK[tone], seasons(year, rashi)],
    jupiter.lines,
    [['आर्थिक पक्ष:', 'Money:'], MEANS[jupiter.house - 1]!],
    [['पढाइ:', 'Study:'], STUDY[jupiter.house - 1]!],
    [['विवाह:', 'Marriage:'], MARRIAGE[jupiter.house - 1]!],
    saturn.lines,
    [['पेसा-व्यवसाय:', 'Career:'], CAREER[saturn.house - 1]!],
    [['तनमन:', 'Wellbeing:'], WELLBEING[saturn.house - 1]!],
    rahu.lines,
    [['विदेश यात्रा:', 'Going abroad:'], ABROAD[rahu.house - 1]!],
    ketu.lines,
    [['उपाय:', 'Remedies:'], ...(remedies.length > 0 ? remedies : [REMEDIES.none]), CLOSING],
  ]);
  const { work, money, family, health } = YEAR_IN_BRIEF;
  const lines = byTopic([
    work[toneUnder(saturn)],
    money[toneUnder(jupiter)],
    family[toneUnder(jupiter)],
    health[toneUnder(saturn)],
  ]);
  return { text, outline: { rating: RATINGS[support]!, lines, ...luckOf(rashi, year[0]!.date.year) } };
}
