import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { useServices } from '../../services/useServices';
import { space, useTheme } from '../../theme';

const MAX_WIDTH = 440;
const animation = { enter: FadeInUp.duration(220), exit: FadeOutUp.duration(180) };

export function Toasts(): ReactNode {
  const { views } = useServices();
  const { scheme } = useTheme();
  const window = useWindowDimensions();
  const width = Math.min(window.width, MAX_WIDTH);
  return (
    <views.TopLayer>
      <Toaster
        theme={scheme}
        gap={space.sm}
        animation={animation}
        positionerStyle={{ width, left: (window.width - width) / 2 }}
      />
    </views.TopLayer>
  );
}
