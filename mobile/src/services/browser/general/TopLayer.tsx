import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** One above the modals of react-native-web. */
const Z_INDEX = 10_000;

export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div style={{ position: 'fixed', inset: 0, zIndex: Z_INDEX, pointerEvents: 'none' }}>
      {children}
    </div>,
    document.body,
  );
}
