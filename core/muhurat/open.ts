import type { AlmanacBase } from '../pack/types';
import type { MuhuratsSection } from './schema';
import type { Muhurats } from './types';

export function openMuhurats(_section: MuhuratsSection, _base: AlmanacBase): Muhurats {
  return { on: () => [], published: () => [], isMarked: () => false };
}
