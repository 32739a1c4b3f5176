import { useMemo } from 'react';

import type { Reminder } from '@/core/reminders/reminder';
import { createSearch } from '@/core/text/search';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';

import { useReminders } from './use-reminders';
import { repeatLabel } from './wording';

/** The reminders whose title, note or repeat fits the query, in either script. Undefined for a blank one. */
export function useSearch(query: string): ReadonlySet<Reminder> | undefined {
  const reminders = useReminders('reminders');
  const almanac = useAlmanac();
  const f = useFormat();
  const search = useMemo(
    () =>
      createSearch(reminders, (reminder) =>
        [reminder.title, reminder.note ?? '', repeatLabel({ reminder }, almanac, f)].filter(Boolean),
      ),
    [almanac, f, reminders],
  );
  return useMemo(() => (query.trim() ? new Set(search(query)) : undefined), [query, search]);
}
