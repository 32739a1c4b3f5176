import { DESKTOP, englishLeft, fitFaults, SMALL_PHONE, view, wcagFaults } from '../accessibility/checks';
import { OFFLINE_TOURS, ONLINE_TOURS } from '../accessibility/all-tours';
import { userOf } from '../accessibility/user';
import { swipesReady } from '../support/browser';
import { expect, test } from './backend';

// Between them, the two users see each layout in each theme.
const USERS = [
  { language: 'en', locale: 'en-AU', timezoneId: 'Australia/Sydney', phone: 'dark', desktop: 'light' },
  { language: 'ne', locale: 'ne-NP', timezoneId: 'Asia/Kathmandu', phone: 'light', desktop: 'dark' },
];

for (const { language, locale, timezoneId, phone, desktop } of USERS) {
  const views = {
    desktop: { size: DESKTOP, colorScheme: desktop, text: '100%' },
    'largest text': { size: SMALL_PHONE, colorScheme: phone, text: '200%' },
    'small phone': { size: SMALL_PHONE, colorScheme: phone, text: '100%' },
  };

  function inspector(page, open) {
    async function inspect(state, names?: RegExp) {
      const faults = [];
      for (const [name, options] of Object.entries(views)) {
        await view(page, options);
        const found = [
          ...(await fitFaults(page)),
          ...(options.text === '100%' ? await wcagFaults(page) : []),
        ];
        faults.push(...found.map((fault) => `${name}, ${fault}`));
      }
      if (language === 'ne') faults.push(...(await englishLeft(page, names)));
      expect.soft(faults, state).toEqual([]);
    }
    const visit = (path, names?: RegExp) => open(path).then(() => inspect(path, names));
    return { ...userOf(page, language), open, inspect, visit };
  }

  test.describe(`${locale} in ${timezoneId}`, () => {
    test.use({ locale, timezoneId, viewport: SMALL_PHONE, reducedMotion: 'reduce' });

    for (const [name, tour] of OFFLINE_TOURS)
      test(name, ({ page, open }) => tour(inspector(page, open)));

    for (const [name, tour] of ONLINE_TOURS)
      test(name, ({ page, open, site, backend }) => {
        site.backend = undefined;
        return tour({ ...inspector(page, open), backend, connect: () => (site.backend = backend.url) });
      });
  });
}

test('the keyboard alone converts a date, and never lands on a hidden screen', async ({ page, open }) => {
  async function tabTo(control) {
    await control.waitFor();
    for (let step = 0; step < 80; step++) {
      await page.keyboard.press('Tab');
      expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]'))).toBeNull();
      if (await control.evaluate((element) => element === document.activeElement)) break;
    }
    await expect(control).toBeFocused();
    await expect(control).not.toHaveCSS('outline-style', 'none');
  }
  async function use(role, name, key = 'Enter') {
    await tabTo(page.getByRole(role, { name }));
    await page.keyboard.press(key);
  }
  await open('/');
  await use('tab', 'Tools');
  await use('button', 'Converter');
  await use('button', /^Month/);
  await tabTo(page.getByRole('radio', { name: 'Jestha' }));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Month: Poush' })).toBeFocused();
  await page.keyboard.press('Enter');
  await use('radio', 'Magh', 'Space');
  await use('button', 'Done');
  await expect(page.getByTestId('converted')).toContainText('6 February 2027');
});

for (const [reducedMotion, slides] of [
  ['reduce', false],
  ['no-preference', true],
])
  test(`with motion set to ${reducedMotion}, a dragged month ${slides ? 'slides' : 'stays still'}`, async ({
    page,
    open,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await open('/calendar');
    await page.getByRole('heading', { name: 'Festivals and holidays' }).waitFor();
    await swipesReady(page);
    await page.mouse.move(300, 350);
    await page.mouse.down();
    await page.mouse.move(100, 350, { steps: 10 });
    expect((await page.getByTestId('month-grid').boundingBox()).x < 0).toBe(slides);
    await page.mouse.up();
    await expect(page).toHaveURL('/calendar?month=2083-10');
  });
