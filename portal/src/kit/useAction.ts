import { useRef, useState } from 'preact/hooks';
import { describeError } from './describeError';

interface Action<Input extends unknown[]> {
  /** Does nothing while an earlier run is unfinished. */
  run: (...input: Input) => void;
  busy: boolean;
  error: string | null;
  clearError: () => void;
  /** Stays the same until a run works, so that the server can tell a repeat. Use it as a new row's id. */
  formId: string;
}

/** The busy and failed states of something that a button or a form starts. */
export function useAction<Input extends unknown[]>(
  action: (...input: Input) => Promise<unknown>,
): Action<Input> {
  const running = useRef(false);
  const [formId, setFormId] = useState(() => crypto.randomUUID());
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function attempt(input: Input): Promise<void> {
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await action(...input);
      setFormId(crypto.randomUUID());
    } catch (cause) {
      setError(describeError(cause));
    }
    running.current = false;
    setBusy(false);
  }

  return {
    run(...input) {
      if (!running.current) void attempt(input);
    },
    formId,
    busy,
    error,
    clearError: () => setError(null),
  };
}
