import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { useToast } from '@/lib/runtime/runtime';

/** A mutation for buttons that hand over to the system. It ignores taps while it runs, and tells of a failure. */
export function useAction<Input = void>(mutationFn: (input: Input) => Promise<unknown>, failure: string) {
  const toast = useToast();
  const client = useQueryClient();
  const mutationKey = [useId()];
  const { mutate, isPending, variables } = useMutation({
    mutationKey,
    mutationFn,
    onError: () => toast({ message: failure, tone: 'error' }),
  });

  function start(input: Input) {
    // `isPending` changes only with the next render, and a second tap can come before it.
    if (client.isMutating({ mutationKey }) === 0) mutate(input);
  }

  return { start, isPending, pendingInput: isPending ? variables : undefined };
}
