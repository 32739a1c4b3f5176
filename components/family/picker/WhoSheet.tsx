import { router } from 'expo-router';
import { SignGrid } from '@/components/rashifal/SignGrid';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { useSheetState } from '@/components/ui/use-sheet-state';
import { View } from '@/components/ui/View';
import { nakshatraName, rashiName } from '@/core/almanac/panchanga/names';
import type { Star } from '@/core/family/star';
import { pickerStrings } from '@/lib/family/strings/picker';
import { useFamily, useSomeone, type Who } from '@/lib/family/use-family';
import { starLine } from '@/lib/family/words/star';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { NumberChoices } from './NumberChoices';
import { NwaranNameField } from './NwaranNameField';

const WAYS = ['person', 'rashi', 'name'] as const;
type Way = (typeof WAYS)[number];

const wayOf = ({ personId, nwaranName }: Who): Way => (personId ? 'person' : nwaranName ? 'name' : 'rashi');

/** Nothing more will be asked of such a person, so choosing them closes the sheet. */
const isSettled = (star?: Star) => star?.nakshatras.length === 1 && star.rashis.length === 1;

export interface WhoChoice {
  value: Who | undefined;
  onChange(who: Who | undefined): void;
}

/** Asks for a saved person, a rashi or a nwaran name. It saves no one. */
export function WhoSheet({
  value,
  onChange,
  ...sheet
}: WhoChoice & { visible: boolean; title: string; onClose(): void }) {
  const t = useStrings(pickerStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { members } = useFamily();
  const [chosenWay, setWay] = useSheetState<Way>(sheet.visible);
  const [drafts, setDrafts] = useSheetState<Partial<Record<Way, Who>>>(sheet.visible);
  const way = chosenWay ?? (value ? wayOf(value) : members.length > 0 ? 'person' : 'rashi');
  const who = drafts?.[way] ?? (value && wayOf(value) === way ? value : {});
  const setWho = (next: Who) => setDrafts({ ...drafts, [way]: next });

  const unsettled = { ...who, nakshatra: undefined, rashi: way === 'rashi' ? who.rashi : undefined };
  const star = useSomeone(unsettled)?.star;
  const rashis = useSomeone({ ...unsettled, nakshatra: who.nakshatra })?.star.rashis ?? [];
  // A name that can be read in two ways is settled by its letter first.
  const isReady = !!star && (way !== 'name' || !!star.rashi);

  function finish(chosen: Who | undefined) {
    onChange(chosen);
    sheet.onClose();
  }

  function addPerson() {
    sheet.onClose();
    router.push('/family/edit?stay=1');
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {value && <Button label={common.clear} className="grow" onPress={() => finish(undefined)} />}
          <Button
            variant="primary"
            label={common.done}
            className="grow"
            disabled={!isReady}
            onPress={() => finish(who)}
          />
        </View>
      }
    >
      <Segments
        label={t.knownBy}
        options={WAYS.map((each) => ({ value: each, label: t.ways[each] }))}
        value={way}
        onChange={setWay}
      />
      {way === 'person' && members.length === 0 && (
        <EmptyState icon="people-outline" message={t.nobody} action={{ label: t.add, onPress: addPerson }} />
      )}
      {way === 'person' && members.length > 0 && (
        <RowsCard role="radiogroup" aria-label={t.fromFamily}>
          {members.map((member) => (
            <OptionRow
              key={member.person.id}
              title={member.person.name}
              detail={member.star ? starLine(member.star, f) : t.nothingKnown}
              disabled={!member.star}
              selected={member.person.id === who.personId}
              onPress={() => (isSettled(member.star) ? finish : setWho)({ personId: member.person.id })}
            />
          ))}
        </RowsCard>
      )}
      {way === 'rashi' && (
        <Card className="p-0">
          <SignGrid value={who.rashi ?? 0} onChange={(rashi) => setWho({ rashi })} />
        </Card>
      )}
      {way === 'name' && <NwaranNameField value={who} onChange={setWho} />}
      {isReady && star.nakshatras.length > 1 && (
        <NumberChoices
          label={t.nakshatraIfKnown}
          numbers={star.nakshatras}
          nameOf={nakshatraName}
          value={who.nakshatra}
          onChange={(nakshatra) => setWho({ ...unsettled, nakshatra })}
        />
      )}
      {isReady && rashis.length > 1 && (
        <NumberChoices
          label={t.whichRashi}
          numbers={rashis}
          nameOf={rashiName}
          value={who.rashi}
          onChange={(rashi) => setWho({ ...who, rashi })}
        />
      )}
    </Sheet>
  );
}
