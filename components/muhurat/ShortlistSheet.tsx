import { Button, IconButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { setShortlisted, useShortlist } from '@/lib/muhurat/shortlist';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useAtVenue, useVenue } from '@/lib/muhurat/venue';
import { muhuratMessage, subjectOf } from '@/lib/muhurat/wording';
import { useRuntime, useToast } from '@/lib/runtime/runtime';
import { useShareText } from '@/lib/sharing/use-sharing';

export function ShortlistSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const t = useStrings(muhuratStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const toast = useToast();
  const shareText = useShareText();
  const venue = useVenue();
  const { atVenue } = useAtVenue(visible);
  const entries = useShortlist();
  const muhurats = entries.flatMap(({ muhurat }) => muhurat ?? []);

  // The sheet closes afterwards: on iOS, a share sheet goes away with the modal that it was opened from.
  function share() {
    if (atVenue) void shareText(muhuratMessage(t.shortlistTitle, muhurats.map(atVenue), venue)).then(onClose);
  }

  function clear() {
    const ids = entries.map(({ id }) => id);
    void setShortlisted(runtime, ids, false);
    onClose();
    toast({
      message: t.shortlistCleared,
      action: { label: common.undo, onPress: () => void setShortlisted(runtime, ids, true) },
    });
  }

  const actions = entries.length > 0 && (
    <>
      <Button
        variant="primary"
        icon="share-social-outline"
        label={common.share}
        disabled={muhurats.length === 0 || !atVenue}
        onPress={share}
      />
      <Button label={common.clear} onPress={clear} />
    </>
  );
  return (
    <Sheet visible={visible} title={t.shortlist} onClose={onClose} footer={actions}>
      {entries.length === 0 ? (
        <EmptyState icon="star-outline" message={t.shortlistEmpty} />
      ) : (
        <RowsCard>
          {entries.map(({ muhurat, ...entry }) => (
            <View key={entry.id} className="flex-row items-center pr-1">
              <Row
                className="flex-1 pr-0"
                title={subjectOf(entry, f)}
                detail={`${f.weekday(entry.day)}, ${f.ad(entry.day)}`}
              >
                {muhurat?.standing !== 'published' && (
                  <Text variant="caption" tone={muhurat ? 'saffron' : 'red'}>
                    {muhurat ? t.possibleDay : t.noLongerListed}
                  </Text>
                )}
              </Row>
              <IconButton
                label={t.remove(subjectOf(entry, f))}
                icon="close-circle-outline"
                onPress={() => void setShortlisted(runtime, [entry.id], false)}
              />
            </View>
          ))}
        </RowsCard>
      )}
    </Sheet>
  );
}
