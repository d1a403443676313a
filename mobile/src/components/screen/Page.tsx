import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from './Screen';
import { ScreenScroll, type ScreenScrollProps } from './ScreenScroll';

/** A screen whose content is one scrolling column. */
export function Page({
  onRefresh,
  children,
  ...screen
}: ScreenProps & ScreenScrollProps): ReactNode {
  return (
    <Screen {...screen}>
      <ScreenScroll onRefresh={onRefresh} takesFocus={Boolean(screen.footer)}>
        {children}
      </ScreenScroll>
    </Screen>
  );
}
