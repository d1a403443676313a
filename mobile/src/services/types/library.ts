export interface KeyPress {
  key: string;
  shift: boolean;
  /** Command on a Mac, Control elsewhere. */
  command: boolean;
  /** The item that has the focus. */
  itemId: string | undefined;
  /** False when that item only inherited the focus, as a list reused the cell of another. */
  isItemChosen: boolean;
}

export interface DragPoint {
  x: number;
  y: number;
  /** The folder under the pointer: null for the root, and undefined for none. */
  folderId: string | null | undefined;
  /** The item under the pointer. */
  itemId: string | undefined;
}

export interface DragHandlers {
  onMove(itemId: string, point: DragPoint): void;
  /** Without a point when the drag was called off. */
  onEnd(itemId: string, point?: DragPoint): void;
}

/** The keyboard and the mouse, which find items and folders by the marks of `desktopMarks`. */
export interface Desktop {
  /** Keys pressed outside dialogs, menus and, ⌘K aside, fields. The handler says if it used one. */
  onKey(handler: (press: KeyPress) => boolean): () => void;
  onDrag(handlers: DragHandlers): () => void;
  /** False when the item is not drawn. */
  focusItem(itemId: string): boolean;
}
