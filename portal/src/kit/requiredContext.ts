import { createContext, type Provider } from 'preact';
import { useContext } from 'preact/hooks';

/** A provider, and a hook that may be used only below it. */
export function requiredContext<T>(what: string): [Provider<T | null>, () => T] {
  const Context = createContext<T | null>(null);

  function useValue(): T {
    const value = useContext(Context);
    if (!value) throw new Error(`This component needs ${what} above it`);
    return value;
  }

  return [Context.Provider, useValue];
}
