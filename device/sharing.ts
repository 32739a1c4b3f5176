import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileToSave, Sharing } from '@/lib/services/sharing';
import { clipboard } from './clipboard';

const inBrowser = Platform.OS === 'web';

async function download({ name, mimeType, content }: FileToSave) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

const outbox = () => new Directory(Paths.cache, 'shared');

async function forgetSavedFiles() {
  if (!inBrowser && outbox().exists) outbox().delete();
}

async function shareFile({ name, mimeType, content }: FileToSave) {
  // The receiving app may read the file long after the sheet closes, so it stays until the next one.
  await forgetSavedFiles();
  outbox().create();
  const file = new File(outbox(), name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function saveToFolder({ name, mimeType, content }: FileToSave) {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return false;
  folder.createFile(name, mimeType).write(content);
  return true;
}

export const sharing: Sharing = {
  forgetSavedFiles,
  saveFile: inBrowser ? download : shareFile,
  saveToFolder: Platform.OS === 'android' ? saveToFolder : undefined,

  async shareText(text) {
    if (inBrowser && !('share' in navigator)) {
      await clipboard.copy(text);
      return 'copied';
    }
    await Share.share({ message: text }).catch((error: Error) => {
      // This is how a browser says that the user closed the sheet.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },
};
