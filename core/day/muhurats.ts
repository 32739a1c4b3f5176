import { NAMED_CEREMONIES, type Muhurat } from '../almanac/muhurat/types';
import { oncePerDay, type Day } from './day';

export const publishedMuhurats = oncePerDay(({ almanac, number }) => almanac.muhurats.on(number));

/** The published muhurats, then the ceremonies for which it is a possible day. */
export const muhuratsOf = oncePerDay((day): readonly Muhurat[] => {
  const found = NAMED_CEREMONIES.flatMap((rite) => day.almanac.muhurats.find(day.number, rite) ?? []);
  return [...publishedMuhurats(day), ...found.filter(({ standing }) => standing === 'possible')];
});

/** Whether a grid dots the day. It decodes no windows. */
export const hasMuhuratMark = ({ almanac, number }: Day) => almanac.muhurats.isMarked(number);
