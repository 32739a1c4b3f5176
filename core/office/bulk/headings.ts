import type { Era } from '../../dates/types';

const DATE_WORD =
  /date|miti|birth|मिति|जन्म|तारिख|म्याद|देखि|सम्म|\b(?:d ?o ?[bj]|born|died|joined|joining|issued|expir(?:y|es)|valid|deadline|due|from|to|until|starts?|ends?|day|when)\b/;

const COMMON_HEADING = /\b(?:name|s ?n|no|id|roll|address|phone|remarks?)\b|नाम|क्र सं|सि नं|ठेगाना|विवरण|कैफियत/;

/** What people write where they have no value. */
const NO_VALUE =
  /^(?:n ?a|no|)$|\b(?:unknown|not|none|nil|missing|lost|pending|tb[acd]|to be|no (?:date|dob))\b|छैन|अज्ञात|नभएको|नखुलेको/;

const NAMES_BS = /\b(?:[bv] ?s|[bv]ikram|nepali)\b|(?:^| )[वब]ि ?सं?(?: |$)|[वब]िक्रम|नेपाली/;
const NAMES_AD = /\b(?:a ?d|english|gregorian)\b|(?:^| )(?:[ईइ](?: ?सं?)?|सन्)(?: |$)|[ईइ]स्[वब]ी|अ(?:ं|ङ्)ग्रेजी/;

/** "Nepali date" names an era, but "Nepali" alone heads a pupil's marks. */
const LANGUAGE = /nepali|english|नेपाली|ग्रेजी/;

/** "dateAD", "date_ad" and "Date (AD)" all give "date ad". */
const wordsOf = (cell: string) =>
  cell
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\u0900-\u0963]+/g, ' ')
    .trim();

/** Words that say something, unlike "12", "-" or "unknown". */
export const isWording = (cell: string) => !NO_VALUE.test(wordsOf(cell)) || /^no\.$/i.test(cell);

export const isCommonHeading = (cell: string) => isWording(cell) && COMMON_HEADING.test(wordsOf(cell));

/** The era that a heading names, if it names only one. */
export function eraNamedBy(heading: string): Era | undefined {
  const words = wordsOf(heading);
  if (LANGUAGE.test(words) && !DATE_WORD.test(words)) return undefined;
  const bs = NAMES_BS.test(words);
  if (bs === NAMES_AD.test(words)) return undefined;
  return bs ? 'BS' : 'AD';
}

/** Whether a cell reads as the heading of dates. A mistyped date, such as "मिति २०७८/१", does not. */
export function namesDates(cell: string): boolean {
  if (!isWording(cell)) return false;
  const digits = cell.split('(')[0]!.replace(/[^\d०-९]/g, '').length;
  return DATE_WORD.test(wordsOf(cell)) ? digits <= 4 : digits === 0 && !!eraNamedBy(cell);
}
