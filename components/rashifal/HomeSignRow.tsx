import { useState } from 'react';
import { Row } from '@/components/ui/Rows';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { signTitle } from '@/lib/rashifal/sign-title';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { useSetting } from '@/lib/runtime/use-settings';
import { HomeSignSheet } from './HomeSignSheet';

export function HomeSignRow() {
  const t = useStrings(rashifalStrings);
  const f = useFormat();
  const sign = useSetting('homeSign');
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="planet-outline"
        title={t.homeSign}
        detail={sign ? f.name(signTitle(sign)) : t.noSign}
        onPress={() => setChoosing(true)}
      />
      <HomeSignSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
