import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChoiceChips } from '@/components/ui/Choices';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { Text } from '@/components/ui/Text';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { CHILDREN } from '@/core/almanac/muhurat/pasni';
import { OTHER_RITES, type Ceremony } from '@/core/almanac/muhurat/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useShortlist } from '@/lib/muhurat/shortlist';
import { muhuratStrings } from '@/lib/muhurat/strings';
import type { Finder } from '@/lib/muhurat/use-finder';
import { useStartDay } from '@/lib/time/use-time';

function BirthChip({ finder: { baby, chooseBaby } }: { finder: Finder }) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const startDay = useStartDay();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={baby ? t.born(f.bs(baby.birth)) : t.birthDate}
        icon={baby ? 'close-outline' : 'happy-outline'}
        selected={!!baby}
        onPress={() => (baby ? chooseBaby(undefined) : setOpen(true))}
      />
      <DateSheet
        visible={open}
        mode="day"
        title={t.birthDate}
        value={calendar.toBs(startDay)}
        onDone={(date) => chooseBaby({ birth: calendar.toDay(date), child: 'boy' })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function FeedingMonths({ finder: { baby, feedingMonths, chooseBaby } }: { finder: Finder }) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  if (!baby || !feedingMonths) return null;
  return (
    <Card className="gap-2 p-3">
      <ChoiceChips
        fill
        label={t.child}
        options={CHILDREN.map((value) => ({ value, label: t.children[value] }))}
        value={baby.child}
        onChange={(child) => chooseBaby({ ...baby, child })}
      />
      <View>
        {feedingMonths.map(({ nth, firstDay, lastDay }) => (
          <View key={nth} className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption" tone="soft">
              {t.monthsOfLife[nth]}
            </Text>
            <Text variant="caption">{`${f.bsShort(firstDay)} – ${f.bs(lastDay)}`}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

interface FiltersProps {
  finder: Finder;
  ceremony: Ceremony | undefined;
  onOpenShortlist(): void;
  /** Leads the row of filters. */
  children: ReactNode;
}

export function Filters({ finder, ceremony, onOpenShortlist, children }: FiltersProps) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const starred = useShortlist().length;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Chip
          label={t.weekends}
          icon={finder.weekendsOnly ? 'checkmark-outline' : 'funnel-outline'}
          selected={finder.weekendsOnly}
          onPress={() => finder.setWeekendsOnly(!finder.weekendsOnly)}
        />
        {ceremony === 'pasni' && <BirthChip finder={finder} />}
        {ceremony === 'other' &&
          OTHER_RITES.map((rite) => (
            <Chip
              key={rite}
              label={f.name(CEREMONY_NAMES[rite])}
              className="min-w-[40%] grow md:min-w-11 md:grow-0"
              selected={rite === finder.otherRite}
              onPress={() => finder.setOtherRite(rite === finder.otherRite ? undefined : rite)}
            />
          ))}
        {starred > 0 && (
          <Button
            icon="star-outline"
            label={`${t.shortlist} (${f.number(starred)})`}
            onPress={onOpenShortlist}
          />
        )}
      </View>
      <FeedingMonths finder={finder} />
    </>
  );
}
