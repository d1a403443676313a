import type { ReactNode } from 'react';

export function SignaturesList(): ReactNode {
  return null;
}
