import { CURRENCY_NAMES } from '@/core/forex/currencies';
import { foldSpelling } from '@/core/text/spelling';

/** What the bank and Nepal's newspapers call a currency, where that is more than another spelling of our name. */
const OTHER_NAMES: Readonly<Record<string, readonly string[]>> = {
  INR: ['भारु', 'भारतीय रुपियाँ'],
  USD: ['American dollar', 'अमेरिकन डलर', 'युएस डलर'],
  EUR: ['European Euro', 'युरोपियन युरो', 'युरोपेली युरो'],
  GBP: [
    'UK Pound Sterling',
    'Pound Sterling',
    'युके पाउन्ड',
    'युके पाउन्ड स्टर्लिङ',
    'पाउन्ड स्टर्लिङ',
    'बेलायती पाउन्ड स्टर्लिङ',
  ],
  AUD: ['अस्ट्रेलियन डलर'],
  CAD: ['क्यानाडाली डलर'],
  CNY: ['चाइनिज युआन'],
  SAR: ['Saudi Arabian Riyal', 'साउदी अरेबियन रियाल'],
  AED: ['युएई दिराम'],
  MYR: ['मलेसियन रिङ्गिट', 'मलेसियन रिङ्गेट'],
  KRW: ['साउथ कोरियन वन', 'दक्षिण कोरियन वन'],
  SEK: ['Swedish Kroner', 'स्विडिस क्रोनर'],
  DKK: ['Danish Kroner', 'डेनिस क्रोनर'],
  KWD: ['Kuwaity Dinar'],
  BHD: ['Bahrain Dinar', 'बहराइन दिनार'],
};

const CODE_BY_NAME = new Map(
  Object.entries(CURRENCY_NAMES).flatMap(([code, { en, ne }]) =>
    [en, ne, ...(OTHER_NAMES[code] ?? [])].map((name) => [foldSpelling(name), code] as const),
  ),
);

/** Reads "USD", "usd", "USD (U.S. Dollar)", "US dollar (USD)" or a name alone. */
export function currencyCode(text: string): string | undefined {
  const code = /^([a-z]{3})\s*(?:\(.*\))?$/i.exec(text) ?? /\(([a-z]{3})\)$/i.exec(text);
  return code?.[1]?.toUpperCase() ?? CODE_BY_NAME.get(foldSpelling(text));
}
