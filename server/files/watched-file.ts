import { readFile, stat } from 'node:fs/promises';
import type { FastifyBaseLogger } from 'fastify';

const RECHECK_MS = 100;

interface FileState<T> {
  /** The last good reading, or undefined when there has been none or the file is gone. */
  value: T | undefined;
  /** The file is there, but could not be read or was refused. */
  damaged: boolean;
}

export type WatchedFile<T> = () => Promise<Readonly<FileState<T>>>;

/**
 * Follows a file in DATA_DIR that an operator or another replica may replace at any time. Calling the
 * result gives what `read` made of it. A file that `read` refuses is logged once.
 *
 * It looks at the file when it is called, since change events do not cross network file systems.
 */
export function watchFile<T>(
  log: FastifyBaseLogger,
  path: string,
  read: (text: string) => T | Promise<T>,
): WatchedFile<T> {
  const file: FileState<T> = { value: undefined, damaged: false };
  let seen = '';
  let complaint = '';
  let looking: Promise<void> | undefined;
  let nextLook = 0;

  async function look(): Promise<void> {
    try {
      const { ino, size, ctimeMs } = await stat(path);
      const stamp = `${ino} ${size} ${ctimeMs}`;
      if (stamp !== seen) {
        const text = await readFile(path, 'utf8');
        seen = stamp;
        file.value = await read(text);
        file.damaged = false;
        complaint = '';
      }
    } catch (error) {
      const { code, syscall, message } = error as NodeJS.ErrnoException;
      // A fault of the disk may pass with no change to the file, so the next look reads it again.
      if (syscall) seen = '';
      file.damaged = code !== 'ENOENT';
      if (!file.damaged) {
        file.value = undefined;
      } else if (message !== complaint) {
        complaint = message;
        log.error({ file: path, cause: message }, 'A file was ignored');
      }
    }
    nextLook = performance.now() + RECHECK_MS;
    looking = undefined;
  }

  return async () => {
    if (performance.now() >= nextLook) await (looking ??= look());
    return file;
  };
}
