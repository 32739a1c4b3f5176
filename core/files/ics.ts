import { addDays, asInstant, DAY_MS, type DayNumber, type Instant } from '../dates/types';

// RFC 5545, written here because ical-generator needs `crypto.randomUUID`, which Hermes lacks.

export const ICS_MIME_TYPE = 'text/calendar';

export interface IcsEvent {
  /** The same in every export, so that importing twice updates an event and does not double it. */
  readonly id: string;
  readonly title: string;
  readonly description?: string;
  /** A whole day, a moment, or a stretch of time. */
  readonly when: { readonly day: DayNumber } | { readonly start: Instant; readonly end?: Instant };
  readonly alarmMinutesBefore?: number;
}

export interface IcsCalendar {
  readonly name: string;
  readonly now: Instant;
  readonly events: readonly IcsEvent[];
}

const LINE_BYTES = 75;

const moment = (instant: Instant) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

const date = (day: DayNumber) => moment(asInstant(day * DAY_MS)).slice(0, 8);

const text = (value: string) =>
  value
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[\0-\x08\x0b-\x1f\x7f]/g, ' ');

/** Breaks a line by its length in UTF-8, and never inside a character. */
function fold(line: string): string {
  let folded = '';
  let start = 0;
  let bytes = 0;
  for (let index = 0; index < line.length; index++) {
    const code = line.codePointAt(index)!;
    const size = code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
    if (bytes + size > LINE_BYTES) {
      folded += `${line.slice(start, index)}\r\n `;
      start = index;
      bytes = 1;
    }
    bytes += size;
    if (size === 4) index++;
  }
  return folded + line.slice(start);
}

const textLine = (name: string, value: string) => fold(`${name}:${text(value)}`);

function eventLines({ id, title, description, when, alarmMinutesBefore }: IcsEvent, stamp: string) {
  const lines = ['BEGIN:VEVENT', textLine('UID', `${id}@ghadipala`), `DTSTAMP:${stamp}`];
  if ('day' in when) {
    lines.push(`DTSTART;VALUE=DATE:${date(when.day)}`, `DTEND;VALUE=DATE:${date(addDays(when.day, 1))}`);
  } else {
    lines.push(`DTSTART:${moment(when.start)}`);
    if (when.end !== undefined) lines.push(`DTEND:${moment(when.end)}`);
  }
  lines.push(textLine('SUMMARY', title), 'TRANSP:TRANSPARENT');
  if (description) lines.push(textLine('DESCRIPTION', description));
  if (alarmMinutesBefore !== undefined) {
    const trigger = `TRIGGER:-PT${alarmMinutesBefore}M`;
    lines.push('BEGIN:VALARM', 'ACTION:DISPLAY', textLine('DESCRIPTION', title), trigger, 'END:VALARM');
  }
  lines.push('END:VEVENT');
  return lines;
}

/** A calendar file with one event for each date, since no other calendar can repeat by BS date or tithi. */
export function writeIcs({ name, now, events }: IcsCalendar): string {
  const stamp = moment(now);
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Ghadipala//Ghadipala//EN',
    textLine('X-WR-CALNAME', name),
    ...events.flatMap((event) => eventLines(event, stamp)),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
