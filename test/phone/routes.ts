import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '@/scripts/expo';
import { PALM_ID, PERSON_ID } from './used-disk';

/** What to open for each route that takes a parameter. */
const SAMPLES: Record<string, string> = {
  '/day/[date]': '2083-07-04',
  '/family/[id]': PERSON_ID,
  '/festival/[id]': 'vijaya-dashami',
  '/karmakanda/[id]': 'rudri',
  '/karmakanda/swasthani/[chapter]': '1',
  '/palm/[id]': PALM_ID,
  '/reminder/[id]': 'new',
  '/season/[id]': 'tihar',
  '/year/[year]': '2083',
};

function pathOf(file: string): string {
  const route = `/${file}`.replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, '') || '/';
  if (!route.includes('[')) return route;
  const sample = SAMPLES[route];
  if (!sample) throw new Error(`Give ${route} a sample in test/phone/routes.ts.`);
  return route.replace(/\[.*\]/, sample);
}

const files = readdirSync(path.join(ROOT, 'app'), { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll(path.sep, '/'))
  .filter((file) => /(^|\/)[^_+/][^/]*\.tsx$/.test(file))
  .sort();

const isTab = (file: string) => file.startsWith('(tabs)/');

export const TABS = files.filter(isTab).map(pathOf);
/** Every screen that opens over the tabs. */
export const PAGES = files.filter((file) => !isTab(file)).map(pathOf);
