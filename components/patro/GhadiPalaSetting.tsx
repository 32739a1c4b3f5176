import { RowsCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Rows';
import { useStrings } from '@/lib/i18n/use-i18n';
import { patroStrings } from '@/lib/patro/strings';
import { useSetting, useUpdateSettings } from '@/lib/runtime/use-settings';

export function GhadiPalaSetting() {
  const t = useStrings(patroStrings);
  const update = useUpdateSettings();
  return (
    <RowsCard>
      <SwitchRow
        title={t.ghadiPala}
        detail={t.ghadiPalaDetail}
        value={useSetting('ghadiPala')}
        onChange={(ghadiPala) => update({ ghadiPala })}
      />
    </RowsCard>
  );
}
