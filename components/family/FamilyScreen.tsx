import { router } from 'expo-router';
import { HeroCard } from '@/components/art/HeroCard';
import { Medallion } from '@/components/art/Motif';
import { Screen } from '@/components/shell/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { useFirstScreenful } from '@/components/ui/first-screenful';
import { Row } from '@/components/ui/Rows';
import { Notice, Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import { birthOf } from '@/core/family/birth';
import { nextBirthday } from '@/core/reminders/birthday';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dayStrings } from '@/lib/family/strings/days';
import { familyStrings } from '@/lib/family/strings/family';
import { matchStrings } from '@/lib/family/strings/match';
import { pickerStrings } from '@/lib/family/strings/picker';
import { useFamily, type Member } from '@/lib/family/use-family';
import { starLine } from '@/lib/family/words/star';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useToday } from '@/lib/time/use-time';
import { Initial } from './Initial';

const BIRTHDAY_NOTICE_DAYS = 30;

const addPerson = () => router.navigate('/family/edit');

function MemberRow({ person, star }: Member) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const today = useToday();
  const birth = birthOf(almanac, person.birth);
  const away = ((birth && nextBirthday(almanac, birth.day, today)) ?? Infinity) - today;
  return (
    <Row
      leading={<Initial name={person.name} size={44} />}
      title={person.name}
      detail={star && starLine(star, f)}
      onPress={() => router.navigate(`/family/${encodeURIComponent(person.id)}`)}
    >
      {away <= BIRTHDAY_NOTICE_DAYS && (
        <View className="items-start pt-0.5">
          <Pill tone="saffron" icon="gift-outline" label={`${t.birthday} · ${f.daysAway(away)}`} />
        </View>
      )}
    </Row>
  );
}

const HEADER_HEIGHT = 80;

function Members({ members }: { members: readonly Member[] }) {
  const rows = members.map((member) => <MemberRow key={member.person.id} {...member} />);
  return <RowsCard inset="box">{useFirstScreenful(rows, HEADER_HEIGHT)}</RowsCard>;
}

function Welcome() {
  const t = useStrings(familyStrings);
  const { add } = useStrings(pickerStrings);
  return (
    <HeroCard
      className="items-center gap-2 px-5 pb-5 pt-8"
      foot={<Button variant="gold" icon="person-add-outline" label={add} onPress={addPerson} />}
    >
      <Medallion halo name="kalash" size={92} />
      <Text variant="title" tone="white" level={2} className="pt-3 text-center">
        {t.welcome}
      </Text>
      <Text tone="hero-soft" className="text-center">
        {t.welcomeText}
      </Text>
    </HeroCard>
  );
}

export function FamilyScreen() {
  const t = useStrings(familyStrings);
  const common = useStrings(commonStrings);
  const match = useStrings(matchStrings);
  const { add } = useStrings(pickerStrings);
  const f = useFormat();
  const { status, members, unreadableIds, reload } = useFamily();
  return (
    <Screen
      kind="tool"
      title={common.screens.family}
      action={members.length > 0 && <IconButton label={add} icon="person-add-outline" onPress={addPerson} />}
    >
      {status === 'loading' && <Skeleton blocks={['h-32']} />}
      {status === 'failed' && (
        <Notice error message={t.notRead} action={{ label: common.retry, onPress: () => void reload() }} />
      )}
      {unreadableIds.length > 0 && <Notice message={t.unreadable(f.number(unreadableIds.length))} />}
      {status === 'ready' && members.length === 0 && <Welcome />}
      {members.length > 0 && <Members members={members} />}
      <RowsCard>
        <Row
          icon="heart-outline"
          title={match.title}
          detail={match.summary}
          onPress={() => router.navigate('/family/match')}
        />
      </RowsCard>
      <Text variant="caption" tone="soft" className="text-center">
        {t.private}
      </Text>
    </Screen>
  );
}
