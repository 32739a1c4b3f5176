import { readFile, stat } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';

const RECHECK_MS = 100;

export interface WatchedFile<T> {
  /** The last good reading, or undefined when there has been none or the file is gone. */
  value: T | undefined;
  /** The file is there, but could not be read or was refused. */
  damaged: boolean;
}

/**
 * Follows a file in DATA_DIR that an operator or another replica may replace at any time. In the plugin's
 * handlers, the result holds what `read` made of it. A file that `read` refuses is logged once.
 *
 * It looks at the file when a request comes, since change events do not cross network file systems.
 */
export function watchFile<T>(
  plugin: FastifyInstance,
  path: string,
  read: (text: string) => T | Promise<T>,
): Readonly<WatchedFile<T>> {
  const file: WatchedFile<T> = { value: undefined, damaged: false };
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
        plugin.log.error({ file: path, cause: message }, 'A file was ignored');
      }
    }
    nextLook = performance.now() + RECHECK_MS;
    looking = undefined;
  }

  plugin.addHook('onRequest', (_request, _reply, done) => {
    if (performance.now() < nextLook) done();
    else void (looking ??= look()).then(() => done());
  });
  return file;
}
