import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/lib/services/clipboard';

export const clipboard: Clipboard = {
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  },
};
