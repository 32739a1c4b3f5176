import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { setShortlisted, useShortlist } from '@/lib/muhurat/shortlist';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { shortlistText, subjectOf, withStanding } from '@/lib/muhurat/wording';
import { useRuntime, useToast } from '@/lib/runtime/runtime';
import { useExchange } from '@/lib/runtime/use-exchange';

export function ShortlistSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const t = useStrings(muhuratStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const toast = useToast();
  const exchange = useExchange();
  const muhurats = useShortlist();

  // The sheet closes afterwards: on iOS, a share sheet goes away with the modal that it was opened from.
  const share = () => void exchange.share(shortlistText(muhurats, f)).then(onClose);

  function clear() {
    const ids = muhurats.map(({ id }) => id);
    void setShortlisted(runtime, ids, false);
    onClose();
    toast({
      message: t.shortlistCleared,
      action: { label: common.undo, onPress: () => void setShortlisted(runtime, ids, true) },
    });
  }

  const actions = muhurats.length > 0 && (
    <>
      <Button variant="primary" icon="share-social-outline" label={common.share} onPress={share} />
      <Button label={common.clear} onPress={clear} />
    </>
  );
  return (
    <Sheet visible={visible} title={t.shortlist} onClose={onClose} footer={actions}>
      {muhurats.length === 0 ? (
        <EmptyState icon="star-outline" message={t.shortlistEmpty} />
      ) : (
        <RowsCard>
          {muhurats.map((muhurat) => (
            <View key={muhurat.id} className="flex-row items-center pr-1">
              <Row
                className="flex-1 pr-0"
                title={withStanding(subjectOf(muhurat, f), muhurat, f)}
                detail={`${f.weekday(muhurat.day)}, ${f.ad(muhurat.day)}`}
              />
              <IconButton
                label={t.remove(subjectOf(muhurat, f))}
                icon="close-circle-outline"
                onPress={() => void setShortlisted(runtime, [muhurat.id], false)}
              />
            </View>
          ))}
        </RowsCard>
      )}
    </Sheet>
  );
}
