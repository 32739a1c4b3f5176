import axe from 'axe-core';
import { layoutFaults, smallTargets, wording } from './in-page';

export const SMALL_PHONE = { width: 320, height: 568 };
export const DESKTOP = { width: 1024, height: 768 };

const onTop = (page) => page.locator('body, [role=dialog]').last();

/** Waits until a sheet has stopped moving and a list has stopped growing. */
async function settle(page) {
  await page.evaluate(async () => {
    let changed = true;
    const observer = new MutationObserver(() => (changed = true));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (changed) {
      changed = false;
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

export async function wcagFaults(page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
    // axe skips text that looks like an icon font's ligature, as joined Devanagari does. Have it read all.
    const checks = { 'label-content-name-mismatch': { options: { pixelThreshold: Infinity } } };
    return (await window.axe.run({ runOnly, checks, resultTypes: ['violations'], preload: false }))
      .violations;
  });
  return violations.map(({ id, nodes: [first] }) => `${id}: ${first.failureSummary} ${first.html}`);
}

export async function fitFaults(page) {
  return [...(await onTop(page).evaluate(smallTargets)), ...(await onTop(page).evaluate(layoutFaults))];
}

/** Codes in capitals (USD, PDF), file endings, and the name of the other language. */
const SAME_IN_NEPALI = /\b[A-Z][A-Z\d]+\b|\.(ics|json|xlsx)\b|^English$/g;

export async function englishLeft(page, names?: RegExp) {
  return (await onTop(page).evaluate(wording))
    .filter((line) => /[a-z]/i.test(line.replace(names ?? '', '').replace(SAME_IN_NEPALI, '')))
    .map((line) => `English: ${line}`);
}

export async function view(page, { size, colorScheme, text }) {
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((text) => (document.documentElement.style.fontSize = text), text);
  await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
  await settle(page);
}
