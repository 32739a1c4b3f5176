import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { CityRow } from '@/components/places/CityRow';
import { BackupSettings } from '@/components/backup/BackupSettings';
import { PackSettings } from '@/components/packs/PackSettings';
import { HomeSignRow } from '@/components/rashifal/HomeSignRow';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { ChoiceChips, type ChoiceProps } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Rows';
import { ConfirmSheet, Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Language } from '@/core/text/language';
import { aboutStrings } from '@/lib/about/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useRuntime } from '@/lib/runtime/runtime';
import { DEVICE_ZONE, THEMES, usualNumerals } from '@/lib/runtime/settings';
import { settingsStrings } from '@/lib/settings/strings';
import { useSetting, useUpdateSettings } from '@/lib/runtime/use-settings';
import { sourcesStrings } from '@/lib/sources/strings';
import { ZoneChoices } from './ZoneChoices';

// Each is written in itself, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'ne', label: 'नेपाली' },
  { value: 'en', label: 'English' },
] as const;
const NUMERAL_OPTIONS = [
  { value: 'devanagari', label: '१ २ ३' },
  { value: 'latin', label: '1 2 3' },
] as const;

function Choice<T>(props: ChoiceProps<T>) {
  return (
    <View className="gap-1">
      <Text variant="caption" tone="soft">
        {props.label}
      </Text>
      <ChoiceChips fill {...props} />
    </View>
  );
}

function Appearance() {
  const t = useStrings(settingsStrings);
  const update = useUpdateSettings();
  const { language, numerals } = useFormat();
  const theme = useSetting('theme');
  // Numerals go along with the language, unless the user has set them apart from it.
  const speak = (next: Language) =>
    update({
      language: next,
      numerals: numerals === usualNumerals(language) ? usualNumerals(next) : numerals,
    });
  return (
    <Card className="gap-3">
      <Choice label={t.language} options={LANGUAGE_OPTIONS} value={language} onChange={speak} />
      <Choice
        label={t.numerals}
        options={NUMERAL_OPTIONS}
        value={numerals}
        onChange={(next) => update({ numerals: next })}
      />
      <Choice
        label={t.theme}
        options={THEMES.map((value) => ({ value, label: t.themes[value] }))}
        value={theme}
        onChange={(next) => update({ theme: next })}
      />
    </Card>
  );
}

function ZoneRow() {
  const t = useStrings(settingsStrings);
  const f = useFormat();
  const chosen = useSetting('timeZone');
  const located = useSetting('useLocation');
  const [open, setOpen] = useState(false);
  const source = chosen === f.zone ? located && t.fromLocation : t.fromDevice;
  return (
    <>
      <Row
        icon="globe-outline"
        title={t.timeZone}
        detail={source ? `${f.zoneLabel} · ${source}` : f.zoneLabel}
        onPress={() => setOpen(true)}
      >
        {chosen !== DEVICE_ZONE && chosen !== f.zone && (
          <Text variant="caption" tone="red">
            {t.unknownZone}
          </Text>
        )}
      </Row>
      <Sheet tall visible={open} title={t.timeZone} onClose={() => setOpen(false)}>
        <ZoneChoices onChosen={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

function EraseButton() {
  const t = useStrings(settingsStrings);
  const { eraseAll } = useRuntime();
  const [step, setStep] = useState<'asking' | 'erasing'>();
  function erase() {
    setStep('erasing');
    void eraseAll();
  }
  return (
    <>
      <Button
        variant="quiet-danger"
        icon="trash-outline"
        label={t.erase}
        busy={step === 'erasing'}
        className="mt-3"
        onPress={() => setStep('asking')}
      />
      <ConfirmSheet
        visible={step === 'asking'}
        title={t.eraseTitle}
        message={t.eraseWarning}
        confirmLabel={t.eraseConfirm}
        onConfirm={erase}
        onClose={() => setStep(undefined)}
      />
    </>
  );
}

export function SettingsScreen() {
  const t = useStrings(settingsStrings);
  const { screens } = useStrings(commonStrings);
  const { privacy, credits } = useStrings(aboutStrings);
  const sources = useStrings(sourcesStrings);
  const f = useFormat();
  return (
    <Screen kind="tab" title={screens.settings}>
      <Appearance />
      <Section title={t.you}>
        <RowsCard>
          <HomeSignRow />
          <ZoneRow />
          <CityRow />
        </RowsCard>
      </Section>
      <ReminderSettings />
      <BackupSettings />
      <PackSettings />
      <Section title={t.about}>
        <RowsCard>
          <Row icon="ribbon-outline" title={sources.title} onPress={() => router.navigate('/sources')} />
          <Row icon="lock-closed-outline" title={privacy.title} onPress={() => router.navigate('/privacy')} />
          <Row
            icon="heart-outline"
            title={credits.title}
            detail={t.version(f.digits(Constants.expoConfig?.version ?? ''))}
            onPress={() => router.navigate('/credits')}
          />
        </RowsCard>
      </Section>
      <EraseButton />
    </Screen>
  );
}
