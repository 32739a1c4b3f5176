import type { Bilingual } from '../text/language';
import { numberedNames } from '../text/name-list';

export const bsMonthName = numberedNames(1, [
  ['वैशाख', 'Baisakh'],
  ['जेठ', 'Jestha'],
  ['असार', 'Asar'],
  ['साउन', 'Shrawan'],
  ['भदौ', 'Bhadra'],
  ['असोज', 'Ashwin'],
  ['कात्तिक', 'Kartik'],
  ['मंसिर', 'Mangsir'],
  ['पुस', 'Poush'],
  ['माघ', 'Magh'],
  ['फागुन', 'Falgun'],
  ['चैत', 'Chaitra'],
]);

export const adMonthName = numberedNames(1, [
  ['जनवरी', 'January'],
  ['फेब्रुअरी', 'February'],
  ['मार्च', 'March'],
  ['अप्रिल', 'April'],
  ['मे', 'May'],
  ['जुन', 'June'],
  ['जुलाई', 'July'],
  ['अगस्ट', 'August'],
  ['सेप्टेम्बर', 'September'],
  ['अक्टोबर', 'October'],
  ['नोभेम्बर', 'November'],
  ['डिसेम्बर', 'December'],
]);

/** Nepali does not clip these names, so only the English is shorter. */
export function adMonthShortName(month: number): Bilingual {
  const { ne, en } = adMonthName(month);
  return { ne, en: en.slice(0, 3) };
}

/** 0 is Sunday. */
export const weekdayName = numberedNames(0, [
  ['आइतबार', 'Sunday'],
  ['सोमबार', 'Monday'],
  ['मङ्गलबार', 'Tuesday'],
  ['बुधबार', 'Wednesday'],
  ['बिहीबार', 'Thursday'],
  ['शुक्रबार', 'Friday'],
  ['शनिबार', 'Saturday'],
]);

export const weekdayShortName = numberedNames(0, [
  ['आइत', 'Sun'],
  ['सोम', 'Mon'],
  ['मङ्गल', 'Tue'],
  ['बुध', 'Wed'],
  ['बिही', 'Thu'],
  ['शुक्र', 'Fri'],
  ['शनि', 'Sat'],
]);
