import { useState } from 'react';
import { isoDate } from '@/core/dates/iso';
import type { DayNumber } from '@/core/dates/types';
import { daysOfEntry, type OfficeEntry, type OfficeKind } from '@/core/day/office';
import { entryKey, spanProblem, tidyName, withEntries } from '@/core/office/calendar/edit';
import { OFFICE_LIMITS } from '@/core/office/calendar/schema';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useToast } from '@/lib/runtime/runtime';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { officeStrings } from './strings';
import { useOffice } from './use-office';

interface Draft {
  /** The entry being changed, unless this is a new one. */
  original?: OfficeEntry;
  kind: OfficeKind;
  name: string;
  from: DayNumber;
  to: DayNumber;
  /** A sheet closed by a stray tap opens again with what was typed. */
  unsaved?: boolean;
  tried?: boolean;
}

export type EntryEditor = ReturnType<typeof useEntryEditor>;

/** Adds, changes and deletes the office's own days. A new one starts on `startDay`. */
export function useEntryEditor(startDay: DayNumber, onSaved: (first: DayNumber) => void) {
  const t = useStrings(officeStrings);
  const { undo } = useStrings(commonStrings);
  const f = useFormat();
  const toast = useToast();
  const { calendar, holidays } = useAlmanac();
  const { office, update } = useOffice();
  const blank: Draft = { kind: 'holiday', name: '', from: startDay, to: startDay };
  const [draft, setDraft] = useKeptState('office.draft', blank);
  const [isOpen, setOpen] = useState(false);

  const { original, kind, from, to } = draft;
  const workedThrough = kind === 'working' ? holidays.declaredOrExpectedOn(from)[0] : undefined;
  const suggestedName = workedThrough && f.name(workedThrough.name).slice(0, OFFICE_LIMITS.nameLength);
  const name = tidyName(draft.name) || suggestedName;
  const isFull = !original && office.entries.length >= OFFICE_LIMITS.entries;
  const hindrance = isFull ? 'full' : spanProblem(from, to);
  const problem: keyof typeof t.errors | undefined =
    hindrance ?? (draft.tried && !name ? 'unnamed' : undefined);

  const put = (added: OfficeEntry[], removed?: OfficeEntry) =>
    void update(({ entries }) => ({ entries: withEntries(entries, added, removed) }));

  function finish(added: OfficeEntry[]) {
    put(added, original);
    setDraft({ ...draft, unsaved: false });
    setOpen(false);
  }

  return {
    draft,
    isOpen,
    suggestedName,
    problem,
    change: (part: Partial<Draft>) => setDraft((before) => ({ ...before, ...part, unsaved: true })),
    close: () => setOpen(false),
    open(entry?: OfficeEntry) {
      setOpen(true);
      if (draft.unsaved && (entry && entryKey(entry)) === (original && entryKey(original))) return;
      const days = entry ? daysOfEntry(calendar, entry) : [startDay];
      setDraft({ ...blank, ...entry, original: entry, from: days[0]!, to: days[days.length - 1]! });
    },
    save() {
      if (hindrance || !name) return setDraft({ ...draft, tried: true });
      finish([{ kind, name, from: isoDate(calendar.toBs(from)), to: isoDate(calendar.toBs(to)) }]);
      onSaved(from);
    },
    remove() {
      if (!original) return;
      finish([]);
      toast({ message: t.deleted(original.name), action: { label: undo, onPress: () => put([original]) } });
    },
  };
}
