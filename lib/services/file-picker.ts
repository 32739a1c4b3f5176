export type PickedFile<Content> =
  | { kind: 'picked'; name: string; content: Content }
  | { kind: 'too-large'; name: string }
  | { kind: 'cancelled' };

/** Chat apps and file managers often forget that a file is JSON. */
export const JSON_FILE_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

export interface PickOptions {
  mimeTypes: string[];
  /** A larger file is not read. */
  maxBytes: number;
}

/** Lets the user choose a file, and reads it. */
export interface FilePicker {
  /** Reads the file as UTF-8. */
  pickText(options: PickOptions): Promise<PickedFile<string>>;
  pickBytes(options: PickOptions): Promise<PickedFile<Uint8Array<ArrayBuffer>>>;
}
