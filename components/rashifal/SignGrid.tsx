import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { rashiName } from '@/core/almanac/panchanga/names';
import { SIGNS } from '@/core/api/rashifal-period';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useFontScale } from '@/lib/theme/text-size';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { classes } from '@/lib/theme/classes';
import { useLayout } from '@/lib/theme/use-theme';
import { Rashi } from './Rashi';

/** Twelve tiles, six across, or fewer where English names or large text need the room. */
export function SignGrid({ value, onChange }: { value: number; onChange(sign: number): void }) {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  const fontScale = useFontScale();
  const { isTablet } = useLayout();
  const usual = isTablet || f.language === 'ne' ? 'basis-[15%]' : 'min-w-[3.9rem] basis-[22%]';
  const width = fontScale > 1.4 ? 'basis-2/5' : fontScale > 1.1 ? 'basis-[30%]' : usual;
  return (
    <View role="radiogroup" aria-label={t.sign} className="flex-row flex-wrap gap-0.5 p-1.5">
      {SIGNS.map((sign) => {
        const selected = sign === value;
        return (
          <Touch
            key={sign}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(sign)}
            className={classes(
              'min-w-[2.75rem] grow items-center rounded-lg border-2 pt-1',
              width,
              selected ? 'border-brand bg-brand-wash' : 'border-card bg-card',
            )}
          >
            <Rashi sign={sign} size={isTablet ? 52 : 36} />
            <Text variant="caption" tone={selected ? 'brand' : 'ink'} className="pt-0.5 font-semibold">
              {f.name(rashiName(sign))}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
