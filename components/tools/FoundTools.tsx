import { router } from 'expo-router';
import { RowsCard } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { LANGUAGES } from '@/core/text/language';
import { createSearch } from '@/core/text/search';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { SEARCH_WORDS, toolStrings } from '@/lib/tools/strings';
import { useLastLink } from './last-link';
import { ToolBox } from './ToolBox';
import { TOOLS } from './tools';

const searchTools = createSearch(TOOLS, ({ key }) => [
  ...LANGUAGES.map((language) => commonStrings[language].screens[key]),
  ...LANGUAGES.flatMap((language) => toolStrings[language].subtitles[key] ?? []),
  ...(SEARCH_WORDS[key] ?? []),
]);

/** The tools that fit a search. People type festivals here too, so the last row hands the search on. */
export function FoundTools({ query }: { query: string }) {
  const t = useStrings(toolStrings);
  const { screens } = useStrings(commonStrings);
  const lastLink = useLastLink();
  const [, setFestivalQuery] = useKeptState('festivals.query', '');
  const found = searchTools(query);

  function searchFestivals() {
    setFestivalQuery(query);
    router.navigate('/festivals');
  }

  return (
    <>
      {found.length === 0 && (
        <Text tone="soft" aria-live="polite" className="px-0.5">
          {t.noTool}
        </Text>
      )}
      <RowsCard inset="box">
        {found.map((tool) => (
          <Row
            key={tool.key}
            leading={<ToolBox tool={tool} group={tool.group} />}
            title={screens[tool.key]}
            detail={t.subtitles[tool.key]}
            onPress={() => router.navigate(lastLink(tool.href))}
          />
        ))}
        <Row
          leading={<IconBox icon="search-outline" tone="soft" />}
          title={t.inFestivals(query)}
          onPress={searchFestivals}
        />
      </RowsCard>
    </>
  );
}
