import { Screen } from '@/components/shell/Screen';
import { ChoiceChips } from '@/components/ui/Choices';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useStartDay } from '@/lib/time/use-time';
import { AgeTool } from './AgeTool';
import { BetweenTool } from './BetweenTool';
import { FiscalTool } from './FiscalTool';
import type { Entries } from './parts';
import { ShiftTool } from './ShiftTool';
import { WorkingDaysTool } from './WorkingDaysTool';

const TOOLS = {
  age: AgeTool,
  between: BetweenTool,
  shift: ShiftTool,
  working: WorkingDaysTool,
  fiscal: FiscalTool,
};
type ToolName = keyof typeof TOOLS;

export function DateToolsScreen() {
  const { screens } = useStrings(commonStrings);
  const t = useStrings(dateToolStrings);
  const today = useStartDay();
  const [tool, setTool] = useKeptState<ToolName>('date-tools.tool', 'age');
  // Only what the user chose is kept, so that a date left at today follows midnight.
  const [chosen, setChosen] = useKeptState<Partial<Entries>>('date-tools.entries', {});
  const entries: Entries = {
    ageOn: today,
    from: today,
    count: '',
    unit: 'days',
    direction: 1,
    ...chosen,
  };
  const change = (part: Partial<Entries>) => setChosen((before) => ({ ...before, ...part }));
  const Tool = TOOLS[tool];

  return (
    <Screen title={screens.dateTools} kind="tool">
      <ChoiceChips
        label={t.tool}
        options={(Object.keys(TOOLS) as ToolName[]).map((value) => ({ value, label: t.tools[value] }))}
        value={tool}
        onChange={setTool}
      />
      <Tool entries={entries} onChange={change} />
    </Screen>
  );
}
