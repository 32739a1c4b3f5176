export interface FileToSave {
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** Hands text and files to other apps at the user's request. */
export interface Sharing {
  /** Opens the share sheet. A browser without one copies the text instead. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** The share sheet on a phone, a download in a browser. */
  saveFile(file: FileToSave): Promise<void>;
  /** On Android, whose share sheet need not offer the phone's own storage. False if the user backs out. */
  saveToFolder?: (file: FileToSave) => Promise<boolean>;
  /** Deletes the copy that `saveFile` leaves in the app's cache. */
  forgetSavedFiles(): Promise<void>;
}
