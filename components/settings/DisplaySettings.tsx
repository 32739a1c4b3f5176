import { Card, Section } from '@/components/ui/Card';
import { Segments, type ChoiceProps } from '@/components/ui/Choices';
import { Labelled } from '@/components/ui/Labelled';
import { HOUR_CYCLES } from '@/core/dates/clock';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { TEXT_SIZES, THEMES } from '@/lib/runtime/settings';
import { useSetting, useUpdateSettings } from '@/lib/runtime/use-settings';
import { displayStrings } from '@/lib/settings/display-strings';
import { useLanguageChoice } from '@/lib/settings/use-language-choice';

const NUMERAL_OPTIONS = [
  { value: 'devanagari', label: '१ २ ३' },
  { value: 'latin', label: '1 2 3' },
] as const;

function Choice<T>({ hint, ...props }: ChoiceProps<T> & { hint?: string }) {
  return (
    <Labelled label={props.label} hint={hint}>
      <Segments {...props} />
    </Labelled>
  );
}

const SAMPLE_MINUTE = 17 * 60 + 24;

/** How things are said. It has no heading, since whoever needs it may not read this language. */
export function LanguageSettings() {
  const t = useStrings(displayStrings);
  const f = useFormat();
  const update = useUpdateSettings();
  const language = useLanguageChoice();
  return (
    <Card className="gap-3">
      <Choice {...language} />
      <Choice
        label={t.numerals}
        options={NUMERAL_OPTIONS}
        value={f.numerals}
        onChange={(numerals) => update({ numerals })}
      />
      <Choice
        label={t.clock}
        hint={t.clockExample(f.clock(SAMPLE_MINUTE))}
        options={HOUR_CYCLES.map((value) => ({ value, label: t.clocks[value] }))}
        value={f.hourCycle}
        onChange={(hourCycle) => update({ hourCycle })}
      />
    </Card>
  );
}

export function AppearanceSettings() {
  const t = useStrings(displayStrings);
  const update = useUpdateSettings();
  return (
    <Section title={t.appearance}>
      <Card className="gap-3">
        <Choice
          label={t.textSize}
          hint={t.textSizeHint}
          options={TEXT_SIZES.map((value) => ({ value, label: t.textSizes[value] }))}
          value={useSetting('textSize')}
          onChange={(textSize) => update({ textSize })}
        />
        <Choice
          label={t.theme}
          options={THEMES.map((value) => ({ value, label: t.themes[value] }))}
          value={useSetting('theme')}
          onChange={(theme) => update({ theme })}
        />
      </Card>
    </Section>
  );
}
