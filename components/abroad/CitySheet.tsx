import { useEffect, useState } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Notice } from '@/components/ui/States';
import { abroadStrings } from '@/lib/abroad/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { CityChoices, type CityList } from './CityChoices';

/** The list of cities is loaded only where it can be opened, which keeps it out of start-up. */
export function CitySheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const t = useStrings(abroadStrings);
  const { retry } = useStrings(commonStrings);
  const [list, setList] = useState<CityList | 'failed'>();
  useEffect(() => {
    if (!list) import('@/core/cities/list').then(setList, () => setList('failed'));
  }, [list]);

  return (
    <Sheet tall visible={visible} title={t.city} onClose={onClose}>
      {list === 'failed' ? (
        <Notice error message={t.listFailed} action={{ label: retry, onPress: () => setList(undefined) }} />
      ) : (
        list && <CityChoices list={list} onChosen={onClose} />
      )}
    </Sheet>
  );
}
