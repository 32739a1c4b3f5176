import * as z from 'zod/mini';
import { ERAS } from '@/core/dates/types';
import { HOUR_CYCLES } from '@/core/dates/clock';
import { NUMERAL_STYLES, type NumeralStyle } from '@/core/text/digits';
import { LANGUAGES, type Language } from '@/core/text/language';
import { defineRecord } from '@/lib/storage/define';

export const THEMES = ['system', 'light', 'dark'] as const;

export const TEXT_SIZES = ['normal', 'large', 'largest'] as const;

/** The `timeZone` that follows the device. */
export const DEVICE_ZONE = 'device';

const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  numerals: z.enum(NUMERAL_STYLES),
  hourCycle: z.enum(HOUR_CYCLES),
  /** Whether the panchanga's ends are counted from sunrise, and not by the clock. */
  ghadiPala: z.boolean(),
  /** Whose months the Calendar shows. */
  monthEra: z.enum(ERAS),
  theme: z.enum(THEMES),
  /** On top of the system's own. */
  textSize: z.enum(TEXT_SIZES),
  /** The sign whose horoscope Home shows. */
  homeSign: z.nullable(z.int().check(z.gte(1), z.lte(12))),
  /** An IANA name, or DEVICE_ZONE. */
  timeZone: z.string(),
  /** Whether `timeZone` was found from the location. */
  useLocation: z.boolean(),
  /** Whether Home's first-run card has been closed. */
  welcomed: z.boolean(),
  /** The version of the last pack that was downloaded; empty before the first. */
  dataPackVersion: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const usualNumerals = (language: Language): NumeralStyle =>
  language === 'ne' ? 'devanagari' : 'latin';

export const settingsOf = defineRecord({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  defaults({ system }): Settings {
    const language = system.language() === 'ne' ? 'ne' : 'en';
    return {
      language,
      numerals: usualNumerals(language),
      hourCycle: '12',
      ghadiPala: false,
      monthEra: 'BS',
      theme: 'system',
      textSize: 'normal',
      homeSign: null,
      timeZone: DEVICE_ZONE,
      useLocation: false,
      welcomed: false,
      dataPackVersion: '',
    };
  },
  backup: {
    name: { en: 'Settings', ne: 'सेटिङ' },
    deviceOnly: ['welcomed', 'dataPackVersion'],
    takenWhole: [
      ['language', 'numerals'],
      ['timeZone', 'useLocation'],
    ],
  },
});
