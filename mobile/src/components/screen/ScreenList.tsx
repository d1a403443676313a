import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { List } from '../List';
import { useScreenLayout } from './screenLayout';
import { useRefresh } from './useRefresh';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Runs to the screen's edges, as photo grids do. */
  bleed?: boolean;
  onRefresh?(): Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list that scrolls under the header and the dock, and ends clear of both. */
export function ScreenList<Item>({
  bleed,
  onRefresh,
  onScroll,
  contentContainerStyle,
  ...props
}: Props<Item>): ReactNode {
  const layout = useScreenLayout();
  const refresh = useRefresh(onRefresh);
  return (
    <List
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={(event) => {
        layout.onScroll?.(event);
        onScroll?.(event);
      }}
      contentContainerStyle={[
        {
          paddingTop: layout.top,
          paddingBottom: layout.bottom,
          paddingHorizontal: bleed ? 0 : layout.side,
        },
        contentContainerStyle,
      ]}
      {...refresh}
      {...props}
    />
  );
}
