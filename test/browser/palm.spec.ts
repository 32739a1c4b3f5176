import sharp from 'sharp';
import { CREASES, drawHand, HEIGHT, pointsOf, WIDTH } from '../palm/drawn-hand';
import { medianGap } from '../palm/tracing-checks';
import { expect, test } from './backend';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const portrait = (page) => page.getByRole('heading', { name: /^An? \w+ hand$/ });

async function pick(page, buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'hand.jpg', mimeType, buffer });
}

async function submit(page, photo) {
  await button(page, 'Agree and continue').click();
  await page.getByRole('radio', { name: 'Left hand' }).click();
  await pick(page, photo);
}

/** Turning the window draws the photo anew, so this waits until it has its place and fits its frame. */
async function resize(page, size) {
  await page.setViewportSize(size);
  const layout = () =>
    portrait(page).evaluate((heading) => {
      const drawing = document.querySelector('[data-testid=palm-photo]').ownerSVGElement;
      const [frame, view] = [drawing.getBoundingClientRect(), drawing.viewBox.baseVal];
      return {
        beside: frame.right <= heading.getBoundingClientRect().left,
        fitted: Math.abs(frame.height - (frame.width * view.height) / view.width) < 2,
      };
    });
  await expect.poll(layout).toEqual({ beside: size.width > size.height, fitted: true });
}

/** The palm reader's records, and the bytes of every stored file. */
const stored = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('ghadipala'));
    const blobs = await done(database.transaction('files').objectStore('files').getAll());
    database.close();
    return {
      records: Object.keys(localStorage).filter((key) => key.startsWith('palm')),
      photos: await Promise.all(blobs.map(async (blob) => [...new Uint8Array(await blob.arrayBuffer())])),
    };
  });

const NOTHING = { records: [], photos: [] };

test('a clear hand gets an overlay and three sections, and once saved opens without the server', async ({
  page,
  open,
  site,
  backend,
}) => {
  await open('/palm');
  await submit(page, await drawHand());

  const overlay = page.getByRole('img', { name: /^Your hand/ });
  await expect(overlay.locator('circle')).toHaveCount(21, { timeout: 30_000 });
  for (const name of ['Lines', 'Fingers', 'Thumb'])
    await expect(page.getByRole('heading', { name })).toBeVisible();

  await expect(portrait(page)).toBeInViewport();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(overlay).toHaveText('HeartHeadLifeFate');

  await page.getByRole('checkbox', { name: /^Life line/ }).click();
  await expect(overlay).toHaveAccessibleName('Your hand, highlighting: Life line');
  await expect(page.getByTestId('line-life')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('line-life')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('line-heart')).toHaveCSS('opacity', '0.25');

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Saved readings' })).toBeVisible();

  site.backend = undefined;
  await open('/palm');
  await page.getByRole('button', { name: /^Left hand/ }).click();
  await expect(overlay.locator('circle')).toHaveCount(21);
  const shownWidth = await page.getByTestId('palm-photo').evaluate(async (image) => {
    return (await createImageBitmap(await (await fetch(image.href.baseVal)).blob())).width;
  });
  expect(shownWidth).toBe(WIDTH);

  await button(page, 'Delete').click();
  await button(page, 'Delete reading').click();
  await expect(button(page, 'Agree and continue')).toBeVisible();
  expect(await stored(page)).toEqual(NOTHING);
});

test('a large, turned photo loses its size and metadata, and its lines lie on its creases in any window', async ({
  page,
  open,
  backend,
}) => {
  const wide = await sharp(await drawHand())
    .extend({ left: 600, background: '#28343c' })
    .toBuffer();
  const onItsSide = await sharp(wide)
    .rotate(270)
    .resize(2 * HEIGHT)
    .toBuffer();
  const photo = await sharp(onItsSide)
    .withExif({ IFD0: { Make: 'Secret camera' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(photo.includes('Secret camera')).toBe(true);
  await open('/palm');
  await submit(page, photo);
  await expect(page.getByTestId('palm-photo')).toBeVisible({ timeout: 30_000 });

  for (const [width, height] of [
    [320, 568],
    [740, 360],
    [820, 1180],
    [1280, 800],
  ]) {
    await resize(page, { width, height });
    for (const [name, crease] of Object.entries(CREASES)) {
      // Where the line is on the screen, as shares of where the photo is on the screen.
      const shares = await page
        .getByTestId(`line-${name}`)
        .evaluate(({ lastChild: line, ownerSVGElement }) => {
          const box = ownerSVGElement.querySelector('image').getBoundingClientRect();
          return [...line.points]
            .map((point) => point.matrixTransform(line.getScreenCTM()))
            .map(({ x, y }) => ({ x: (x - box.x) / box.width, y: (y - box.y) / box.height }));
        });
      const drawn = shares.map(({ x, y }) => ({ x: x * (WIDTH + 600) - 600, y: y * HEIGHT }));
      expect(medianGap(drawn, pointsOf(crease))).toBeLessThan(2);
    }
  }

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Saved readings' })).toBeVisible();
  const sent = Buffer.from((await stored(page)).photos[0]);
  const metadata = await sharp(sent).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1024, height: 767 });
  expect(metadata.exif).toBeUndefined();
  expect(sent.includes('Secret camera')).toBe(false);
});

test('offline, submitting says that internet is needed and saves nothing; Retry works once it is back', async ({
  page,
  context,
  open,
  backend,
}) => {
  await open('/palm');
  await context.setOffline(true);
  await submit(page, await drawHand());
  await expect(page.getByRole('alert')).toContainText('Palm reading needs internet.');
  expect(await stored(page)).toEqual(NOTHING);

  await context.setOffline(false);
  await button(page, 'Retry').click();
  const temporary = await page.getByTestId('palm-photo').getAttribute('href', { timeout: 30_000 });

  await button(page, 'Back').click();
  await button(page, 'Leave without saving').click();
  await expect(button(page, 'Agree and continue')).toBeVisible();
  expect(await stored(page)).toEqual(NOTHING);
  await expect(page.evaluate((uri) => fetch(uri), temporary)).rejects.toThrow('Failed to fetch');
});

test('going to a tab offers to save the reading, and then goes there', async ({ page, open, standIn }) => {
  await open('/tools');
  await page.getByRole('button', { name: /^Palm Reader/ }).click();
  await submit(page, await drawHand());
  await expect(button(page, 'Save')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Close').click();
  await expect(button(page, 'Save')).toBeVisible();
  await expect(page).toHaveURL('/palm');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Save reading').click();
  await expect(page).toHaveURL('/settings');
  expect((await stored(page)).records).toHaveLength(1);
});

test('a photo without a hand, and a file that is no photo, each say what to do', async ({
  page,
  open,
  backend,
}) => {
  await open('/palm');
  await submit(
    page,
    await sharp({ create: { width: 640, height: 480, channels: 3, background: 'tan' } })
      .jpeg()
      .toBuffer(),
  );
  await expect(page.getByText('No hand found, retake in good light.')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText(/The whole hand should be in the photo/)).toBeVisible();

  await button(page, 'Retake').click();
  await pick(page, Buffer.from('Not a photo'));
  await expect(page.getByRole('alert')).toHaveText('That photo could not be opened. Try another.');
});
