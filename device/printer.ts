import { Platform } from 'react-native';
import type { Printer } from '@/lib/services/printer';
import { printInBrowser } from './print/browser';

/** A phone loads expo-print only when something is printed. */
export function createPrinter(): Printer {
  return Platform.OS === 'web'
    ? { print: printInBrowser }
    : {
        print: async (job) => (await import('./print/phone')).print(job),
        sharePdf: async (job) => (await import('./print/phone')).sharePdf(job),
      };
}
