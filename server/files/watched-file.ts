import { readFile, stat } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';

const RECHECK_MS = 100;

/**
 * Follows a file in DATA_DIR that an operator or another replica may replace at any time. In the plugin's
 * handlers, the returned function gives what `read` made of it, or undefined when there is no such file. A
 * file that `read` refuses is logged once and leaves the last good value in use.
 *
 * It looks at the file when a request comes, since change events do not cross network file systems.
 */
export function watchFile<T>(
  plugin: FastifyInstance,
  path: string,
  read: (text: string) => T | Promise<T>,
): () => T | undefined {
  let value: T | undefined;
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
  return () => value;
}
