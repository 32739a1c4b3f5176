import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Check } from '@/core/muhurat/checks';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { rankingStrings } from '@/lib/muhurat/ranking-strings';
import { byPerson, checkName, checkReason } from '@/lib/muhurat/ranking-words';
import { SchemeContext } from '@/lib/theme/use-theme';

const MARKS = {
  good: { name: 'checkmark-circle', tone: 'green' },
  puja: { name: 'flame-outline', tone: 'saffron' },
  weak: { name: 'remove-circle-outline', tone: 'saffron' },
  unsure: { name: 'help-circle-outline', tone: 'soft' },
} as const;

/** A line of marks for each person, on a hero's foot, which is dark in both themes. */
export function CheckMarks({ checks }: { checks: readonly Check[] }) {
  const t = useStrings(rankingStrings);
  const f = useFormat();
  const people = byPerson(checks);
  const columns = Math.max(3, ...people.map(({ own }) => own.length));
  return (
    <SchemeContext value="dark">
      <View className="gap-1">
        {people.map(({ who, own }) => (
          <View key={who.role} className="flex-row flex-wrap items-center gap-x-2 px-1">
            {people.length > 1 && (
              <Text variant="link" tone="white" className="w-[4rem] pt-0.5">
                {who.name}
              </Text>
            )}
            <View className="min-w-[7.5rem] flex-1 flex-row flex-wrap">
              {own.map((check) => (
                <View
                  key={check.subject}
                  accessible
                  role="img"
                  aria-label={`${checkName(check, f)}: ${t.verdicts[check.verdict]}`}
                  className="flex-row items-center gap-1 pr-1"
                  style={{ minWidth: `${96 / columns}%` }}
                >
                  <Icon {...MARKS[check.verdict]} size={15} />
                  <Text variant="link" tone="hero-soft" className="pt-0.5 font-normal">
                    {checkName(check, f)}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
    </SchemeContext>
  );
}

/** Each check of one window, with the count behind it. */
export function CheckReasons({ checks }: { checks: readonly Check[] }) {
  const f = useFormat();
  return (
    <View className="mx-1.5 mb-1.5 gap-1.5 rounded-lg bg-well px-2.5 py-2">
      {byPerson(checks).map(({ who, own }) => (
        <View key={who.role}>
          <Text variant="link">{who.name}</Text>
          {own.map((check) => (
            <View key={check.subject} className="flex-row items-center gap-1.5">
              <Icon {...MARKS[check.verdict]} size={14} />
              <Text variant="caption" tone="soft" className="flex-1 pt-0.5">
                {`${checkName(check, f)}: ${checkReason(check, f)}`}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
