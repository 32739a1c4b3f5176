import type { Page } from '@playwright/test';

const KATHMANDU = {
  id: 'np-kathmandu',
  name: { ne: 'काठमाडौं', en: 'Kathmandu' },
  region: { ne: 'काठमाडौं', en: 'Kathmandu' },
  zone: 'Asia/Kathmandu',
  latitude: 27.72,
  longitude: 85.32,
};

const PEOPLE = {
  asha: {
    name: 'आशा',
    gender: 'female',
    gotra: 'कश्यप',
    birth: { adDate: '1996-03-14', time: '10:35', place: KATHMANDU },
  },
  // Seven grahas stood in Makara.
  bibek: { name: 'विवेक', birth: { adDate: '1962-02-05', time: '02:00', place: KATHMANDU } },
  baby: { name: 'नानी', birth: { adDate: '2027-01-04', time: '04:10', place: KATHMANDU } },
  elder: { name: 'हजुरबुबा', birth: { adDate: '1949-06-23' } },
  named: { name: 'काका', nwaranName: 'खड्ग' },
};

/** An invented family, as it is stored. */
export const STORED_FAMILY = Object.fromEntries(
  Object.entries(PEOPLE).map(([id, person], index) => {
    const at = `2027-01-05T00:0${index}:00.000Z`;
    return [`person.${id}`, JSON.stringify({ version: 1, id, ...person, createdAt: at, updatedAt: at })];
  }),
);

export const storeFamily = (page: Page) =>
  page.addInitScript((stored) => void Object.assign(localStorage, stored), STORED_FAMILY);
