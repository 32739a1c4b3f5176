import { NUMERAL_STYLES, type NumeralStyle } from '@/core/text/digits';
import { LANGUAGES, type Language } from '@/core/text/language';
import { isBoolean, isOneOf, isString, type RecordFormat } from './stored-record';

export const THEMES = ['system', 'light', 'dark'] as const;

/** The `timeZone` that follows the device. */
export const DEVICE_ZONE = 'device';

export interface Settings {
  language: Language;
  numerals: NumeralStyle;
  theme: (typeof THEMES)[number];
  /** The sign whose horoscope Home shows, 1–12. */
  homeSign: number | null;
  /** An IANA name, or DEVICE_ZONE. */
  timeZone: string;
  /** Whether `timeZone` was found from the location. */
  useLocation: boolean;
  /** The version of the last pack that was downloaded; empty before the first. */
  dataPackVersion: string;
}

export const usualNumerals = (language: Language): NumeralStyle =>
  language === 'ne' ? 'devanagari' : 'latin';

export function settingsFormat(deviceLanguage: string): RecordFormat<Settings> {
  const language = deviceLanguage === 'ne' ? 'ne' : 'en';
  return {
    key: 'settings',
    version: 1,
    defaults: {
      language,
      numerals: usualNumerals(language),
      theme: 'system',
      homeSign: null,
      timeZone: DEVICE_ZONE,
      useLocation: false,
      dataPackVersion: '',
    },
    accepts: {
      language: isOneOf(LANGUAGES),
      numerals: isOneOf(NUMERAL_STYLES),
      theme: isOneOf(THEMES),
      homeSign: isOneOf([null, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]),
      timeZone: isString,
      useLocation: isBoolean,
      dataPackVersion: isString,
    },
  };
}
