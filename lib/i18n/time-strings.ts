import { defineStrings } from './strings';

export const timeStrings = defineStrings({
  en: {
    inPeriod: (time: string, period: string) => `${time} ${period}`,
    /** For tables. Most of a printed page is figures, so the period is cut to its first sound. */
    inShortPeriod: (time: string, period: string) => `${time}${period[0]}`,
    tomorrow: (time: string) => `${time} tomorrow`,
    yesterday: (time: string) => `${time} yesterday`,
    until: (time: string) => `until ${time}`,
    ended: (time: string) => `ended ${time}`,
    from: (time: string) => `from ${time}`,
  },
  ne: {
    inPeriod: (time, period) => `${period} ${time}`,
    inShortPeriod: (time, period) => `${period.slice(0, 2)}.${time}`,
    tomorrow: (time) => `भोलि ${time}`,
    yesterday: (time) => `हिजो ${time}`,
    until: (time) => `${time} बजेसम्म`,
    ended: (time) => `${time} बजे सकियो`,
    from: (time) => `${time} बजेदेखि`,
  },
});
