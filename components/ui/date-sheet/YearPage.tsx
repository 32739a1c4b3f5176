import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { Stepper } from '../Stepper';
import { OptionGrid, sequence } from './Grids';

const YEARS_A_PAGE = 20;

interface YearPageProps {
  /** Any year of the page to show. */
  around: number;
  firstYear: number;
  lastYear: number;
  value: number;
  /** Without a year, it leaves the pages. */
  onTurn(around?: number): void;
  onChange(year: number): void;
}

export function YearPage({ around, firstYear, lastYear, value, onTurn, onChange }: YearPageProps) {
  const t = useStrings(commonStrings);
  const f = useFormat();
  const start = around - (around % YEARS_A_PAGE);
  const from = Math.max(start, firstYear);
  const to = Math.min(start + YEARS_A_PAGE - 1, lastYear);
  return (
    <>
      <Stepper
        value={f.digits(`${from} – ${to}`)}
        previous={{ label: t.earlierYears, disabled: from === firstYear, onPress: () => onTurn(from - 1) }}
        next={{ label: t.laterYears, disabled: to === lastYear, onPress: () => onTurn(to + 1) }}
        choose={{ label: t.back, onPress: () => onTurn() }}
      />
      <OptionGrid
        label={t.year}
        columns={4}
        options={sequence(from, to).map((year) => ({ value: year, label: f.number(year) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
