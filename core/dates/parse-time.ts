import { toLatinDigits } from '../text/digits';
import { holdsHour, type HourCycle } from './clock';

export type TimeProblem = 'unreadable' | 'needs-period';

const HALF_DAY = 12 * 60;

/** The hours for which people use each word, which overlap more than the app's own periods do. */
const PERIOD_WORDS = [
  { words: /^(a|am)$/, firstHour: 0, hours: 12 },
  { words: /^(p|pm)$/, firstHour: 12, hours: 12 },
  { words: /^([बव]िहान(को|ी)?|bihana?|morning)$/, firstHour: 0, hours: 12 },
  { words: /^(दिउ[ँं]?सो(को)?|अपरा(ह्ण|ह्न|न्ह)|diun?so|afternoon|noon)$/, firstHour: 10, hours: 9 },
  { words: /^(सा[ँं]?झ(को)?|बेलुक[ाी]|sanjha?|beluk[ai]|evening)$/, firstHour: 15, hours: 9 },
  { words: /^(रात[िी]?(को)?|raa?ti|night|midnight)$/, firstHour: 18, hours: 12 },
];

/** Minutes that a word adds to the hour after it: साढे ५ is 5:30. */
const FRACTIONS: Readonly<Record<string, number>> = { सवा: 15, साढे: 30, पौने: -15 };

const FIGURES = /(?:(सवा|साढे|पौने)\s*)?(\d\d?)(?:\s*(?:[:.ः।]|बजेर)?\s*([0-5]\d))?(?!\d)/;
const FILLER = /बजे|मिनेट|baje|o['’]clock|\b(?:at|in|the)\b|[\s.,]/g;

/**
 * Minutes after midnight for a time as people type it: "5:24 pm", "1724", "बिहान ६:५७", "साँझ साढे ५ बजे".
 * On a twelve-hour clock a bare "5:30" could be either, so it is refused.
 */
export function parseTime(text: string, hourCycle: HourCycle): number | TimeProblem {
  const tidy = toLatinDigits(text).toLowerCase();
  const [figures, fraction, hourText = '', minuteText] = FIGURES.exec(tidy) ?? [];
  const hour = Number(hourText);
  if (!figures || hour > 23 || (fraction && (minuteText || hour === 0))) return 'unreadable';
  const written = hour * 60 + (fraction ? FRACTIONS[fraction]! : Number(minuteText ?? 0));
  const beyondFace = hour === 0 || hour > 12;

  const word = tidy.replace(figures, ' ').replace(FILLER, '');
  if (!word) return beyondFace || hourCycle === '24' || hourText[0] === '0' ? written : 'needs-period';

  const period = PERIOD_WORDS.find(({ words }) => words.test(word));
  const readings = beyondFace ? [written] : [written % HALF_DAY, (written % HALF_DAY) + HALF_DAY];
  return readings.find((minute) => period && holdsHour(period, Math.floor(minute / 60))) ?? 'unreadable';
}
