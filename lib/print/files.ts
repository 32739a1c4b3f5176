import { CSV_MIME_TYPE, writeCsv } from '@/core/files/csv/write';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import type { Instant } from '@/core/dates/types';
import { ICS_MIME_TYPE, writeIcs, type IcsEvent } from '@/core/files/ics';
import type { FileToSave } from '@/lib/services/sharing';
import { workbookFile } from '@/lib/sharing/workbook-file';
import { standingOf } from '@/lib/sources/status-text';
import type { ListEntry, YearList } from './lists';
import type { PrintContext } from './page';

const joined = (parts: readonly (string | false | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

/** Rows get sorted and events are read alone, so each says when its year is unchecked. */
function noteOf({ almanac, f }: PrintContext, { year }: YearList, { note }: ListEntry): string {
  const status = almanac.status(year);
  return joined([note, status.panchanga !== 'checked' && standingOf(status, f)], ' · ');
}

/** Its dates are in Latin digits whatever the setting, so that a spreadsheet can sort them. */
function tableOf(context: PrintContext, list: YearList): string[][] {
  const { almanac, f, t } = context;
  const header = [t.columns.bs, t.columns.ad, t.columns.weekday, ...list.headings, t.columns.note];
  const rows = list.entries.map((entry) => {
    const { day } = entry;
    const when =
      day === undefined
        ? ['', '', '']
        : [isoDate(almanac.calendar.toBs(day)), isoDate(dayToAd(day)), f.weekday(day)];
    return [...when, entry.name, entry.detail, noteOf(context, list, entry)];
  });
  return [header, ...rows];
}

export function csvFile(context: PrintContext, list: YearList): FileToSave {
  return { name: `${list.name}.csv`, mimeType: CSV_MIME_TYPE, content: writeCsv(tableOf(context, list)) };
}

export function xlsxFile(context: PrintContext, list: YearList): Promise<FileToSave> {
  return workbookFile(list.name, [{ name: `${list.year}`, rows: tableOf(context, list) }]);
}

/** One all-day event for each entry that has a date. */
export function icsFile(context: PrintContext, list: YearList, now: Instant): FileToSave {
  const { f } = context;
  const seen = new Map<string, number>();
  const events = list.entries.flatMap((entry): IcsEvent[] => {
    const { key, day, name, qualifiers, detail } = entry;
    if (day === undefined) return [];
    const turn = (seen.get(key) ?? 0) + 1;
    seen.set(key, turn);
    const lines = [
      `${f.bs(day)} ${f.era('BS')}`,
      detail && `${list.headings[1]}: ${detail}`,
      noteOf(context, list, entry),
    ];
    return [
      {
        id: `${list.partOf ?? list.name}-${key}-${turn}`,
        title: joined([name, ...qualifiers], ' · '),
        description: joined(lines, '\n'),
        when: { day },
      },
    ];
  });
  return {
    name: `${list.name}.ics`,
    mimeType: ICS_MIME_TYPE,
    content: writeIcs({ name: list.title, now, events }),
  };
}
