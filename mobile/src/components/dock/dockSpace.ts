import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { createSharedList } from '../sheet/sharedList';

/** How much the tab bar, the player and the upload tray cover, from the window's bottom edge. */
export const DockHeightContext = createContext(0);

/** The same, for the toasts, which are drawn outside the dock. */
export const dockHeights = createSharedList<number>();

/** The gap under the lowest floating control, which clears the home indicator. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg);
}

/** The lowest that a screen's own content or controls may sit. */
export function useDockTop(): number {
  return Math.max(use(DockHeightContext), useBottomMargin());
}
