import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useStrings } from '@/lib/i18n/use-i18n';
import { csvFile, icsFile } from '@/lib/print/files';
import type { YearList } from '@/lib/print/lists';
import type { PrintContext } from '@/lib/print/page';
import { printStrings } from '@/lib/print/strings';
import { useTask } from '@/lib/print/use-task';
import { useServices } from '@/lib/runtime/runtime';
import type { PrintJob } from '@/lib/services/printer';

export function PrintButtons({ makeJob }: { makeJob(): PrintJob }) {
  const t = useStrings(printStrings);
  const { print, sharePdf } = useServices().printer;
  const { busy, run } = useTask<'print' | 'pdf'>();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="primary"
        icon="print-outline"
        label={sharePdf ? t.print : t.printOrPdf}
        busy={busy === 'print'}
        onPress={() => run('print', t.notPrinted, () => print(makeJob()))}
      />
      {sharePdf && (
        <Button
          className="grow"
          icon="document-outline"
          label={t.pdf}
          busy={busy === 'pdf'}
          onPress={() => run('pdf', t.notPrinted, () => sharePdf(makeJob()))}
        />
      )}
    </View>
  );
}

const FORMATS = [
  { format: 'ics', icon: 'calendar-number-outline', makeFile: icsFile },
  { format: 'csv', icon: 'grid-outline', makeFile: csvFile },
] as const;

export function FileButtons({ context, list }: { context: PrintContext; list: YearList }) {
  const t = useStrings(printStrings);
  const { sharing, clock } = useServices();
  const { busy, run } = useTask<'ics' | 'csv'>();
  return (
    <View className="flex-row flex-wrap gap-2">
      {FORMATS.map(({ format, icon, makeFile }) => (
        <Button
          key={format}
          className="grow"
          icon={icon}
          label={t[format]}
          busy={busy === format}
          onPress={() =>
            run(format, t.notSaved, () => sharing.saveFile(makeFile(context, list, clock.now())))
          }
        />
      ))}
    </View>
  );
}
