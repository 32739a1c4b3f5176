import { Platform } from 'react-native';
import type { Printer } from '@/lib/services/printer';

/** Loads nothing until something is printed. */
export function createPrinter(): Printer {
  if (Platform.OS === 'web') return { print: async (job) => (await import('./print/browser')).print(job) };
  return {
    print: async (job) => (await import('./print/phone')).print(job),
    sharePdf: async (job) => (await import('./print/phone')).sharePdf(job),
  };
}
