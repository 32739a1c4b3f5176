import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useStrings } from '@/lib/i18n/use-i18n';
import { csvFile, icsFile, xlsxFile } from '@/lib/print/files';
import type { YearList } from '@/lib/print/lists';
import type { PrintContext } from '@/lib/print/page';
import { printStrings } from '@/lib/print/strings';
import { useAction } from '@/lib/query/use-action';
import { useServices } from '@/lib/runtime/runtime';
import type { PrintJob } from '@/lib/services/printer';

/** A `job` that no preview shows comes as a function, so that it is made only when it is asked for. */
export function PrintButtons({ job }: { job: PrintJob | (() => PrintJob) }) {
  const t = useStrings(printStrings);
  const { print, sharePdf } = useServices().printer;
  const { start, pendingInput } = useAction(
    (output: typeof print) => output(typeof job === 'function' ? job() : job),
    t.notPrinted,
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="primary"
        icon="print-outline"
        label={sharePdf ? t.print : t.printOrPdf}
        busy={pendingInput === print}
        onPress={() => start(print)}
      />
      {sharePdf && (
        <Button
          className="grow"
          icon="document-outline"
          label={t.pdf}
          busy={pendingInput === sharePdf}
          onPress={() => start(sharePdf)}
        />
      )}
    </View>
  );
}

const FORMATS = [
  { format: 'xlsx', icon: 'grid-outline', makeFile: xlsxFile },
  { format: 'ics', icon: 'calendar-number-outline', makeFile: icsFile },
  { format: 'csv', icon: 'document-text-outline', makeFile: csvFile },
] as const;

export function FileButtons({ context, list }: { context: PrintContext; list: YearList }) {
  const t = useStrings(printStrings);
  const { sharing, clock } = useServices();
  const { start, pendingInput } = useAction(
    async (makeFile: (typeof FORMATS)[number]['makeFile']) =>
      sharing.saveFile(await makeFile(context, list, clock.now())),
    t.notSaved,
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      {FORMATS.map(({ format, icon, makeFile }) => (
        <Button
          key={format}
          className="grow"
          icon={icon}
          label={t[format]}
          busy={pendingInput === makeFile}
          onPress={() => start(makeFile)}
        />
      ))}
    </View>
  );
}
