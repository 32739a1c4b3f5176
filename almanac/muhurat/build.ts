import type { MuhuratsSection } from '@/core/muhurat/schema';
import type { BuildContext } from '../context';

export function buildMuhurats(_context: BuildContext): MuhuratsSection {
  return {};
}
