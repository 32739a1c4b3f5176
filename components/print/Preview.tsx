import { Suspense, useState } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { printStrings } from '@/lib/print/strings';
import { useServices } from '@/lib/runtime/runtime';
import { SHEET_PIXELS, type PrintJob } from '@/lib/services/printer';

/** Makes the smallest print on a sheet about as large as the app's. */
const ENLARGED = 1.3;

/** One sheet of a printout at a time: whole, or large enough to read. */
export function Preview({ job }: { job: PrintJob }) {
  const t = useStrings(printStrings);
  const f = useFormat();
  const { printer } = useServices();
  const [room, setRoom] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const [wanted, setWanted] = useState(1);
  const sheet = Math.min(wanted, job.sheets);
  const { width, height } = SHEET_PIXELS[job.orientation];
  const scale = enlarged ? ENLARGED : room / width;
  const html = `${job.html}<style>article:not(:nth-of-type(${sheet})){display:none}</style>`;

  return (
    <Card className="overflow-hidden p-0">
      <View className="flex-row items-center border-b border-hairline pl-4 pr-1">
        <Text variant="label" tone="soft" aria-live="polite" className="flex-1 pt-0.5">
          {job.sheets > 1 ? t.sheet(f.number(sheet), f.number(job.sheets)) : t.preview}
        </Text>
        {job.sheets > 1 && (
          <>
            <IconButton
              label={t.previousSheet}
              icon="chevron-back-outline"
              disabled={sheet === 1}
              onPress={() => setWanted(sheet - 1)}
            />
            <IconButton
              label={t.nextSheet}
              icon="chevron-forward-outline"
              disabled={sheet === job.sheets}
              onPress={() => setWanted(sheet + 1)}
            />
          </>
        )}
        <IconButton
          label={enlarged ? t.fit : t.enlarge}
          icon={enlarged ? 'contract-outline' : 'expand-outline'}
          onPress={() => setEnlarged(!enlarged)}
        />
      </View>
      <ScrollView
        horizontal
        tabIndex={enlarged ? 0 : -1}
        scrollEnabled={enlarged}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <View
          accessible
          role="img"
          aria-label={t.preview}
          className="pointer-events-none overflow-hidden bg-white"
          style={{ width: width * scale, height: height * scale }}
        >
          <Suspense>
            <printer.Preview orientation={job.orientation} html={html} scale={scale} />
          </Suspense>
        </View>
      </ScrollView>
    </Card>
  );
}
