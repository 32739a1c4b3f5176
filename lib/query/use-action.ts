import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useRef } from 'react';
import { useToast } from '@/lib/runtime/runtime';

/** A browser's download is over before the second tap of a double tap lands. */
const DOUBLE_TAP_MS = 500;

/** A mutation for buttons that hand over to the system. It runs once for a double tap, and tells of a failure. */
export function useAction<Input = void>(mutationFn: (input: Input) => Promise<unknown>, failure: string) {
  const toast = useToast();
  const client = useQueryClient();
  const mutationKey = [useId()];
  const last = useRef<{ input: Input; at: number }>(undefined);
  const { mutate, isPending, variables } = useMutation({
    mutationKey,
    mutationFn,
    onError() {
      last.current = undefined;
      toast({ message: failure, tone: 'error' });
    },
  });

  function start(input: Input) {
    const at = performance.now();
    if (last.current && last.current.input === input && at - last.current.at < DOUBLE_TAP_MS) return;
    // `isPending` changes only with the next render, and a second tap can come before it.
    if (client.isMutating({ mutationKey }) > 0) return;
    last.current = { input, at };
    mutate(input);
  }

  return { start, isPending, pendingInput: isPending ? variables : undefined };
}
