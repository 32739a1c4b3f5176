import { fireEvent, screen } from 'expo-router/testing-library';
import { openPackFile } from '@/almanac/bundled';
import { bsDate } from '@/core/dates/types';
import { dayAt } from '@/core/day/day';
import { createFormatter } from '@/lib/i18n/formatter';
import { liveSubtitles } from '@/lib/tools/subtitles';
import { createStandIns } from '../stand-ins/services';
import { openApp, press } from '../support/open-app';
import { sampleText } from '../support/stored-samples';

const tile = (name) => screen.getByRole('button', { name });

test('the tools stand in groups, and the almanac’s give today’s news', async () => {
  await openApp('/tools');
  for (const name of ['Almanac', 'Family', 'Daily', 'Office'])
    expect(screen.getByRole('heading', { name })).toBeTruthy();
  expect(tile('Panchanga')).toHaveTextContent(/PanchangaAunsi/);
  expect(tile('Muhurat')).toHaveTextContent(/Bibaha, 4 Magh/);
  expect(tile('Festivals')).toHaveTextContent(/Magh.* in 8 days/);
  expect(tile('Holidays')).toHaveTextContent(/Monday is off/);
});

test('a tile promises no holiday or wedding date that is not published', () => {
  const almanac = openPackFile();
  const { calendar } = almanac;
  const f = createFormatter({ language: 'en', numerals: 'latin', zone: 'Asia/Kathmandu', calendar });
  const on = (day) => liveSubtitles(dayAt({ almanac }, day), f);
  const { holidays, muhurat } = on(calendar.toDay(bsDate(2090, 9, 25)));
  expect([holidays, muhurat]).toEqual([{ text: 'Expected 27 Poush' }, undefined]);
  expect(on(calendar.lastDay).muhurat).toBeUndefined();
});

test('the holidays’ tile follows an office that works through Monday’s', async () => {
  const phone = createStandIns();
  phone.storage.items.set('holiday-groups', sampleText('office-v1'));
  await openApp('/tools', phone);
  expect(tile('Holidays')).toHaveTextContent(/Wednesday is off/);
});

test('the search finds a tool by what it does, in either script, and hands a festival on', async () => {
  await openApp('/tools');
  await press('Search tools');
  const type = (text) => fireEvent.changeText(screen.getByLabelText('Search tools'), text);
  for (const [typed, tool] of [
    ['dollar', 'Forex'],
    ['साइत', 'Muhurat'],
    ['bibaha', 'Muhurat'],
    ['age', 'Date tools'],
    ['swasthani', 'Karmakanda'],
  ]) {
    type(typed);
    expect(tile(tool)).toBeTruthy();
    expect(screen.queryByText('Palm Reader')).toBeNull();
  }
  type('dashain');
  expect(screen.queryByText(/^Muhurat|No tool/)).toBeNull();
  type('chhath');
  await press('Look for “chhath” in festivals');
  expect(screen).toHavePathname('/festivals');
  expect(screen.getByDisplayValue('chhath')).toBeTruthy();
});
