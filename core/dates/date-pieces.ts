import { tidyText } from '../text/spelling';
import { readDateWord } from './date-words';
import { takeEraMarks } from './era-marks';
import { fromPreetiDigits } from './preeti';
import type { Era } from './types';

/** What a text says of a date, once the words and the time around it are set aside. */
export interface DatePieces {
  readonly numbers: readonly string[];
  /** The month, if it is given by name. */
  readonly month?: number;
  readonly monthEnd: boolean;
  /** The eras of its marks and of its month's name. */
  readonly eras: readonly Era[];
  /** From a fourth number; 0 is Sunday. */
  readonly weekday?: number;
}

const HALF_DAY = /(?:[ap]\.?m\b\.?|बजे)/.source;
const CLOCK = /\d\d?(?: ?: ?\d\d){1,2}(?:\.\d+)?/.source;

/** A time beside the date. One in another zone may fall on another day in Nepal, so its zone is left in. */
const TIME = new RegExp(
  `(?:(^|[^:\\s][\\s,]+)|(\\d)t)(?:00:00[:.0]*z|${CLOCK}(?: ?${HALF_DAY})?(?: ?(?:\\+05:?45|npt))?` +
    `|\\d\\d?(?:\\.\\d\\d)? ?${HALF_DAY})(?! ?:|\\d)`,
);

/** Deeds number the weekday: "रोज ७" is Saturday. */
const NUMBERED_WEEKDAY = /(?:रोज|\broj) ?[1-7](?!\d)(?=\D*$)/;

/** Courts put that number straight after the day: २०६८।३।१५।४. */
const COURT_DATE = /(\d{3} ?([-/.।|]) ?\d\d? ?\2 ?\d\d?) ?\2 ?([1-7])(?=\D*$)/;

/** A number, a word, or a character that is neither and no separator. */
const TOKEN = /\d+|[a-z\u0900-\u0963]+|[^\s\-/.,;_|\\।॥÷·•()[\]'"‘’“”\u2010-\u2015\u2212]/g;

/** Rewrites phrases as the single words that `readDateWord` knows. */
const withSimpleWords = (text: string) =>
  text
    .replace(/\bdate of [a-z]+\b|\bend date\b|अन्तिम मिति|\bd\.o\.b\b/, 'date')
    .replace(/\blast day\b|अन्तिम (?:दिन|गते)|मसान्त/, ' end ');

/** Nothing, if the text has two months, or an unknown word that could be part of the date. */
export function readPieces(text: string): DatePieces | undefined {
  // The visarga looks like a colon, and is typed for one.
  const tidy = tidyText(fromPreetiDigits(text)).replace(/\u0903/g, ':');
  if (!/\d/.test(tidy)) return undefined;
  const { eras, rest } = takeEraMarks(tidy.replace(TIME, '$1$2 '));
  const court = COURT_DATE.exec(rest);
  const dated = court ? rest.replace(COURT_DATE, '$1') : rest.replace(NUMBERED_WEEKDAY, '');
  const tokens = withSimpleWords(dated).match(TOKEN) ?? [];
  const words = tokens.map((token) => (/^\d/.test(token) ? 'number' : readDateWord(token)));

  const inDate = words.map((word) => word === 'number' || word === 'month-end' || typeof word === 'object');
  const opener = words.lastIndexOf('opener', inDate.indexOf(true));
  const closer = words.indexOf('closer', inDate.lastIndexOf(true));
  const near = words.slice(opener + 1, closer < 0 ? undefined : closer);
  const [named, secondMonth] = words.filter((word) => typeof word === 'object');
  if (near.includes(undefined) || words.includes('other-day') || secondMonth) return undefined;

  return {
    numbers: tokens.filter((_, at) => words[at] === 'number'),
    month: named?.month,
    monthEnd: words.includes('month-end'),
    eras: named ? [...eras, named.era] : eras,
    weekday: court ? Number(court[3]) - 1 : undefined,
  };
}
