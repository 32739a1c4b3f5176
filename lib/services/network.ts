/**
 * Whether the system believes that it has a connection. It errs both ways (a VPN, a Wi-Fi sign-in
 * page), so use it to choose words and to retry, and let the request itself decide.
 */
export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that stops listening. */
  subscribe(listener: (online: boolean) => void): () => void;
}
