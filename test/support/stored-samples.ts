import { readFileSync } from 'node:fs';

export const sampleText = (name: string) => readFileSync(`test/fixtures/stored/${name}.json`, 'utf8');

const record = (key, name) => [key, JSON.parse(sampleText(name))];
const item = (collection, name) => record(`${collection}.${JSON.parse(sampleText(name)).id}`, name);

/** Each sample of a record or an item, with the key that it was stored under. Later versions go last. */
export const STORED_SAMPLES = [
  ...Object.entries(JSON.parse(sampleText('reminders-v1'))),
  item('reminder', 'reminder-from-death-v1'),
  ...Object.entries(JSON.parse(sampleText('reminders-v2'))),
  ...Object.entries(JSON.parse(sampleText('people-v1'))),
  item('palm', 'palm-reading-v1'),
  item('palm', 'palm-reading-with-portrait-v1'),
  record('settings', 'settings-v1'),
  record('city', 'city-v1'),
  record('holiday-groups', 'holiday-groups-v1'),
  record('holiday-groups', 'office-v1'),
  record('muhurat-shortlist', 'muhurat-shortlist-v1'),
  record('muhurat-town', 'muhurat-town-v1'),
  record('karmakanda', 'karmakanda-v1'),
  record('swasthani', 'swasthani-v1'),
  record('greetings', 'greetings-v1'),
  record('forex', 'forex-preferences-v1'),
  record('phone-calendar', 'phone-calendar-v1'),
  record('reminders.seen', 'reminders-seen-v1'),
  record('pack-checks', 'pack-checks-v1'),
];
