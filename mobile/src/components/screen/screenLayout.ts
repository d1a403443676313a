import { createContext, use } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useGutter } from '../../theme';

interface ScreenLayout {
  /** The padding that keeps content clear of the header, the dock and the sides. */
  top: number;
  bottom: number;
  side: number;
  /** The screen's whole width, which leaves out the sidebar. */
  width: number;
  /** Tells the header when content is beneath it. */
  onScroll?(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

export const ScreenLayoutContext = createContext<ScreenLayout>({
  top: 0,
  bottom: space.lg,
  side: space.lg,
  width: 0,
});

export const SidebarWidthContext = createContext(0);

export function useScreenLayout(): ScreenLayout {
  return use(ScreenLayoutContext);
}

export function useScreenSides(fullWidth: boolean): Pick<ScreenLayout, 'side' | 'width'> {
  const width = useWindowDimensions().width - use(SidebarWidthContext);
  const { left, right } = useSafeAreaInsets();
  const side = Math.max(useGutter(), left, right, fullWidth ? 0 : (width - size.column) / 2);
  return { side, width };
}
