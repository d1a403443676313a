import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { space } from '../../theme';
import { useScreenLayout } from './screenLayout';
import { useRefresh } from './useRefresh';

export interface ScreenScrollProps {
  /** Pull to refresh. The spinner stays until the promise settles. */
  onRefresh?(): Promise<unknown>;
  children?: ReactNode;
}

/** `takesFocus` lets a keyboard scroll content whose only controls may lie outside it. */
export function ScreenScroll({
  onRefresh,
  takesFocus,
  children,
}: ScreenScrollProps & { takesFocus?: boolean }): ReactNode {
  const { top, bottom, side, onScroll } = useScreenLayout();
  const refresh = useRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={takesFocus ? 0 : undefined}
      style={{ outlineOffset: -space.xxs }}
      onScroll={onScroll}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={{
        flexGrow: 1,
        gap: space.lg,
        paddingTop: top,
        paddingBottom: bottom,
        paddingHorizontal: side,
      }}
    >
      {children}
    </ScrollView>
  );
}
