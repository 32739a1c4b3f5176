import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';

interface DeleteReadingProps {
  asking: boolean;
  onAsk(asking: boolean): void;
  onDelete(): void;
}

/** The Delete button and its question. */
export function DeleteReading({ asking, onAsk, onDelete }: DeleteReadingProps) {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  return (
    <>
      <Button variant="quiet-danger" icon="trash-outline" label={common.delete} onPress={() => onAsk(true)} />
      <ConfirmSheet
        visible={asking}
        title={t.deleteTitle}
        message={t.deleteMessage}
        confirmLabel={t.deleteReading}
        onClose={() => onAsk(false)}
        onConfirm={() => {
          onAsk(false);
          onDelete();
        }}
      />
    </>
  );
}
