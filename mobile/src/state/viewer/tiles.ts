import type { FlashListRef } from '@shopify/flash-list';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type RefObject } from 'react';
import { Dimensions, type LayoutRectangle, type View } from 'react-native';

interface Tile {
  fileId: string;
  view: RefObject<View | null>;
  isOnTopScreen(): boolean;
}

const tiles = new Set<Tile>();

/** A ref for the view that shows this file, so that the viewer can find where it is. */
export function useViewerTile(fileId: string | undefined): RefObject<View | null> {
  const view = useRef<View>(null);
  const screen = use(NavigationContext);
  useEffect(() => {
    if (!fileId) return undefined;
    const tile = { fileId, view, isOnTopScreen: () => screen?.isFocused() ?? true };
    tiles.add(tile);
    return () => void tiles.delete(tile);
  }, [fileId, screen]);
  return view;
}

/** The views that show this file on the screen in front. */
export const tilesOf = (fileId: string | undefined): View[] =>
  [...tiles].flatMap(
    (tile) => (tile.fileId === fileId && tile.isOnTopScreen() && tile.view.current) || [],
  );

/** Where the file's tile is in the window, or null when none can be seen. */
export function findTile(fileId: string): LayoutRectangle | null {
  for (const view of tilesOf(fileId)) {
    const { x, y, width, height } = view.getBoundingClientRect();
    const isInWindow = width > 0 && y + height > 0 && y < Dimensions.get('window').height;
    if (isInWindow) return { x, y, width, height };
  }
  return null;
}

/** For a long list to follow the viewer, so that there is a tile to shrink into and to focus. */
export function useViewerList<Row>(): {
  list: RefObject<FlashListRef<Row> | null>;
  showRow(index: number): void;
} {
  const list = useRef<FlashListRef<Row>>(null);
  return {
    list,
    showRow(index) {
      if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
  };
}
