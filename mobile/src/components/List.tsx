import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** FlashList reuses rows out of order, so a browser is told the order for Tab and screen readers. */
const inReadingOrder = (index: number, { style }: ViewProps): object =>
  Platform.OS === 'web'
    ? { dataSet: { row: '' }, style: [style, { readingOrder: `${index}` }] }
    : {};

/** A browser reports a size late, and FlashList throws if that row has left the list by then. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => void (listener.current = undefined);
  }, [onLayout]);
  return (
    <View
      {...props}
      {...inReadingOrder(index, props)}
      onLayout={(event) => listener.current?.(event)}
    />
  );
}

/** A virtualised list. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
