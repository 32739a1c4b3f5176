import { readFile, stat } from 'node:fs/promises';
import type { FastifyBaseLogger } from 'fastify';

const RECHECK_MS = 100;

/**
 * Follows a file in DATA_DIR that an operator or another replica may replace at any time. The
 * returned function gives what `read` made of it, or undefined when there is no such file. A file
 * that `read` refuses is logged once and leaves the last good value in use.
 *
 * It looks at the file when asked, since change events do not cross network file systems.
 */
export function watchFile<T>(
  path: string,
  read: (text: string) => T | Promise<T>,
  log: FastifyBaseLogger,
): () => Promise<T | undefined> {
  let value: T | undefined;
  let seen = '';
  let complaint = '';
  let current: Promise<T | undefined>;
  let nextLook = 0;

  async function look(): Promise<T | undefined> {
    try {
      const { ino, size, ctimeMs } = await stat(path);
      const stamp = `${ino} ${size} ${ctimeMs}`;
      if (stamp !== seen) {
        const text = await readFile(path, 'utf8');
        seen = stamp;
        value = await read(text);
        complaint = '';
      }
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      if (code === 'ENOENT') {
        value = undefined;
        seen = '';
      } else if (message !== complaint) {
        complaint = message;
        log.error({ file: path, cause: message }, 'A file was ignored');
      }
    }
    nextLook = performance.now() + RECHECK_MS;
    return value;
  }

  return () => {
    if (performance.now() >= nextLook) {
      nextLook = Infinity;
      current = look();
    }
    return current;
  };
}
