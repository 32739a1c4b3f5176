import type { Writable } from 'node:stream';

const MOST_WAITING_BYTES = 1024 * 1024;

/**
 * Writes log lines to `output`, and drops those that it cannot take: a full disk or a stuck log reader
 * must not stop the answers. The logger's own output retries for ever, even as the process exits.
 */
export function logOutput(output: Writable) {
  // There is nowhere left to report this. The next line tries again.
  output.on('error', () => {});
  return {
    write(line: string): void {
      if (output.writableLength < MOST_WAITING_BYTES) output.write(line);
    },
  };
}
