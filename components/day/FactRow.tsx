import { DetailRow } from '@/components/ui/Rows';
import type { FactWords } from '@/lib/day/words/fact';

export function FactRow({ label, value, details }: FactWords) {
  return <DetailRow label={label} value={value} hint={details?.join('\n')} />;
}
