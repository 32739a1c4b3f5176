/** How long the app waits for an answer, from the start of its request. */
export const TIMEOUT_MS = 30_000;
