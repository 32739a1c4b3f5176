import type { PrintJob } from '@/lib/services/printer';

const SHEET_ID = 'printout';

/**
 * Puts the sheet in the app's place for print media, since expo-print in a browser prints the screen.
 * Unlike a frame, the page itself has the fonts already, so this needs no network.
 */
export async function printInBrowser({ name, orientation, html }: PrintJob): Promise<void> {
  const rules = document.createElement('style');
  rules.textContent = `@page{size:A4 ${orientation};margin:0}
@media screen{#${SHEET_ID}{display:none}}
@media print{
  html,body{height:auto!important;overflow:visible!important;background:none!important;color-scheme:light!important}
  body>:not(#${SHEET_ID}){display:none!important}
}`;
  const sheet = document.createElement('div');
  sheet.id = SHEET_ID;
  sheet.attachShadow({ mode: 'open' }).innerHTML = html;
  sheet.append(rules);
  document.getElementById(SHEET_ID)?.remove();
  document.body.append(sheet);

  // Browsers name a saved PDF after the page.
  const { title } = document;
  document.title = name;
  window.print();
  document.title = title;

  // A phone's browser may return while its dialog still reads the page, so the sheet waits for the user.
  for (const event of ['pointerdown', 'keydown'])
    window.addEventListener(event, () => sheet.remove(), { capture: true, once: true });
}
