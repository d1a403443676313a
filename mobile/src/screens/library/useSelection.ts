import type { Item } from '@glassine/core/library/item';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Selection } from './selection';

export interface FolderSelection {
  isActive: boolean;
  /** The selected items that are still in the folder, in its order. */
  items: readonly Item[];
  has(itemId: string): boolean;
  /** Null ends selecting. */
  set: Dispatch<SetStateAction<Selection | null>>;
}

export function useSelection(shown: readonly Item[] | undefined): FolderSelection {
  const [selection, set] = useState<Selection | null>(null);
  const current = useMemo(() => {
    const has = (itemId: string): boolean => selection?.ids.has(itemId) ?? false;
    const items = (selection && shown?.filter(({ id }) => has(id))) ?? [];
    return { isActive: selection !== null, items, has, set };
  }, [selection, shown]);

  // Selecting is over once all that was selected has been moved or deleted.
  if (selection?.ids.size && current.items.length === 0) set(null);

  useFocusEffect(
    useCallback(() => {
      if (!current.isActive || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        set(null);
        return true;
      });
      return () => back.remove();
    }, [current.isActive]),
  );
  return current;
}
