import { createContext, use } from 'react';
import type { DayContext } from '@/core/day/day';

/** The pack, the city and the office, as screens see them. */
export const ShownDaysContext = createContext<DayContext | undefined>(undefined);

/** The pack in use. Screens redraw when an update replaces it. */
export const useAlmanac = () => use(ShownDaysContext)!.almanac;
