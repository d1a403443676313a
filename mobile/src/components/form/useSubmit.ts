import { newSeed, type FormSeed } from '@glassine/core/crypto/formSeed';
import { ignoreFailure } from '@glassine/core/pacing';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServices } from '../../services/useServices';
import { toast } from '../feedback/toast';

interface Options<Input, Result> {
  onSuccess?(result: Result, input: Input): unknown;
  onError?(error: Error): unknown;
  /** For a form that stays to make another, such as Reply or Send again. */
  resetOnSuccess?: boolean;
  /** The seed that was saved with a draft. */
  seed?: FormSeed;
}

export interface Submission<Input, Result> extends Pick<
  UseMutationResult<Result, Error, Input>,
  'data' | 'error' | 'isPending' | 'variables'
> {
  /** Does nothing while a press is under way, or once one has worked. It never rejects. */
  submit(input: Input): Promise<void>;
  /** Starts on a new thing. Call it when a form closes but stays mounted, as a sheet does. */
  reset(): void;
  seed: FormSeed;
}

/** Sends a form. Every press is given the same seed, so however many there are, they make one thing. */
export function useSubmit<Result, Input = void>(
  action: (input: Input, seed: FormSeed) => Promise<Result>,
  { onSuccess, onError, resetOnSuccess, seed: saved }: Options<Input, Result> = {},
): Submission<Input, Result> {
  const { primitives } = useServices();
  const [seed, setSeed] = useState(() => saved ?? newSeed(primitives));
  // A ref, because a second press can come before the first has rendered.
  const pressedWith = useRef<FormSeed>(undefined);
  const failures = useRef<Error[]>([]);
  const { data, error, isPending, variables, ...mutation } = useMutation({
    mutationFn: (input: Input) => action(input, seed),
    onSuccess(result, input) {
      failures.current.splice(0).forEach(toast.dismissError);
      if (resetOnSuccess) setSeed(newSeed(primitives));
      return onSuccess?.(result, input);
    },
    onError(failure) {
      pressedWith.current = undefined;
      failures.current.push(failure);
      return onError?.(failure);
    },
    // What was typed may be a passcode.
    gcTime: 0,
  });

  async function submit(input: Input): Promise<void> {
    if (pressedWith.current === seed) return;
    pressedWith.current = seed;
    await mutation.mutateAsync(input).catch(ignoreFailure);
  }

  function reset(): void {
    setSeed(newSeed(primitives));
    mutation.reset();
  }

  return { submit, reset, seed, data, error, isPending, variables };
}
