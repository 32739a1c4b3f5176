/** What the app needs to judge a downloaded pack. */
export interface PackTrust {
  /** The Ed25519 public keys built into the app, in hex. */
  readonly keys: readonly string[];
  /** SHA-256 of the text as UTF-8, in hex. */
  digest(text: string): Promise<string>;
}
