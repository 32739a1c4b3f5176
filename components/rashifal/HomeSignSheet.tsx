import { RowsCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { SIGNS } from '@/core/api/rashifal-period';
import { nameSyllables } from '@/core/almanac/panchanga/rashi-names';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { signTitle } from '@/lib/rashifal/sign-title';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { useSetting, useUpdateSettings } from '@/lib/runtime/use-settings';
import { Rashi } from './Rashi';

export function HomeSignSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  const chosen = useSetting('homeSign');
  const update = useUpdateSettings();
  const choose = (homeSign: number | null) => () => {
    void update({ homeSign });
    onClose();
  };
  return (
    <Sheet visible={visible} title={t.chooseSign} onClose={onClose}>
      <Text tone="soft">{t.findByName}</Text>
      <RowsCard role="radiogroup" aria-label={t.sign}>
        {SIGNS.map((sign) => (
          <OptionRow
            key={sign}
            title={f.name(signTitle(sign))}
            detail={f.name(nameSyllables(sign))}
            leading={<Rashi sign={sign} size={40} />}
            selected={sign === chosen}
            onPress={choose(sign)}
          />
        ))}
        <OptionRow
          title={t.clearSign}
          leading={<View className="w-[40px]" />}
          selected={chosen === null}
          onPress={choose(null)}
        />
      </RowsCard>
    </Sheet>
  );
}
