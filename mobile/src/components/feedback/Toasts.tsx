import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useServices } from '../../services/useServices';
import { size, space, useIsWide, useTheme } from '../../theme';

const MAX_WIDTH = 390;
const animation = { enter: FadeIn.duration(220), exit: FadeOut.duration(180) };

/** They keep off the title bar: under it on a phone, and in a wide window's free corner. */
export function Toasts(): ReactNode {
  const { views, device } = useServices();
  const { scheme } = useTheme();
  // A tablet's keyboard would cover the corner.
  const inCorner = useIsWide() && device === 'browser';
  const window = useWindowDimensions();
  const width = Math.min(window.width, MAX_WIDTH);
  const underTitle = Math.max(useSafeAreaInsets().top, space.md) + size.touch + space.lg;
  return (
    <views.TopLayer>
      <Toaster
        theme={scheme}
        gap={space.sm}
        animation={animation}
        position={inCorner ? 'bottom-center' : 'top-center'}
        offset={inCorner ? space.lg : underTitle}
        positionerStyle={{ width, left: inCorner ? 0 : (window.width - width) / 2 }}
      />
    </views.TopLayer>
  );
}
