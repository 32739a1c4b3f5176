import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Notice } from '@/components/ui/States';
import { ownOffice } from '@/core/day/office';
import { entryKey, withEntries } from '@/core/office/calendar/edit';
import { MAX_OFFICE_FILE_BYTES, readOfficeFile, type OfficeFileProblem } from '@/core/office/calendar/file';
import { OFFICE_LIMITS, type StoredOffice } from '@/core/office/calendar/schema';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { officeStrings } from '@/lib/office/calendar/strings';
import { useOffice } from '@/lib/office/calendar/use-office';
import { fileProblemWords, groupWords, weekWords } from '@/lib/office/calendar/words';
import { useAction } from '@/lib/query/use-action';
import { useServices, useToast } from '@/lib/runtime/runtime';
import { JSON_FILE_TYPES } from '@/lib/services/file-picker';
import type { Change } from '@/lib/storage/record';
import { EntryRow } from './EntryRow';

/** Opens a shared office's calendar, and changes nothing until the user has seen it and agreed. */
export function OpenFileRow() {
  const t = useStrings(officeStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const { filePicker } = useServices();
  const [opened, setOpened] = useState<StoredOffice | OfficeFileProblem>();
  const [showing, setShowing] = useState(false);
  const close = () => setShowing(false);
  const shared = opened && !('problem' in opened) ? opened : undefined;

  const picking = useAction(async () => {
    const file = await filePicker.pickText({ mimeTypes: JSON_FILE_TYPES, maxBytes: MAX_OFFICE_FILE_BYTES });
    if (file.kind === 'cancelled') return;
    setOpened(file.kind === 'picked' ? readOfficeFile(file.content, almanac) : { problem: file.kind });
    setShowing(true);
  }, t.notOpened);

  return (
    <>
      <Row icon="folder-open-outline" title={t.open} detail={t.openHint} onPress={() => picking.start()} />
      <Sheet
        visible={showing}
        title={shared?.name || t.open}
        onClose={close}
        footer={shared && <TakeButtons shared={shared} onDone={close} />}
      >
        {shared && <Contents shared={shared} />}
        {opened && 'problem' in opened && <Notice error message={fileProblemWords(opened, f)} />}
      </Sheet>
    </>
  );
}

function Contents({ shared }: { shared: StoredOffice }) {
  const t = useStrings(officeStrings);
  const f = useFormat();
  const { holidays } = useAlmanac();
  // As it was on opening, so that the sheet does not change while it closes.
  const [mine] = useState(ownOffice(useOffice().office));
  return (
    <>
      {mine && <Notice message={t.replaces(f.number(mine.entries.length))} />}
      <RowsCard inset="icon" tabIndex={0}>
        <Row icon="repeat-outline" title={t.weeklyOff} detail={weekWords(shared, f)} />
        <Row icon="people-outline" title={t.groups} detail={groupWords(shared, holidays, f)} />
      </RowsCard>
      {shared.entries.length > 0 && (
        <RowsCard inset="box">
          {shared.entries.map((entry) => (
            <EntryRow key={entryKey(entry)} entry={entry} />
          ))}
        </RowsCard>
      )}
    </>
  );
}

function TakeButtons({ shared, onDone }: { shared: StoredOffice; onDone(): void }) {
  const t = useStrings(officeStrings);
  const { undo } = useStrings(commonStrings);
  const toast = useToast();
  const { office, update } = useOffice();
  const [before] = useState(office);
  const hasOwn = !!ownOffice(before);
  const bothFit = withEntries(before.entries, shared.entries).length <= OFFICE_LIMITS.entries;

  async function take(change: Change<StoredOffice>, message: string) {
    onDone();
    if (await update(change)) toast({ message, action: { label: undo, onPress: () => void update(before) } });
  }

  return (
    <>
      <Button variant="primary" label={hasOwn ? t.replace : t.take} onPress={() => take(shared, t.taken)} />
      {hasOwn && bothFit && shared.entries.length > 0 && (
        <Button
          label={t.merge}
          onPress={() => take(({ entries }) => ({ entries: withEntries(entries, shared.entries) }), t.merged)}
        />
      )}
    </>
  );
}
