import { SECOND, systemClock } from '@glassine/core/clock';
import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { LibraryStackParams } from '../../navigation/types';
import { rowHolding, type GridRow } from './grid/gridRows';
import type { GridRef } from './grid/useBringIntoView';

const LIT_MS = 3 * SECOND;

/** Scrolls to the item named in the route, then drops it from the route. Gives the list's `onLoad`. */
export function useReveal(
  list: GridRef,
  rows: readonly GridRow[],
  itemId: string | undefined,
): () => void {
  const navigation = useNavigation<NavigationProp<LibraryStackParams>>();
  const [isLoaded, setLoaded] = useState(false);
  const index = useIsFocused() && isLoaded && itemId ? rowHolding(rows, itemId) : -1;

  useEffect(() => {
    if (index === -1) return undefined;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    return systemClock.after(LIT_MS, () => navigation.setParams({ itemId: undefined }));
  }, [list, navigation, index, itemId]);

  return () => setLoaded(true);
}
