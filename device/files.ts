import { Directory, File, Paths } from 'expo-file-system';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { Platform } from 'react-native';
import type { FileStore } from '@/lib/services/storage';

const DRAFT = '.draft';
const EARLIER = '.earlier';

/**
 * A move that overwrites deletes its target first, on both platforms. So a file is set aside while its
 * draft takes its place, and stands in for it if the app dies in between.
 */
function phoneFiles(): FileStore {
  const folder = new Directory(Paths.document, 'ghadipala');
  const existing = (name: string) => {
    const file = new File(folder, name);
    return file.exists ? file : undefined;
  };
  const current = (name: string) => existing(name) ?? existing(name + EARLIER);

  async function replace(name: string, fill: (draft: File) => void | Promise<void>) {
    folder.create({ idempotent: true });
    existing(name + DRAFT)?.delete();
    const draft = new File(folder, name + DRAFT);
    try {
      await fill(draft);
      existing(name)?.moveSync(new File(folder, name + EARLIER), { overwrite: true });
      draft.moveSync(new File(folder, name));
      existing(name + EARLIER)?.delete();
    } finally {
      existing(name + DRAFT)?.delete();
    }
  }

  return {
    readText: async (name) => current(name)?.text() ?? null,
    writeText: (name, text) => replace(name, (draft) => draft.write(text)),
    copyIn: (name, uri) => replace(name, (draft) => new File(uri).copy(draft)),
    uriOf: async (name) => current(name)?.uri ?? null,
    remove: async (name) => [name + EARLIER, name].forEach((each) => existing(each)?.delete()),
    list: async () => (folder.exists ? folder.list().map((entry) => entry.name) : []),
  };
}

function browserFiles(): FileStore {
  const store = createStore('ghadipala', 'files');
  const uris = new Map<string, string>();
  function forgetUri(name: string) {
    const uri = uris.get(name);
    if (uri) URL.revokeObjectURL(uri);
    uris.delete(name);
  }
  async function put(name: string, blob: Blob) {
    await set(name, blob, store);
    forgetUri(name);
  }
  return {
    readText: async (name) => (await get<Blob>(name, store))?.text() ?? null,
    writeText: (name, text) => put(name, new Blob([text])),
    copyIn: async (name, uri) => put(name, await (await fetch(uri)).blob()),
    async uriOf(name) {
      const blob = await get<Blob>(name, store);
      if (blob && !uris.has(name)) uris.set(name, URL.createObjectURL(blob));
      return uris.get(name) ?? null;
    },
    async remove(name) {
      await del(name, store);
      forgetUri(name);
    },
    list: () => keys<string>(store),
  };
}

export const createFiles = () => (Platform.OS === 'web' ? browserFiles() : phoneFiles());
