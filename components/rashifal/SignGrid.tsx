import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { rashiName } from '@/core/almanac/panchanga/names';
import { SIGNS } from '@/core/api/rashifal-period';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useFontScale } from '@/lib/theme/text-size';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { classes } from '@/lib/theme/classes';
import { SignGlyph } from './SignGlyph';

/** Twelve tiles, four across, or fewer where large text needs the room. */
export function SignGrid({ value, onChange }: { value: number; onChange(sign: number): void }) {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  const fontScale = useFontScale();
  const width = fontScale > 1.4 ? 'basis-2/5' : fontScale > 1.1 ? 'basis-1/4' : 'basis-1/5';
  return (
    <View role="radiogroup" aria-label={t.sign} className="flex-row flex-wrap gap-1.5 p-2">
      {SIGNS.map((sign) => {
        const selected = sign === value;
        return (
          <Touch
            key={sign}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(sign)}
            className={classes(
              'min-w-[3.9rem] grow items-center gap-0.5 rounded-lg pb-1 pt-2.5',
              width,
              selected ? 'bg-brand' : 'bg-well',
            )}
          >
            <SignGlyph sign={sign} size={26} tone={selected ? 'on-brand' : 'brand'} />
            <Text variant="caption" tone={selected ? 'on-brand' : 'ink'} className="font-semibold">
              {f.name(rashiName(sign))}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
