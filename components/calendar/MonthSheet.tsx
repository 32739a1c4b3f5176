import { Awaited, useLaterScreens } from '@/components/shell/LaterPart';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/States';
import type { CivilDate } from '@/core/dates/types';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';

interface MonthSheetProps {
  visible: boolean;
  value: CivilDate;
  onDone(month: CivilDate): void;
  onClose(): void;
}

/** The date sheet, set to pick a month. A browser gets it with the other screens. */
export function MonthSheet(props: MonthSheetProps) {
  const { choose } = useStrings(commonStrings);
  const { code } = useLaterScreens(false);
  if (code) return <code.DateSheet {...props} mode="month" pastEnds />;
  return (
    <Sheet visible={props.visible} title={choose.month} onClose={props.onClose}>
      <Awaited>
        <Skeleton blocks={['h-11', 'h-40']} />
      </Awaited>
    </Sheet>
  );
}
