import { test } from './backend';
const V = [
  ['a', 360, 900, { language: 'en' }],
  ['b', 360, 900, { language: 'ne', numerals: 'devanagari', theme: 'dark' }],
  ['c', 320, 1700, { language: 'ne', numerals: 'devanagari' }, 1],
  ['d', 1100, 800, { language: 'en', theme: 'dark' }],
  ['e', 320, 900, { language: 'en' }],
];
for (const [n, width, height, settings, big] of V)
  test('shot ' + n, async ({ page, open, backend }) => {
    await page.setViewportSize({ width, height });
    if (n == 'b') {
      await open('/forex', { settings });
      await page.getByRole('alert').waitFor();
      await page.screenshot({ path: '/tmp/backend-0.png' });
    }
    await backend.importRates('dev/sample-rates.csv');
    await open('/forex', { settings, now: n == 'a' ? '2026-04-01T09:00+05:45' : undefined });
    if (big) await page.addStyleTag({ content: 'html{font-size:200%}' });
    await page.getByRole('textbox').fill(n == 'a' ? '' : n == 'e' ? '1.2.3' : '१,५००.५०');
    await page
      .getByRole('checkbox')
      .nth(n == 'c' ? 0 : 2)
      .click();
    await page.waitForTimeout(400);
    await page.screenshot({ path: `/tmp/backend-${n}.png` });
    if (n == 'b' || n == 'e') {
      await page.addScriptTag({ path: 'node_modules/axe-core/axe.min.js' });
      const axe = async () =>
        console.log(
          await page.evaluate(async () =>
            (await window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'] })).violations.map(
              (v) => v.id + v.nodes[0].html.slice(0, 200),
            ),
          ),
        );
      await axe();
      await page.getByRole('button', { name: /\(USD\)/ }).click();
      await page.waitForTimeout(700);
      await page.screenshot({ path: `/tmp/backend-s${n}.png` });
      await axe();
    }
  });
