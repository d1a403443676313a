import type { ReactElement } from 'react';

/** Keyed rows for Home's "Waiting on clients". */
export function usePendingSignatureRows(): ReactElement[] {
  return [];
}
