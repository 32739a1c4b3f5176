import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { SankalpaForm } from '@/core/karmakanda/open';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { usePerformer, useSankalpa } from '@/lib/karmakanda/use-sankalpa';
import { standingOf } from '@/lib/sources/status-text';
import { useReaderType, useReading } from './reading';
import { holdDandas, Roman } from './Steps';

/** The sankalpa, with the words that were filled in set in bold. */
export function SankalpaCard({ form }: { form: SankalpaForm }) {
  const t = useStrings(karmakandaStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const type = useReaderType();
  const { sankalpaTime, editSankalpa } = useReading();
  const { instant, day, lines, status } = useSankalpa(form, sankalpaTime);
  const { gotra, name } = usePerformer();
  return (
    <Card className="my-2 gap-3">
      <View>
        <Text variant="label" tone="saffron">
          {sankalpaTime ? t.forChosen : t.forNow}
        </Text>
        <Text variant="caption" tone="soft">{`${f.bs(day)}, ${f.time(instant)} · ${f.zoneLabel}`}</Text>
      </View>
      <Button icon="create-outline" label={t.editSankalpa} onPress={editSankalpa} />
      {status?.panchanga === 'provisional' && <Notice message={standingOf(status, f)} />}
      {!lines && <Notice message={common.yearUnavailable} />}
      {lines?.map((phrases, line) => (
        <View key={line} className="gap-1">
          <Text testID="verse" style={type.verse}>
            {phrases.map(({ text, filled }, place) =>
              filled ? (
                <Text key={place} variant="title" style={type.verse}>
                  {text}
                </Text>
              ) : (
                holdDandas(text)
              ),
            )}
          </Text>
          <Roman of={phrases.map(({ text }) => text).join('')} />
        </View>
      ))}
      {lines && !(gotra.trim() && name.trim()) && (
        <Text tone="soft" style={type.note}>
          {t.blankHint}
        </Text>
      )}
    </Card>
  );
}
