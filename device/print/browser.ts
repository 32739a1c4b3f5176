import type { PrintJob } from '@/lib/services/printer';
import { printFonts } from './fonts';

/** Kept until the next job: on phones `print()` returns while the dialog is still reading the frame. */
let lastFrame: HTMLIFrameElement | undefined;

/** Prints from a hidden frame, because expo-print in a browser prints the app's own screen. */
export async function print(job: PrintJob): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = job.name;
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = job.html(await printFonts((font) => font.uri));

  lastFrame?.remove();
  lastFrame = frame;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const page = frame.contentWindow;
  if (!page) throw new Error('The page to print did not open.');
  const loading: Promise<FontFace>[] = [];
  page.document.fonts.forEach((font) => loading.push(font.load()));
  await Promise.allSettled(loading);

  // Browsers name a saved PDF after the outer page.
  const { title } = document;
  document.title = job.name;
  page.print();
  document.title = title;
}
