/** How long the app waits for an answer, from the start of its request. */
export const TIMEOUT_MS = 30_000;

/** The app takes no larger answer but a pack, which bounds what its cache can grow to. */
export const MAX_ANSWER_BYTES = 512 * 1024;
