import type { Device, NativeModule } from './device';

/** expo-file-system's native classes, over the phone's disk in memory. */
export function fileSystem({ thread, options: { disk } }: Device): NativeModule {
  const { files, folders } = disk;

  class Entry {
    constructor(public uri: string) {}
    validatePath() {}
  }

  class FileSystemFile extends Entry {
    get exists() {
      return files.has(this.uri);
    }
    create() {
      this.write('');
    }
    write(text: string) {
      files.set(this.uri, text);
    }
    textSync() {
      const text = files.get(this.uri);
      if (text === undefined) throw new Error(`${this.uri} does not exist.`);
      return text;
    }
    async text() {
      return thread.answer(this.textSync());
    }
    delete() {
      files.delete(this.uri);
    }
    async copy(target: FileSystemFile) {
      target.write(this.textSync());
    }
    moveSync(target: FileSystemFile) {
      target.write(this.textSync());
      this.delete();
      this.uri = target.uri;
    }
  }

  class FileSystemDirectory extends Entry {
    get exists() {
      return folders.has(this.uri);
    }
    create() {
      folders.add(this.uri);
    }
    listAsRecords() {
      return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => ({ uri }));
    }
    delete() {
      for (const { uri } of this.listAsRecords()) files.delete(uri);
      folders.delete(this.uri);
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
  };
}
