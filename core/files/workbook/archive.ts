import { strToU8, Zip, ZipDeflate } from 'fflate';

/** A zip archive whose parts are compressed as they are written. */
export function startArchive() {
  const chunks: Uint8Array[] = [];
  const zip = new Zip();
  const ended = new Promise<void>((resolve, reject) => {
    zip.ondata = (error, chunk, isLast) => {
      if (error) return reject(error);
      chunks.push(chunk);
      if (isLast) resolve();
    };
  });
  return {
    part(name: string) {
      const part = new ZipDeflate(name);
      zip.add(part);
      return {
        write: (text: string) => part.push(strToU8(text)),
        end: (text: string) => part.push(strToU8(text), true),
      };
    },
    async finish() {
      zip.end();
      await ended;
      const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
      let end = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, end);
        end += chunk.length;
      }
      return bytes;
    },
  };
}
