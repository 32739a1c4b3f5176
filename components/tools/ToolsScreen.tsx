import { useState } from 'react';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/Field';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { toolStrings } from '@/lib/tools/strings';
import { FoundTools } from './FoundTools';
import { ToolGroups } from './ToolGroups';

export function ToolsScreen() {
  const t = useStrings(toolStrings);
  const { screens } = useStrings(commonStrings);
  const [typed, setTyped] = useState<string>();
  const searching = typed !== undefined;
  const query = typed?.trim();
  return (
    <Screen
      kind="tab"
      width="cards"
      title={screens.tools}
      action={
        <IconButton
          label={searching ? t.closeSearch : t.search}
          icon={searching ? 'close-outline' : 'search-outline'}
          onPress={() => setTyped(searching ? undefined : '')}
        />
      }
    >
      {searching && <SearchField autoFocus label={t.search} value={typed} onChangeText={setTyped} />}
      {query ? <FoundTools query={query} /> : <ToolGroups />}
    </Screen>
  );
}
