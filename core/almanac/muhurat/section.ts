import { fillYears, type Section } from '../panchanga/section';
import { openMuhurats } from './open';
import { checkMuhurats, muhuratsSchema, type MuhuratsSection } from './schema';
import type { Muhurats } from './types';

export const muhurats: Section<MuhuratsSection, Muhurats> = {
  schema: muhuratsSchema,
  check: checkMuhurats,
  open: openMuhurats,
  fill: (own, bundled, overlay) => ({
    ...bundled,
    ...own,
    lists: fillYears(own.lists, bundled.lists, overlay),
  }),
};
