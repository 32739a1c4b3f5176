import { englishLeft, fitFaults, SMALL_PHONE, wcagFaults } from '../accessibility/checks';
import { expect, test } from '../support/browser';

test.use({ viewport: SMALL_PHONE });

const FAULTY = {
  'small target': '<button style="width:30px;height:30px">x</button>',
  'color-contrast': '<p style="color:#bbb">pale</p>',
  'off the side': '<p style="position:fixed;left:300px">outside</p>',
  clipped: '<p style="height:6px;overflow:hidden">short</p>',
  'clipped hint':
    '<input aria-label="a" style="width:60px;height:44px" placeholder="a hint that is too long">',
  'broken word': '<p style="width:30px;word-break:break-all">panchanga</p>',
  overlap: '<p style="position:absolute">one</p><p style="position:absolute">two</p>',
  'scrolls sideways': '<div style="overflow:auto"><p style="width:900px">wide</p></div>',
  English: '<p>untranslated</p>',
};

test('each check of the tours finds the fault that it is for, and none on a sound page', async ({ page }) => {
  async function faultsOf(body) {
    await page.setContent(`<!doctype html><html lang="ne"><title>पात्रो</title><body>${body}`);
    const faults = [...(await fitFaults(page)), ...(await wcagFaults(page)), ...(await englishLeft(page))];
    return faults.map((fault) => fault.split(/[:,]/)[0]);
  }
  expect(await faultsOf('<p>पात्रो</p>')).toEqual([]);
  for (const [fault, body] of Object.entries(FAULTY)) expect(await faultsOf(body)).toContain(fault);
});
