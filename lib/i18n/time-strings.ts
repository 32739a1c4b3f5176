import { defineStrings } from './strings';

export const timeStrings = defineStrings({
  en: {
    inPeriod: (time: string, period: string) => `${time} ${period}`,
    /** For tables. Most of a printed page is figures, so the period is cut to its first sound. */
    inShortPeriod: (time: string, period: string) => `${time}${period[0]}`,
    tomorrow: (time: string) => `${time} tomorrow`,
    until: (time: string) => `until ${time}`,
    from: (time: string) => `from ${time}`,
  },
  ne: {
    inPeriod: (time, period) => `${period} ${time}`,
    inShortPeriod: (time, period) => `${period.slice(0, 2)}.${time}`,
    tomorrow: (time) => `भोलि ${time}`,
    until: (time) => `${time} बजेसम्म`,
    from: (time) => `${time} बजेदेखि`,
  },
});
