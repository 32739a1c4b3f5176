import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { QuietBadge, type QuietBadgeProps } from '@/components/ui/QuietBadge';
import type { YearStatus } from '@/core/almanac/panchanga/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { badgeStrings } from '@/lib/sources/badge-strings';
import { cautionOf, standingOf } from '@/lib/sources/status-text';

/** The one thing that matters most about a year. */
function headline({ approval, panchanga, months }: YearStatus) {
  if (approval) return 'certified';
  if (panchanga === 'provisional' || months === 'provisional') return 'provisional';
  return months === 'disputed' ? 'disputed' : 'method';
}

interface SourceBadgeProps extends Partial<Omit<QuietBadgeProps, 'children'>> {
  year: number;
  children?: ReactNode;
}

/** Says how far a year can be trusted. Its sheet adds the screen's own notes, and leads to Sources. */
export const SourceBadge = memo(function SourceBadge({
  year,
  label,
  notes = [],
  children,
  ...badge
}: SourceBadgeProps) {
  const t = useStrings(badgeStrings);
  const f = useFormat();
  const status = useAlmanac().status(year);
  return (
    <QuietBadge
      label={label ?? t[headline(status)]}
      title={t.about(f.number(year))}
      notes={[t.sentence(standingOf(status, f)), cautionOf(status, f), ...notes]}
      {...(status.approval && { tone: 'brand', icon: 'ribbon-outline' })}
      {...badge}
    >
      {(close) => (
        <>
          {children}
          <Button
            role="link"
            icon="library-outline"
            label={t.sources}
            onPress={() => {
              close();
              router.navigate('/sources');
            }}
          />
        </>
      )}
    </QuietBadge>
  );
});
