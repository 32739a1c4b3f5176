import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { ChoiceChips } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import type { Era } from '@/core/dates/types';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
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

const ERAS: readonly Era[] = ['BS', 'AD'];

export function DateToolsScreen() {
  const { screens } = useStrings(commonStrings);
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const today = useStartDay();
  const [tool, setTool] = useKeptState<ToolName>('date-tools.tool', 'age');
  const [entries, setEntries] = useKeptState<Entries>('date-tools.entries', {
    era: 'BS',
    ageOn: today,
    from: today,
    count: '',
    direction: 1,
  });
  const change = (part: Partial<Entries>) => setEntries((before) => ({ ...before, ...part }));
  const Tool = TOOLS[tool];

  return (
    <Screen title={screens.dateTools} kind="tool">
      <ChoiceChips
        label={t.tool}
        options={(Object.keys(TOOLS) as ToolName[]).map((value) => ({ value, label: t.tools[value] }))}
        value={tool}
        onChange={setTool}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-hairline pt-3">
        <Text tone="soft">{t.era}</Text>
        <ChoiceChips
          label={t.era}
          options={ERAS.map((value) => ({ value, label: f.era(value) }))}
          value={entries.era}
          onChange={(era) => change({ era })}
        />
      </View>
      <Tool entries={entries} onChange={change} />
    </Screen>
  );
}
