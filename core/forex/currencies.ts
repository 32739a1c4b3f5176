import type { Bilingual } from '../text/language';

export const RUPEE = 'NPR';

/** The rupee, and the 22 currencies that Nepal Rastra Bank lists. */
export const CURRENCY_NAMES: Readonly<Record<string, Bilingual>> = {
  NPR: { en: 'Nepali rupee', ne: 'नेपाली रुपैयाँ' },
  INR: { en: 'Indian rupee', ne: 'भारतीय रुपैयाँ' },
  USD: { en: 'US dollar', ne: 'अमेरिकी डलर' },
  EUR: { en: 'Euro', ne: 'युरो' },
  GBP: { en: 'British pound', ne: 'बेलायती पाउन्ड' },
  CHF: { en: 'Swiss franc', ne: 'स्विस फ्र्याङ्क' },
  AUD: { en: 'Australian dollar', ne: 'अस्ट्रेलियाली डलर' },
  CAD: { en: 'Canadian dollar', ne: 'क्यानेडियन डलर' },
  SGD: { en: 'Singapore dollar', ne: 'सिङ्गापुर डलर' },
  JPY: { en: 'Japanese yen', ne: 'जापानी येन' },
  CNY: { en: 'Chinese yuan', ne: 'चिनियाँ युआन' },
  SAR: { en: 'Saudi riyal', ne: 'साउदी रियाल' },
  QAR: { en: 'Qatari riyal', ne: 'कतारी रियाल' },
  THB: { en: 'Thai baht', ne: 'थाई भाट' },
  AED: { en: 'UAE dirham', ne: 'युएई दिर्हाम' },
  MYR: { en: 'Malaysian ringgit', ne: 'मलेसियाली रिङ्गिट' },
  KRW: { en: 'South Korean won', ne: 'दक्षिण कोरियाली वन' },
  SEK: { en: 'Swedish krona', ne: 'स्विडिस क्रोना' },
  DKK: { en: 'Danish krone', ne: 'डेनिस क्रोन' },
  HKD: { en: 'Hong Kong dollar', ne: 'हङकङ डलर' },
  KWD: { en: 'Kuwaiti dinar', ne: 'कुवेती दिनार' },
  BHD: { en: 'Bahraini dinar', ne: 'बहराइनी दिनार' },
  OMR: { en: 'Omani rial', ne: 'ओमानी रियाल' },
};

/** ISO 4217's minor units, where they are not two. */
const DECIMALS: Readonly<Record<string, number>> = { JPY: 0, KRW: 0, KWD: 3, BHD: 3, OMR: 3 };

/** A currency that the bank adds later goes by its code. */
export const currencyName = (code: string): Bilingual => CURRENCY_NAMES[code] ?? { en: code, ne: code };

export const decimalsOf = (code: string): number => DECIMALS[code] ?? 2;
