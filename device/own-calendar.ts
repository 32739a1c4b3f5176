import {
  Availability,
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
  AlarmMethod,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { dayToAd } from '@/core/dates/gregorian';
import { DAY_MS, MINUTE_MS } from '@/core/dates/types';
import type { CalendarEvent } from '@/lib/services/phone-calendar';
import type { KeyValueStorage } from '@/lib/services/storage';
import palette from '@/lib/theme/palette.json';
import { appLink } from './app-link';
import { system } from './system';

/** In both scripts, so that it is unlike any name that the user would give a calendar. */
const TITLE = 'Ghadipala · घडीपला';
const ID_KEY = 'own-calendar-id';
const EVENT_MS = 30 * MINUTE_MS;

/** iOS lists at most four years at once. */
const LISTED_DAYS = { back: 700, ahead: 750 };

export const requestAccess = async () => (await requestCalendarPermissions()).granted;

/**
 * The title finds it again after a reinstall, and on iOS the id does after the user has renamed it.
 * Android's ids are row numbers: one that was restored from another phone would name someone else's.
 */
const ours = (calendars: ExpoCalendar[], id: string | null) =>
  calendars.find((calendar) =>
    Platform.OS === 'ios' ? calendar.id === id || calendar.title === TITLE : calendar.source?.name === TITLE,
  );

function create(others: ExpoCalendar[]) {
  const look = { title: TITLE, color: palette.light.brand };
  if (Platform.OS === 'android')
    return createCalendar({
      ...look,
      name: TITLE,
      ownerAccount: TITLE,
      accessLevel: CalendarAccessLevel.OWNER,
      source: { name: TITLE, isLocalAccount: true, type: SourceType.LOCAL },
    });
  // iOS hides local calendars while iCloud's are on, and Google's accounts refuse new ones.
  const source =
    others.find((calendar) => calendar.source?.name === 'iCloud')?.source ??
    getSourcesSync().find(({ type }) => type === SourceType.LOCAL);
  return createCalendar({ ...look, entityType: EntityTypes.EVENT, sourceId: source?.id });
}

function timesOf(when: CalendarEvent['when']) {
  if ('start' in when) {
    const { start, end = start + EVENT_MS } = when;
    return { allDay: false, startDate: new Date(start), endDate: new Date(end), timeZone: system.timeZone() };
  }
  // Android counts a whole day from midnight UTC. iOS takes the day that an instant has on its own clock.
  if (Platform.OS === 'android') {
    const start = when.day * DAY_MS;
    return { allDay: true, startDate: new Date(start), endDate: new Date(start + DAY_MS), timeZone: 'UTC' };
  }
  const { year, month, day } = dayToAd(when.day);
  const noon = new Date(year, month - 1, day, 12);
  return { allDay: true, startDate: noon, endDate: noon };
}

/** The notes end in a link, which marks the event as ours. It names the alarm, so that a change of it shows. */
function detailsOf({ title, description, path, when, alarmMinutesBefore: lead }: CalendarEvent) {
  const link = appLink(lead === undefined ? path : `${path}?alert=${lead}`);
  return {
    ...timesOf(when),
    title,
    notes: description ? `${description}\n${link}` : link,
    availability: Availability.FREE,
    alarms: lead === undefined ? [] : [{ relativeOffset: -lead, method: AlarmMethod.ALERT }],
  };
}

const keyOf = ({
  title,
  notes,
  allDay,
  startDate,
}: Pick<ExpoCalendarEvent, 'title' | 'notes' | 'allDay' | 'startDate'>) =>
  JSON.stringify([title, notes, allDay || new Date(startDate).getTime()]);

/** Compares with what the calendar holds, so a run that was cut short leaves no duplicate. */
export async function keep(storage: KeyValueStorage, events: readonly CalendarEvent[]) {
  if (!(await getCalendarPermissions()).granted) throw new Error('The calendar is not allowed.');
  const calendars = await getCalendars(EntityTypes.EVENT);
  const calendar = ours(calendars, await storage.getItem(ID_KEY)) ?? (await create(calendars));
  await storage.setItem(ID_KEY, calendar.id);
  // Android lists no events of a calendar that the user has hidden, so each run would add them all again.
  if (calendar.isVisible === false || calendar.isSynced === false) return;

  const missing = new Map(events.map(detailsOf).map((details) => [keyOf(details), details]));
  const inDays = (days: number) => new Date(Date.now() + days * DAY_MS);
  for (const event of await calendar.listEvents(inDays(-LISTED_DAYS.back), inDays(LISTED_DAYS.ahead))) {
    const isOurs = event.notes?.includes(appLink('/'));
    if (isOurs && !missing.delete(keyOf(event))) await event.delete();
  }
  for (const details of missing.values()) await calendar.createEvent(details);
}

export async function remove(storage: KeyValueStorage) {
  const id = await storage.getItem(ID_KEY);
  if ((await getCalendarPermissions()).granted)
    await ours(await getCalendars(EntityTypes.EVENT), id)?.delete();
  else if (id) throw new Error('The calendar is no longer allowed.');
  await storage.removeItem(ID_KEY);
}
