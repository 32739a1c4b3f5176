export const OFFLINE_TOURS = {
  async 'Home, on an ordinary day and at Dashain'({ page, visit }) {
    await visit('/');
    await page.clock.setSystemTime(new Date('2027-10-10T14:00+05:45'));
    await visit('/');
  },
};
