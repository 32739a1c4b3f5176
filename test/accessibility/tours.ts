import { readFileSync } from 'node:fs';
import { placeStrings } from '@/lib/places/strings';
import { bulkStrings } from '@/lib/office/bulk/strings';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { festivalStrings } from '@/lib/festivals/strings';
import { forexStrings } from '@/lib/forex/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { palmStrings } from '@/lib/palm/strings';
import { printStrings } from '@/lib/print/strings';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { formStrings } from '@/lib/reminders/form-strings';
import { backupStrings } from '@/lib/backup/strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { settingsStrings } from '@/lib/settings/strings';
import { drawHand } from '../palm/drawn-hand';

const BACKUP = readFileSync('test/fixtures/stored/reminders-backup-v1.json');

/** What the user typed is never translated. */
const OWN_TITLES = new RegExp(
  JSON.parse(`${BACKUP}`)
    .reminders.map(({ title }) => title)
    .join('|'),
  'g',
);

/** The search field's hint shows that Roman letters work too. */
const ROMAN_EXAMPLE = /chhath/;

/**
 * Walks through every route and the main states behind it, in the user's language.
 * `visit` opens a route and inspects it; `inspect` inspects what is on screen now.
 */
export const OFFLINE_TOURS = {
  async 'Home, Calendar and a day'({ visit, inspect, press, words }) {
    await visit('/');
    await visit('/day/2083-07-04');
    await visit('/calendar');
    await press(words(commonStrings).choose.month);
    await inspect('month sheet');
  },

  async 'Tools, Panchanga and Converter'({ page, visit, inspect, press, words }) {
    await visit('/tools');
    await visit('/panchanga');
    await press(words(commonStrings).choose.day);
    await inspect('date sheet');
    await visit('/converter');
    await page.getByLabel(words(commonStrings).typeDate).fill('2083/9/32');
    await inspect('impossible date');
  },

  async 'festivals and holidays'({ page, visit, inspect, press, words }) {
    await visit('/festivals', ROMAN_EXAMPLE);
    await page.getByRole('searchbox').fill('तीज');
    await inspect('festivals found', ROMAN_EXAMPLE);
    await visit('/holidays');
    await press(words(festivalStrings).scope);
    await inspect('holiday groups');
  },

  async muhurats({ page, visit, inspect, press, words }) {
    const t = words(muhuratStrings);
    await visit('/muhurat');
    await press(t.shortlist, 'checkbox');
    await page.getByText(t.shortlisted).waitFor();
    await press(t.shortlist);
    await inspect('shortlist');
    await visit('/day/2083-10-12');
  },

  async 'the reminder form'({ page, visit, inspect, press, closeSheet, words }) {
    const t = words(formStrings);
    await visit('/reminder/new');
    await press(`${t.time}:`);
    await inspect('time sheet');
    await closeSheet();
    await press(t.repeats.yearlyTithi, 'radio');
    await press(t.rites.shraddha, 'radio');
    await press(words(commonStrings).save);
    await page.getByText(t.noTitle).waitFor();
    await inspect('shraddha, incomplete');
    await press(t.byName, 'radio');
    await inspect('shraddha by name');
    await press(`${t.tithi}:`);
    await inspect('tithi sheet');
  },

  async 'the list of reminders'({ page, visit, open, inspect, press, pickFile, words }) {
    const t = words(backupStrings);
    await visit('/reminders');
    await open('/settings');
    await pickFile(t.restore, 'backup.json', BACKUP);
    await page.getByText(t.mergeNote).waitFor();
    await inspect('restoring', OWN_TITLES);
    await press(t.confirmRestore);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await press(words(commonStrings).screens.reminders, 'tab');
    await inspect('reminders', OWN_TITLES);
    await press(words(reminderStrings).add);
    await page.getByRole('textbox').fill('पूजा');
    await press(words(commonStrings).back);
    await inspect('discarding');
  },

  async karmakanda({ page, visit, open, inspect, press, closeSheet, words }) {
    const t = words(karmakandaStrings);
    await visit('/karmakanda');
    await open('/karmakanda/bhai-tika');
    await page.getByRole('heading', { name: t.materials }).waitFor();
    await inspect('reader');
    await press(t.contents);
    await inspect('contents');
    await closeSheet();
    await open('/karmakanda/sankalpa');
    await press(t.editSankalpa);
    await inspect('sankalpa sheet');
    await closeSheet();
    await inspect('sankalpa');
  },

  async 'date tools'({ visit, inspect, press, closeSheet, words }) {
    const t = words(dateToolStrings);
    const { previousYear, done } = words(commonStrings);
    await visit('/date-tools');
    await press(`${t.birth}:`);
    await press(previousYear);
    await closeSheet(done);
    await inspect('age');
    await press(t.tools.working, 'radio');
    await press(`${t.to}:`);
    await closeSheet(done);
    await inspect('working days');
    await press(t.tools.fiscal, 'radio');
    await inspect('fiscal year');
  },

  async 'bulk convert and print'({ page, visit, inspect, press, words }) {
    const t = words(bulkStrings);
    await visit('/bulk-convert');
    await page.getByLabel(t.dates).fill('2078-01-18\n२०८०/१२/३०\n2079-02-33\n2088-01-01\n\n2021-05-01\n=A1');
    await press(t.ways.BS, 'radio');
    await page.getByRole('button', { name: t.copy }).waitFor();
    await inspect('converted list');
    await visit('/print');
    await press(words(printStrings).subjects.muhurats.title, 'radio');
    await inspect('muhurats to print');
  },

  async Settings({ page, visit, inspect, press, closeSheet, words }) {
    const t = words(settingsStrings);
    await visit('/settings');
    for (const row of [words(rashifalStrings).homeSign, t.timeZone, words(placeStrings).city]) {
      await press(row);
      await page.getByRole('dialog').getByRole('radio').nth(2).waitFor();
      await inspect(row);
      await closeSheet();
    }
    await press(t.erase);
    await inspect('deleting all data');
  },

  async 'pages of text'({ visit }) {
    await visit('/sources');
    await visit('/privacy');
    await visit('/credits', /rat32|Unicode|^React,.*License\)/g);
    await visit('/+not-found');
  },
};

/** These begin with no server; `connect` puts the real one behind the page. */
export const ONLINE_TOURS = {
  async 'forex and rashifal'({ page, backend, connect, visit, open, inspect, press, words }) {
    await open('/forex');
    await page.getByRole('alert').waitFor();
    await inspect('no rates');
    await backend.importRates('dev/sample-rates.csv');
    connect();
    await press(words(commonStrings).retry);
    await page.getByRole('button', { name: words(forexStrings).swap }).waitFor();
    await page.getByRole('textbox').fill('2500');
    await inspect('rates');

    await open('/rashifal');
    await press(words(rashifalStrings).showOnHome, 'switch');
    await inspect('horoscope');
    await visit('/');
  },

  async 'the palm reader'({ page, connect, visit, inspect, press, pickFile, words }) {
    const t = words(palmStrings);
    const { retry, save } = words(commonStrings);
    await visit('/palm');
    await press(t.agree);
    await press(t.hands.left, 'radio');
    await inspect('choosing a photo');
    await pickFile(t.gallery, 'hand.jpg', await drawHand());
    await page.getByRole('alert').waitFor();
    await inspect('photo not sent');
    connect();
    await press(retry);
    await page.getByTestId('palm-photo').waitFor({ timeout: 60_000 });
    await inspect('palm reading');
    await press(save);
    await page.getByRole('heading', { name: t.history }).waitFor();
    await inspect('saved readings');
    await visit('/palm/missing');
  },
};
