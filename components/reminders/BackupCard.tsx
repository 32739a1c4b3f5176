import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { isoDate } from '@/core/dates/iso';
import { ICS_MIME_TYPE } from '@/core/files/ics';
import {
  MAX_BACKUP_BYTES,
  mergeById,
  readBackup,
  writeBackup,
  type BackupProblem,
  type Merge,
} from '@/core/reminders/backup';
import type { Reminder } from '@/core/reminders/reminder';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { remindersAsIcs, YEARS_EXPORTED } from '@/lib/reminders/calendar-file';
import { schedulerOf } from '@/lib/reminders/scheduler';
import { reminderSettingsStrings } from '@/lib/reminders/settings-strings';
import { saveOrReport, useReminders } from '@/lib/reminders/use-reminders';
import { useRuntime, useToast } from '@/lib/runtime/runtime';
import { useStartDay } from '@/lib/time/use-time';

import { FaultBanners } from './Banners';

/** Chat apps and file managers often forget that a file is JSON. */
const BACKUP_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

const TITLES_SHOWN = 8;

type Problem = BackupProblem | { kind: 'unopened' };

function Refusal({ problem }: { problem: Problem }) {
  const t = useStrings(reminderSettingsStrings);
  const f = useFormat();
  const cause =
    problem.kind === 'bad-reminder'
      ? t.badReminder(f.number(problem.position), problem.field)
      : t.problems[problem.kind];
  return <Notice error message={`${cause} ${t.unchanged}`} />;
}

function Preview({ merge, onRestore }: { merge: Merge; onRestore(reminders: Reminder[]): void }) {
  const t = useStrings(reminderSettingsStrings);
  const f = useFormat();
  const taken = [...merge.added, ...merge.updated];
  const titles = (reminders: readonly Reminder[]) =>
    reminders
      .slice(0, TITLES_SHOWN + 1)
      .map(({ title }, index) => (index < TITLES_SHOWN ? title : '…'))
      .join(', ');
  return (
    <>
      <RowsCard>
        {(['added', 'updated', 'kept'] as const).map((group) => (
          <Row
            key={group}
            title={t[group]}
            detail={titles(merge[group])}
            trailing={<Text variant="heading">{f.number(merge[group].length)}</Text>}
          />
        ))}
      </RowsCard>
      <Text tone="soft">{taken.length > 0 ? t.mergeNote : t.nothingNew}</Text>
      {taken.length > 0 && (
        <Button variant="primary" label={t.confirmRestore} onPress={() => onRestore(taken)} />
      )}
    </>
  );
}

/** Backup, restore and export to another calendar. */
export function BackupCard() {
  const t = useStrings(reminderSettingsStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const almanac = useAlmanac();
  const toast = useToast();
  const status = useReminders('status');
  const reminders = useReminders('reminders');
  const today = isoDate(almanac.calendar.toBs(useStartDay()));
  const [opened, setOpened] = useState<Merge | Problem>();
  const [showing, setShowing] = useState(false);
  const { sharing, filePicker, clock } = runtime.services;
  // A merge with reminders that could not be read might replace a later edit with an earlier one.
  if (status === 'failed') return <FaultBanners />;

  function saveFile(extension: string, mimeType: string, content: string) {
    sharing
      .saveFile({ name: `ghadipala-reminders-${today}.${extension}`, mimeType, content })
      .catch(() => toast({ message: t.fileNotSaved, tone: 'error' }));
  }

  function backUp() {
    if (reminders.length > 0) saveFile('json', 'application/json', writeBackup(reminders, clock.now()));
    else toast({ message: t.nothingToSave });
  }

  function exportIcs() {
    const text = remindersAsIcs(reminders, { almanac, now: clock.now(), zone: f.zone }, f);
    if (text) saveFile('ics', ICS_MIME_TYPE, text);
    else toast({ message: t.nothingComing });
  }

  async function openBackup() {
    const file = await filePicker
      .pickText({ mimeTypes: BACKUP_TYPES, maxBytes: MAX_BACKUP_BYTES })
      .catch(() => ({ kind: 'unopened' }) as const);
    if (file.kind === 'cancelled') return;
    const read = file.kind === 'picked' ? readBackup(file.content) : file;
    setOpened(Array.isArray(read) ? mergeById(reminders, read) : read);
    setShowing(true);
  }

  async function restore(taken: Reminder[]) {
    setShowing(false);
    if (!(await saveOrReport(runtime, taken))) return;
    toast({ message: t.restored(f.number(taken.length)) });
    await schedulerOf(runtime).askPermission();
  }

  return (
    <>
      <RowsCard>
        <Row icon="download-outline" title={t.backUp} detail={t.backUpHint} onPress={backUp} />
        <Row
          icon="folder-open-outline"
          title={t.restore}
          disabled={status === 'loading'}
          onPress={openBackup}
        />
        <Row
          icon="calendar-outline"
          title={t.exportIcs}
          detail={t.exportHint(f.number(YEARS_EXPORTED))}
          onPress={exportIcs}
        />
      </RowsCard>
      <Sheet visible={showing} title={t.restore} onClose={() => setShowing(false)}>
        {opened &&
          ('kind' in opened ? <Refusal problem={opened} /> : <Preview merge={opened} onRestore={restore} />)}
      </Sheet>
    </>
  );
}
