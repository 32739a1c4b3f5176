import { router } from 'expo-router';
import { useMemo } from 'react';
import { RowsCard } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { LANGUAGES } from '@/core/text/language';
import { createSearch } from '@/core/text/search';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { SEARCH_WORDS, toolStrings, type ToolKey } from '@/lib/tools/strings';
import { useLastLink } from './last-link';
import { ToolBox } from './ToolBox';
import { TOOLS } from './tools';

const namesOf = (key: ToolKey) => [
  ...LANGUAGES.map((language) => commonStrings[language].screens[key]),
  ...LANGUAGES.flatMap((language) => toolStrings[language].subtitles[key] ?? []),
  ...(SEARCH_WORDS[key] ?? []),
];

/** The great festivals are searched with the tools, as `null`, or "dashain" would pass for a slip of "dates". */
function useSearch() {
  const { festivals, seasons } = useAlmanac();
  return useMemo(() => {
    const great = [...seasons, ...festivals.all().filter(({ rank }) => rank === 'major')];
    const festivalNames = great.flatMap(({ name }) => Object.values(name));
    return createSearch([...TOOLS, null], (tool) => (tool ? namesOf(tool.key) : festivalNames));
  }, [festivals, seasons]);
}

/** The tools that fit a search. People type festivals here too, so the last row hands the search on. */
export function FoundTools({ query }: { query: string }) {
  const t = useStrings(toolStrings);
  const { screens } = useStrings(commonStrings);
  const lastLink = useLastLink();
  const [, setFestivalQuery] = useKeptState('festivals.query', '');
  const found = useSearch()(query);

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
        {found
          .filter((tool) => tool !== null)
          .map((tool) => (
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
