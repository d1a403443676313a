import { use, type Context } from 'react';

/** The value of a context that has none outside its provider. */
export function useProvided<Value>(context: Context<Value | null>, provider: string): Value {
  const value = use(context);
  if (!value) throw new Error(`This component needs ${provider} above it.`);
  return value;
}
