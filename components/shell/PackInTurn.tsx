import { useEffect, useState, type ReactNode } from 'react';
import { ShownDaysContext } from '@/lib/almanac/use-almanac';
import { useDayContext } from '@/lib/day/use-day';
import { FormatterContext, useFormat } from '@/lib/i18n/use-i18n';

/** Leaves room for a tap between two tabs' turns. */
const TURN_MS = 200;

interface PackInTurnProps {
  /** 0 for a tab that is in front, which never waits. */
  turn: number;
  children: ReactNode;
}

/** A new pack redraws nearly everything, so each hidden tab keeps the old one until its turn. */
export function PackInTurn({ turn, children }: PackInTurnProps) {
  const days = useDayContext();
  const f = useFormat();
  const [shown, setShown] = useState({ days, f });
  const waits = turn > 0 && shown.days.almanac !== days.almanac;
  if (!waits && (shown.days !== days || shown.f !== f)) setShown({ days, f });
  useEffect(() => {
    if (!waits) return;
    const timer = setTimeout(() => setShown({ days, f }), turn * TURN_MS);
    return () => clearTimeout(timer);
  }, [waits, turn, days, f]);
  return (
    <ShownDaysContext value={shown.days}>
      <FormatterContext value={shown.f}>{children}</FormatterContext>
    </ShownDaysContext>
  );
}
