import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RiteLink } from '@/components/karmakanda/RiteLink';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { windowReason } from '@/core/almanac/muhurat/names';
import { checksOf, type Participant } from '@/core/muhurat/checks';
import { firstBornCustoms } from '@/core/muhurat/first-born';
import type { HeldMuhurat } from '@/core/muhurat/held';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { rankingStrings } from '@/lib/muhurat/ranking-strings';
import { inASeries } from '@/lib/muhurat/ranking-words';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useVenue } from '@/lib/muhurat/venue';
import { abroadNote, calculatedNote, relaxedNote, reminderLink, subjectOf } from '@/lib/muhurat/wording';
import { CheckReasons } from './ranked/Checks';

interface ReasonsProps {
  muhurat: HeldMuhurat;
  people?: readonly Participant[];
  onClose(): void;
}

function Reasons({ muhurat, people = [], onClose }: ReasonsProps) {
  const t = useStrings(muhuratStrings);
  const ranking = useStrings(rankingStrings);
  const almanac = useAlmanac();
  const venue = useVenue();
  const { f } = venue;
  const hasWindows = muhurat.windows.length > 0;
  const notes = [
    !hasWindows && t.noWindow(venue.name),
    !hasWindows && abroadNote(venue),
    muhurat.standing === 'possible' && t.possibleDayNote,
    relaxedNote(muhurat, f),
    ...people.map((who) => {
      const customs = firstBornCustoms(almanac, muhurat, who).map((custom) => ranking.customs[custom]);
      return customs.length > 0 && ranking.firstBorn(who.name, inASeries(customs, ranking.and));
    }),
    hasWindows && `${t.tapAWindow} ${calculatedNote(venue)}`,
  ];
  return (
    <>
      {hasWindows && (
        <RowsCard>
          {muhurat.windows.map((window) => (
            <View key={window.start}>
              <Row
                title={f.timeRange(window, muhurat.day)}
                detail={windowReason(muhurat.rite, window, f.language)}
                trailing={<Icon name="notifications-outline" tone="brand" />}
                onPress={() => {
                  onClose();
                  router.navigate(reminderLink(muhurat, window, venue, almanac.calendar));
                }}
              />
              {people.length > 0 && <CheckReasons checks={checksOf(almanac.panchanga, window, people)} />}
            </View>
          ))}
        </RowsCard>
      )}
      {notes.filter(Boolean).map((note, index) => (
        <Text key={index} variant="caption" tone="soft">
          {note}
        </Text>
      ))}
      <RiteLink ceremony={muhurat.rite} onOpen={onClose} />
    </>
  );
}

/** Each window with its reasons and a way to a reminder for it, then what the times rest on. */
export function ReasonsSheet({
  visible,
  footer,
  ...reasons
}: ReasonsProps & { visible: boolean; footer?: ReactNode }) {
  const f = useFormat();
  return (
    <Sheet visible={visible} title={subjectOf(reasons.muhurat, f)} footer={footer} onClose={reasons.onClose}>
      <Reasons {...reasons} />
    </Sheet>
  );
}
