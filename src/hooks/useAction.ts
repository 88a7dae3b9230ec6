import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { showErrorToast, showToast } from '../utils/toast';

interface ActionOptions<Input, Result> {
  /** Key prefixes to refetch afterwards. A failure refetches too, as it may be a version conflict. */
  invalidates?: QueryKey[];
  successMessage?: string;
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Replaces the default, `showErrorToast`. */
  onError?: (error: Error, input: Input) => unknown;
}

export interface Action<Input> {
  /** Never throws, and ignores calls while the previous one is pending. */
  run: (input: Input) => void;
  isPending: boolean;
  /** The input of the pending call, for an optimistic display. */
  pendingInput: Input | undefined;
}

export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  options: ActionOptions<Input, Result> = {},
): Action<Input> {
  const { invalidates = [], successMessage, onSuccess, onError = showErrorToast } = options;
  const queryClient = useQueryClient();
  // `isPending` changes only on the next render, which a double tap can precede.
  const isRunning = useRef(false);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input) => perform(input),
    async onSuccess(result, input) {
      await onSuccess?.(result, input);
      if (successMessage) showToast(successMessage);
    },
    onError: (error, input) => onError(error, input),
    onSettled() {
      isRunning.current = false;
      invalidates.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
    },
  });

  return {
    isPending,
    pendingInput: isPending ? variables : undefined,
    run(input) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input);
    },
  };
}
