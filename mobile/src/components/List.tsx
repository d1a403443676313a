import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** A browser reports a size late, and FlashList throws if that row has left the list by then. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => void (listener.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => listener.current?.(event)} />;
}

/** A virtualised list. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
