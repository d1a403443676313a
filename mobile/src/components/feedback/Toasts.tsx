import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { useServices } from '../../services/useServices';
import { size, space, useIsWide, useTheme } from '../../theme';
import { dockHeights } from '../dock/dockSpace';
import { questions } from '../sheet/ask';
import { useSharedList } from '../sheet/sharedList';
import { showToastsWith } from './toast';

showToastsWith(toast);

const MAX_WIDTH = 440;
const animation = { enter: FadeIn.duration(220), exit: FadeOut.duration(180) };

/** They float above the dock, and above the add button or the footer that may be on top of it. */
export function Toasts(): ReactNode {
  const { views } = useServices();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [dockHeight] = useSharedList(dockHeights);
  // Above a tall dock, a toast would lie over a question's buttons.
  const isAsking = useSharedList(questions).length > 0;
  const sidebar = useIsWide() && dockHeight ? size.sidebar : 0;
  const room = useWindowDimensions().width - sidebar;
  const width = Math.min(room, MAX_WIDTH);
  return (
    <views.TopLayer>
      <Toaster
        theme={scheme}
        gap={space.sm}
        offset={space.md}
        animation={animation}
        position={dockHeight && !isAsking ? 'bottom-center' : 'top-center'}
        positionerStyle={{
          width,
          left: sidebar + (room - width) / 2,
          marginTop: insets.top,
          marginBottom: (dockHeight ?? 0) + size.addButton,
        }}
      />
    </views.TopLayer>
  );
}
