export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export type PickedFile =
  | { kind: 'picked'; name: string; text: string }
  | { kind: 'too-large'; name: string }
  | { kind: 'cancelled' };

/** The ways in which text leaves and enters the app at the user's request. */
export interface Exchange {
  copy(text: string): Promise<void>;
  /** Opens the share sheet. A browser without one copies the text instead. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** The share sheet on a phone, a download in a browser. */
  saveFile(file: TextFile): Promise<void>;
  /** Deletes the copy that `saveFile` leaves in the app's cache. */
  forgetSavedFiles(): Promise<void>;
  /** Lets the user choose a file, and reads it as UTF-8 unless it is over `maxBytes`. */
  pickFile(options: { mimeTypes: string[]; maxBytes: number }): Promise<PickedFile>;
}
