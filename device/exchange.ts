import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Exchange, TextFile } from '@/lib/services/exchange';

const inBrowser = Platform.OS === 'web';

async function copy(text: string) {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
}

async function download({ name, mimeType, text }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

const outbox = () => new Directory(Paths.cache, 'shared');

async function forgetSavedFiles() {
  if (!inBrowser && outbox().exists) outbox().delete();
}

async function shareFile({ name, mimeType, text }: TextFile) {
  // The receiving app may read the file long after the sheet closes, so it stays until the next one.
  await forgetSavedFiles();
  outbox().create();
  const file = new File(outbox(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export const exchange: Exchange = {
  copy,
  forgetSavedFiles,
  saveFile: inBrowser ? download : shareFile,

  async shareText(text) {
    if (inBrowser && !('share' in navigator)) {
      await copy(text);
      return 'copied';
    }
    await Share.share({ message: text }).catch((error: Error) => {
      // This is how a browser says that the user closed the sheet.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },

  async pickFile({ mimeTypes, maxBytes }) {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    if (!asset) return { kind: 'cancelled' };
    const file = asset.file ?? new File(asset.uri);
    try {
      if (file.size > maxBytes) return { kind: 'too-large', name: asset.name };
      return { kind: 'picked', name: asset.name, text: await file.text() };
    } finally {
      // On a phone the picker hands over a copy in our cache.
      if ('delete' in file) file.delete();
    }
  },
};
