import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useIsDark } from '@/lib/theme/use-theme';

const LOOKS = {
  atSunrise: { ground: 'bg-brand', tone: 'on-brand' },
  other: { ground: 'bg-brand-wash', tone: 'ink' },
  bhadra: { ground: 'bg-red-wash', tone: 'red' },
} as const;

// The dark theme's wash is too near its cards to show where a span ends.
const DARK_LOOKS = { ...LOOKS, other: { ground: 'bg-page', tone: 'ink' } } as const;

export const useSpanLooks = () => (useIsDark() ? DARK_LOOKS : LOOKS);

export interface LaneSpan {
  /** Its part of the lane, from 0 to 1. */
  share: number;
  look: keyof typeof LOOKS;
  /** The fullest first. It shows the first that fits, since a name is never cut. */
  names: readonly string[];
}

const LEAST_NAMED_WIDTH = 44;

/** The width of a letter, or of a Devanagari sign, at the largest size that a lane's text takes. */
const LETTER_WIDTH = { en: 7.2, ne: 5.4 };

/** One element's spans, side by side. */
export function Lane({ spans, width }: { spans: readonly LaneSpan[]; width: number }) {
  const looks = useSpanLooks();
  const letter = LETTER_WIDTH[useFormat().language];
  return (
    <View className="min-h-7 flex-1 flex-row">
      {spans.map(({ share, look, names }, index) => {
        const name = names.find(
          ({ length }) => share * width >= Math.max(LEAST_NAMED_WIDTH, length * letter + 6),
        );
        const { ground, tone } = looks[look];
        return (
          <View key={index} style={{ width: `${share * 100}%` }}>
            <View className={classes('grow justify-center rounded-md', ground, index > 0 && 'ml-0.5')}>
              {!!name && (
                <Text
                  variant="cell"
                  tone={tone}
                  className={classes('pt-0.5 text-center', look === 'atSunrise' && 'font-semibold')}
                >
                  {name}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
