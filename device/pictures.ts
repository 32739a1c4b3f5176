import { lazy } from 'react';
import { Platform } from 'react-native';
import type { Pictures } from '@/lib/services/pictures';
import { BrowserCanvas } from './pictures/BrowserCanvas';
import { sharing } from './sharing';

const mimeType = 'image/png';

const shareInBrowser: Pictures['share'] = async (name, content) => {
  const files = [new File([content], name, { type: mimeType })];
  if (!navigator.canShare?.({ files })) {
    await sharing.saveFile({ name, mimeType, content });
    return 'saved';
  }
  await navigator.share({ files }).catch((error: Error) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};

/** On a phone, the code that draws loads with the first picture. */
export function createPictures(): Pictures {
  return Platform.OS === 'web'
    ? { Canvas: BrowserCanvas, share: shareInBrowser }
    : {
        Canvas: lazy(() => import('./pictures/PhoneCanvas')),
        share: (name, content) => sharing.saveFile({ name, mimeType, content }).then(() => 'shared'),
      };
}
