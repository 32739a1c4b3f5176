import type { Chart } from '@/core/sky/chart';
import type { Graha } from '@/core/sky/grahas';
import type { DayNumber } from '@/core/dates/types';
import { strengthOf, transitOf } from './gochara';
import { byTopic, luckOf, luckySentence, ratingOf, type Written } from './outline';
import { FAMILY } from './prose/daily-family';
import { MONEY } from './prose/daily-money';
import { VIGOUR } from './prose/daily-vigour';
import { WORK } from './prose/daily-work';
import { MOON, MOON_PROMISES } from './prose/moon';
import type { DailyTopic, Tone } from './prose/types';
import { column, inTurn, transitSentence } from './sentences';

/** Each topic takes its tone from the Moon and the graha that rules it. A stride shares no factor with twelve. */
const TOPICS: readonly { prose: DailyTopic; ruler: Graha; stride: number }[] = [
  { prose: WORK, ruler: 'sun', stride: 1 },
  { prose: MONEY, ruler: 'mercury', stride: 5 },
  { prose: FAMILY, ruler: 'venus', stride: 7 },
  { prose: VIGOUR, ruler: 'mars', stride: 11 },
];

const toneOf = (strength: number): Tone => (strength >= 2 ? 'bright' : strength < 0 ? 'careful' : 'steady');

export function dailyReading(chart: Chart, day: DayNumber, rashi: number): Written {
  const moon = transitOf(chart, 'moon', rashi);
  const does = moon.vedha ? MOON_PROMISES[moon.house]! : inTurn(MOON[moon.house - 1]!, day);
  // The stride gives each rashi its own sentence, and each day moves it on. Every twelfth day the topics slip
  // against each other by different amounts, so that a whole reading does not come round again with them.
  const topics = TOPICS.map(({ prose, ruler, stride }, slip) => {
    const tone = toneOf(strengthOf(moon) + strengthOf(transitOf(chart, ruler, rashi)));
    return inTurn(prose[tone], rashi * stride + day + slip * Math.floor(day / 12));
  });
  const astrology = transitSentence(moon, does, day + rashi);
  const luck = luckOf(rashi, day);
  // The same transits as set the topics' tones, so that the verdict and the lines agree.
  const rating = ratingOf(TOPICS.flatMap(({ ruler }) => [moon, transitOf(chart, ruler, rashi)]));
  return {
    text: column([[astrology, ...topics, luckySentence(luck)]]),
    outline: { rating, lines: byTopic(topics), ...luck, astrology: column([[astrology]]) },
  };
}
