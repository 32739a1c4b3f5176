import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { isoDate } from '@/core/dates/iso';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { makeBackup, planRestore, restore } from '@/lib/backup/backup';
import { MAX_BACKUP_BYTES } from '@/lib/backup/file';
import { problemOf, type BackupProblem } from '@/lib/backup/problem';
import { addsAnything, type SectionPlan } from '@/lib/backup/section';
import { backupStrings } from '@/lib/backup/strings';
import { formatterOf, useStrings } from '@/lib/i18n/use-i18n';
import { useAction } from '@/lib/query/use-action';
import { morningOf, storedRemindersOf } from '@/lib/reminders/records';
import { schedulerOf } from '@/lib/reminders/scheduler';
import { useRuntime, useToast } from '@/lib/runtime/runtime';
import { JSON_FILE_TYPES } from '@/lib/services/file-picker';
import { useStartDay } from '@/lib/time/use-time';
import { RestorePreview, RestoreRefusal } from './RestorePreview';

type Destination = 'share' | 'folder';

function BackUpRow() {
  const t = useStrings(backupStrings);
  const runtime = useRuntime();
  const toast = useToast();
  const name = `ghadipala-backup-${isoDate(useAlmanac().calendar.toBs(useStartDay()))}.json`;
  const warn = (message: string) => toast({ message, tone: 'error' });

  const { sharing } = runtime.services;

  async function handOver(content: string, to: Destination) {
    const file = { name, mimeType: 'application/json', content };
    if (to === 'share') await sharing.saveFile(file);
    else if (await sharing.saveToFolder?.(file)) toast({ message: t.savedToFolder });
  }

  async function backUp(to: Destination) {
    const backup = await makeBackup(runtime).catch(() => undefined);
    if (!backup) return warn(t.notRead);
    const { text, unreadable } = backup;
    if (text) await handOver(text, to);
    if (unreadable > 0) warn(t.leftBehind(formatterOf(runtime).number(unreadable)));
    else if (!text) toast({ message: t.nothingToSave });
  }

  const { start } = useAction(backUp, t.fileNotSaved);
  return (
    <>
      <Row icon="download-outline" title={t.backUp} detail={t.backUpHint} onPress={() => start('share')} />
      {sharing.saveToFolder && <Row icon="save-outline" title={t.toFolder} onPress={() => start('folder')} />}
    </>
  );
}

interface OpenedBackup {
  text: string;
  plans: SectionPlan[];
}

const needsNotifications = ({ key }: SectionPlan) =>
  key === storedRemindersOf.format.key || key === morningOf.format.key;

function RestoreRow() {
  const t = useStrings(backupStrings);
  const runtime = useRuntime();
  const toast = useToast();
  const [opened, setOpened] = useState<OpenedBackup | BackupProblem>();
  const [showing, setShowing] = useState(false);
  const backup = opened && 'plans' in opened ? opened : undefined;

  function show(next: OpenedBackup | BackupProblem) {
    setOpened(next);
    setShowing(true);
  }

  async function pick() {
    const file = await runtime.services.filePicker
      .pickText({ mimeTypes: JSON_FILE_TYPES, maxBytes: MAX_BACKUP_BYTES })
      .catch(() => ({ kind: 'unopened' }) as const);
    if (file.kind === 'cancelled') return;
    if (file.kind !== 'picked') return show(file);
    const text = file.content;
    show(await planRestore(runtime, text).then((plans) => ({ text, plans }), problemOf));
  }

  async function confirm({ text, plans }: OpenedBackup) {
    try {
      await restore(runtime, text);
    } catch (error) {
      return show(problemOf(error));
    }
    setShowing(false);
    // The backup may have changed the language.
    toast({ message: backupStrings[formatterOf(runtime).language].restored });
    if (plans.some(needsNotifications)) await schedulerOf(runtime).askPermission();
  }

  return (
    <>
      <Row icon="folder-open-outline" title={t.restore} onPress={pick} />
      <Sheet
        visible={showing}
        title={t.restore}
        onClose={() => setShowing(false)}
        footer={
          backup?.plans.some(addsAnything) && (
            <Button variant="primary" label={t.confirmRestore} onPress={() => confirm(backup)} />
          )
        }
      >
        {backup && <RestorePreview plans={backup.plans} />}
        {opened && 'kind' in opened && <RestoreRefusal problem={opened} />}
      </Sheet>
    </>
  );
}

export function BackupSettings() {
  return (
    <Section title={useStrings(backupStrings).title}>
      <RowsCard>
        <BackUpRow />
        <RestoreRow />
      </RowsCard>
    </Section>
  );
}
