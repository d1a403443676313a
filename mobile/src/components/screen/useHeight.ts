import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, and the `onLayout` that measures it. */
export function useHeight(estimate = 0): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimate);
  const measure = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser reports a covered screen as having no size at all.
    if (layout.width > 0) setHeight(layout.height);
  }, []);
  return [height, measure];
}
