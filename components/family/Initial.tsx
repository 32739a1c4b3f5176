import { Medallion } from '@/components/art/Motif';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { INKS } from '@/lib/art/drawing/inks';
import { initialOf } from '@/lib/family/words/birth';

/** A person's first letter on a medallion. It is a picture, so it keeps its size. */
export function Initial({ name, size }: { name: string; size: number }) {
  return (
    <View aria-hidden>
      <Medallion size={size}>
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{ color: INKS.teal, fontSize: size * 0.38, lineHeight: size * 0.6, paddingTop: size * 0.06 }}
        >
          {initialOf(name)}
        </Text>
      </Medallion>
    </View>
  );
}
