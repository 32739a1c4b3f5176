import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { patroStrings } from '@/lib/patro/strings';
import { usePatro, type Patro } from '@/lib/patro/use-patro';

/** Draws its children once the ephemeris has loaded. */
export function WithPatro({
  meanwhile,
  children,
}: {
  meanwhile?: ReactNode;
  children(patro: Patro): ReactNode;
}) {
  const t = useStrings(patroStrings);
  const common = useStrings(commonStrings);
  const { code, failed, retry } = usePatro();
  if (code) return children(code);
  return failed ? (
    <Notice error message={t.notLoaded} action={{ label: common.retry, onPress: retry }} />
  ) : (
    meanwhile
  );
}
