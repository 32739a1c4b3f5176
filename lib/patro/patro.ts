// All that needs the ephemeris, with its words. Screens reach it through `usePatro`, never by a plain import.
export { eclipseOf, eclipsesIn, nextSeenEclipse } from '@/core/day/eclipse';
export { birthChart, modernSky, patroSky } from '@/core/family/chart';
export { heldInTown } from '@/core/muhurat/in-town';
export { daySheet } from './day-sheet';
export { timeCards } from './words/cards';
export { eclipseWords } from './words/eclipse';
export { astaFacts, grahaSummary, grahaTable, ingressTable } from './words/grahas';
export { placeName } from './words/place';
export { sunAndMoonFacts, sunAndMoonSummary } from './words/sun-and-moon';
export { choghadiyaTable, horaTable, lagnaTable, tableSummary } from './words/tables';
export { goodAndBadTimes, timesSummary, vasaFacts } from './words/times';
