import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { addDays, type DayNumber } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import { tithiName } from '@/core/almanac/panchanga/names';
import type { Departure } from '@/core/karmakanda/departures';
import type { SankalpaForm } from '@/core/karmakanda/open';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { usePerformer, useSankalpa } from '@/lib/karmakanda/use-sankalpa';
import { standingOf } from '@/lib/sources/status-text';
import { useZone } from '@/lib/time/use-time';
import { useReaderType, useReading } from './reading';
import { holdDandas, Roman } from './Steps';

/** One line on why the sankalpa's tithi or weekday is not the calendar's. */
function Departures({ departures, day }: { departures: readonly Departure[]; day: DayNumber }) {
  const t = useStrings(karmakandaStrings);
  const f = useFormat();
  const zone = useZone();
  const sentences = departures.map((departure) => {
    if (departure.kind === 'beforeSunrise') return t.beforeSunrise(f.weekday(addDays(day, -1)));
    const tithi = f.name(tithiName(departure.tithi));
    const at = wallClock(departure.at, zone);
    return t[departure.kind](tithi, f.clockOnDate(at.minute), at.day === day ? undefined : f.bsShort(at.day));
  });
  return <Text className="rounded-lg bg-well px-3 py-2">{sentences.join(' ')}</Text>;
}

/** The sankalpa, with the words that were filled in set in bold. */
export function SankalpaCard({ form }: { form: SankalpaForm }) {
  const t = useStrings(karmakandaStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const type = useReaderType();
  const { sankalpaTime, editSankalpa, departed, setDeparted } = useReading();
  const intention = form.departed ? `${form.departed[departed]!.words} ${form.intention}` : form.intention;
  const { instant, day, lines, status, departures } = useSankalpa({ ...form, intention }, sankalpaTime);
  const { gotra, name } = usePerformer();
  const hints = [
    !(gotra.trim() && name.trim()) && t.blankHint,
    intention.includes(form.wording.blank) && t.departedHint,
  ].filter(Boolean);
  return (
    <Card className="my-2 gap-3">
      <View>
        <Text variant="label" tone="saffron">
          {sankalpaTime ? t.forChosen : t.forNow}
        </Text>
        <Text variant="caption" tone="soft">{`${f.bs(day)}, ${f.time(instant)} · ${f.zoneLabel}`}</Text>
      </View>
      {!!departures?.length && <Departures departures={departures} day={day} />}
      <Button icon="create-outline" label={t.editSankalpa} onPress={editSankalpa} />
      {form.departed && (
        <ChoiceChips
          label={t.departed}
          options={form.departed.map(({ kin }, value) => ({ value, label: f.name(kin) }))}
          value={departed}
          onChange={setDeparted}
        />
      )}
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
      {lines && hints.length > 0 && (
        <Text tone="soft" style={type.note}>
          {hints.join(' ')}
        </Text>
      )}
    </Card>
  );
}
