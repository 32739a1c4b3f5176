import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '../support/browser';
import { WEB_BUILD } from '../support/site';

const button = (page, name) => page.getByRole('button', { name });

async function jumpTo(page, step) {
  await button(page, 'Contents').click();
  await page.getByRole('dialog').getByRole('button', { name: step }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: step })).toBeInViewport();
}

async function pressUntilDisabled(control) {
  while (await control.isEnabled()) await control.click();
}

test('offline, a planner finds a bibaha muhurat, reads its text and saves a reminder', async ({
  page,
  context,
  open,
}) => {
  await open('/tools');
  // As on a phone, the app's own files are at hand and nothing else is.
  await page.route(/\/(_expo|assets)\//, (route) =>
    route.fulfill({ path: WEB_BUILD + new URL(route.request().url()).pathname }),
  );
  await context.setOffline(true);

  await button(page, 'Muhurat').click();
  await button(page, 'Bibaha: steps and mantras').click();
  await jumpTo(page, 'The seven steps');
  await expect(page.getByText('सखे सप्तपदा भव')).toBeInViewport();
  await jumpTo(page, 'Materials');
  await button(page, /Next muhurat.*4 Magh 2083/).click();
  await button(page, /^Add reminder.* 4 Magh/).click();
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Reminders' }).click();
  // A muhurat's day runs until the next sunrise.
  await expect(button(page, /Bibaha muhurat/).first()).toContainText(/1[89] Jan/);
});

test('the Rudri is drawn as it is read, and keeps its place', async ({ page, open }) => {
  await open('/karmakanda/rudri');
  await expect(page.getByText('Materials')).toBeVisible();
  expect(await page.getByTestId('verse').count()).toBeLessThan(30);

  await jumpTo(page, 'Shatarudriya');
  const verse = page.getByText('प्रमुञ्च धन्वनस्त्वम');
  await page.getByTestId('verse').last().scrollIntoViewIfNeeded();
  // It can reach the top only once the rows after it are drawn.
  await expect(async () => {
    await verse.evaluate((element) => element.scrollIntoView());
    expect(await page.evaluate(() => localStorage.karmakanda)).toContain('rudri-5/16.9"');
  }).toPass();

  await pressUntilDisabled(button(page, 'Larger text'));
  await expect(verse).toBeInViewport();
  await expect(page.getByText('pramuncha dhanvanastvam')).toBeInViewport();
  await page.getByRole('switch', { name: 'Roman' }).click();
  await expect(page.getByText('pramuncha dhanvanastvam')).toBeHidden();
  await expect(verse).toBeInViewport();
  await page.reload();
  await expect(verse).toBeInViewport();

  await jumpTo(page, 'Dakshina, tika and prasad');
  await jumpTo(page, 'Materials');
});

test('reopened at its end, the Rudri scrolls back to its start without a jump', async ({ page, open }) => {
  await open('/karmakanda/rudri');
  await jumpTo(page, 'Dakshina, tika and prasad');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Dakshina, tika and prasad' })).toBeInViewport();
  expect(await page.getByTestId('verse').count()).toBeLessThan(50);

  const jumps = await page.getByTestId('reader').evaluate(async (reader) => {
    const last = reader.firstChild.lastChild;
    const found = [];
    while (reader.scrollTop > 0) {
      // Every other step is a fling that hits the top of what is drawn.
      reader.scrollTop -= found.length % 2 ? 500 : 5000;
      const { top } = last.getBoundingClientRect();
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 60)));
      found.push(Math.abs(last.getBoundingClientRect().top - top));
    }
    return found;
  });
  expect(Math.max(...jumps)).toBeLessThan(2);
  await expect(page.getByRole('heading', { name: 'Materials' })).toBeAttached();
  await expect.poll(() => page.evaluate(() => localStorage.karmakanda)).toContain('"rudri":"about"');
});

test('on a tall screen at the smallest size, a step opens at the top with the text before it', async ({
  page,
  open,
}) => {
  await page.setViewportSize({ width: 1000, height: 2000 });
  await open('/karmakanda/rudri');
  await pressUntilDisabled(button(page, 'Smaller text'));
  await jumpTo(page, 'Shatarudriya');
  expect((await page.getByRole('heading', { name: 'Shatarudriya' }).boundingBox()).y).toBeLessThan(150);
  await jumpTo(page, 'Dakshina, tika and prasad');
  expect(await page.getByTestId('reader').evaluate((reader) => reader.scrollTop)).toBeGreaterThan(0);
});

test('Contents opens at the present step, even the last, and a finished text starts again', async ({
  page,
  open,
}) => {
  await open('/karmakanda');
  await button(page, /^Bibaha/).click();
  async function expectHere(step) {
    // The place is taken once scrolling has rested.
    await page.clock.runFor(500);
    await button(page, 'Contents').click();
    await expect(button(page, /You are here/)).toContainText(step);
    await expect(button(page, /You are here/)).toBeInViewport({ ratio: 0.9 });
    await button(page, 'Close').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  for (const step of ['The seven steps', 'Farewell', 'Dakshina, tika and prasad', 'Asking forgiveness']) {
    await jumpTo(page, step);
    await expectHere(step);
  }
  await page.getByTestId('reader').evaluate((reader) => (reader.scrollTop = reader.scrollHeight));
  await expect.poll(() => page.evaluate(() => localStorage.karmakanda)).toContain('"Farewell"');
  await expectHere('Farewell');
  await button(page, 'Back').click();
  await button(page, /^Bibaha/).click();
  await expect(page.getByText('Joins two people')).toBeInViewport();
});

test('the sankalpa can be filled in for another day and time', async ({ page, open }) => {
  await open('/karmakanda/sankalpa');
  await expect(page.getByText('गुरुवासरान्वितायां अमावास्यायां')).toBeVisible();
  await button(page, 'Time, name and place').click();
  await page.getByRole('radio', { name: 'Another time' }).click();
  await button(page, /^Date/).click();
  const dates = page.getByRole('dialog', { name: 'Date' });
  await dates.getByText('24', { exact: true }).click();
  await button(dates, 'Done').click();
  await button(page, /^Time:/).click();
  const times = page.getByRole('dialog', { name: 'Time', exact: true });
  await times.getByRole('radio', { name: '2', exact: true }).click();
  await button(times, 'Done').click();
  await expect(times).toHaveCount(0);
  await button(page, 'Done').click();
  await expect(page.getByText(/24 Poush 2083, 2:\d\d am/)).toBeVisible();
  await expect(page.getByText('शुक्लपक्षे गुरुवासरान्वितायां प्रतिपदि')).toBeVisible();
});

test('a text that fails to load says so, and opens at the next try', async ({ page, open }) => {
  await open('/karmakanda');
  await page.route('**/gita-15*', (route) => route.abort(), { times: 1 });
  await button(page, /^Gita/).click();
  await expect(page.getByRole('alert')).toHaveText('This text could not be opened.');
  await button(page, 'Retry').click();
  await expect(page.getByText('एवं सततयुक्ता')).toBeVisible();
});

/** Runs in the page: the words whose ink, in this element's type, would reach outside their line. */
function overhanging(element, words) {
  const { fontSize, fontFamily, lineHeight } = getComputedStyle(element);
  const pen = document.createElement('canvas').getContext('2d');
  pen.font = `${fontSize} ${fontFamily}`;
  return words.filter((word) => {
    const ink = pen.measureText(word);
    const leading = (parseFloat(lineHeight) - ink.fontBoundingBoxAscent - ink.fontBoundingBoxDescent) / 2;
    return (
      ink.actualBoundingBoxAscent > ink.fontBoundingBoxAscent + leading ||
      ink.actualBoundingBoxDescent > ink.fontBoundingBoxDescent + leading
    );
  });
}

test('no conjunct or vowel sign is clipped at the smallest or the largest size', async ({ page, open }) => {
  const files = readdirSync('assets/karmakanda', { recursive: true }).filter((name) =>
    name.endsWith('.json'),
  );
  const words = [
    ...new Set(
      files.flatMap((name) => readFileSync(`assets/karmakanda/${name}`, 'utf8').match(/[\u0900-\u0963]+/g)),
    ),
  ];
  expect(words.length).toBeGreaterThan(5000);
  await page.setViewportSize({ width: 320, height: 640 });
  await open('/karmakanda/shiva-stotra');
  await jumpTo(page, 'Mahimna');

  for (const [control, size] of [
    ['Smaller text', '16px'],
    ['Larger text', '30px'],
  ]) {
    await pressUntilDisabled(button(page, control));
    const verse = page.getByText('महिम्नः पारं ते');
    await expect(verse).toHaveCSS('font-size', size);
    await page.evaluate(() => document.fonts.ready);
    for (const sample of [verse, page.getByText('Pushpadanta sang it')])
      expect(await sample.evaluate(overhanging, words)).toEqual([]);
    const tooWide = await page
      .getByTestId('verse')
      .evaluateAll((verses) =>
        verses
          .filter(
            (each) => each.scrollWidth > each.clientWidth || each.getBoundingClientRect().right > innerWidth,
          )
          .map((each) => each.textContent),
      );
    expect(tooWide).toEqual([]);
  }
});

test('verses follow the browser’s text size', async ({ page, open }) => {
  await open('/karmakanda/mahamrityunjaya');
  const verse = page.getByTestId('verse').first();
  await expect(verse).toHaveCSS('font-size', '18px');
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(verse).toHaveCSS('font-size', '36px');
});
