import { lazy } from 'react';
import { Platform } from 'react-native';
import type { Printer } from '@/lib/services/printer';
import { printInBrowser } from './print/browser';
import { BrowserPreview } from './print/BrowserPreview';

/** A phone loads expo-print and the web view only when they are needed. */
export function createPrinter(): Printer {
  return Platform.OS === 'web'
    ? { Preview: BrowserPreview, print: printInBrowser }
    : {
        Preview: lazy(() => import('./print/PhonePreview')),
        print: async (job) => (await import('./print/phone')).print(job),
        sharePdf: async (job) => (await import('./print/phone')).sharePdf(job),
      };
}
