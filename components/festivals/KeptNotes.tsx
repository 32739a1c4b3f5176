import type { DayContext } from '@/core/day/day';
import type { KeptFestival } from '@/core/day/kept';
import { bothDaysLine, otherDayLine } from '@/lib/day/words/both-days';
import { saitLines } from '@/lib/day/words/saits';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useToday } from '@/lib/time/use-time';
import { Text, type TextProps } from '../ui/Text';

interface KeptNotesProps extends Pick<TextProps, 'variant' | 'tone'> {
  context: DayContext;
  kept: KeptFestival;
  /** Nepal's date stands just above, so only the city's is added. */
  dated?: boolean;
}

/** A festival's two days, where they differ, and its saits. */
export function KeptNotes({ context, kept, dated, variant = 'link', tone = 'brand' }: KeptNotesProps) {
  const f = useFormat();
  const days = (dated ? otherDayLine : bothDaysLine)(context, kept, f);
  const lines = [days, ...saitLines(context, kept, f, useToday())];
  return lines.filter(Boolean).map((line) => (
    <Text key={line} variant={variant} tone={tone}>
      {line}
    </Text>
  ));
}
