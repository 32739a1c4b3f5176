/** A mistake in what an editor typed or saved. The command line prints its message and no stack. */
export class InputError extends Error {
  override name = 'InputError';
}
