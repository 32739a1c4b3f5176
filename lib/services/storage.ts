/** Small records: settings, reminders, caches. AsyncStorage has this shape. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  /** In a browser: calls back with each key that another tab changes, or null for all. Returns the way to stop. */
  onChangeElsewhere?: (listener: (key: string | null) => void) => () => void;
  /** In a browser: asks it not to clear the app's data when it needs room. It may refuse. */
  askToPersist?: () => void;
}

/** The app's private, lasting files: packs and photos. Names are flat, such as "pack.json". */
export interface FileStore {
  readText(name: string): Promise<string | null>;
  /** A reader never meets a half-written file. */
  writeText(name: string, text: string): Promise<void>;
  /** Keeps a copy of what a temporary URI, such as a picked photo's, points to. */
  copyIn(name: string, uri: string): Promise<void>;
  /** A URI that an Image can show. It holds for this run only, so store the name. */
  uriOf(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}
