import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile, PickOptions } from '@/lib/services/file-picker';

async function pick<Content>(
  { mimeTypes, maxBytes }: PickOptions,
  read: (file: Pick<Blob, 'text' | 'arrayBuffer'>) => Promise<Content>,
): Promise<PickedFile<Content>> {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset) return { kind: 'cancelled' };
  const file = Platform.OS === 'web' ? asset.file! : new File(asset.uri);
  try {
    if (file.size > maxBytes) return { kind: 'too-large', name: asset.name };
    return { kind: 'picked', name: asset.name, content: await read(file) };
  } finally {
    // On a phone the picker hands over a copy in our cache.
    if ('delete' in file) file.delete();
  }
}

export const filePicker: FilePicker = {
  pickText: (options) => pick(options, (file) => file.text()),
  pickBytes: (options) => pick(options, async (file) => new Uint8Array(await file.arrayBuffer())),
};
