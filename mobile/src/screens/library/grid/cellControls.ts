import type { PhotoTally } from '@glassine/core/api/contracts/review';
import type { Item } from '@glassine/core/library/item';
import type { MenuItem } from '../../../services/types/views';

export interface HeldKeys {
  shift: boolean;
  command: boolean;
}

/** Keep its identity: every cell on screen renders again when it changes. */
export interface CellControls {
  onPress(item: Item, held: HeldKeys): void;
  /** Without it, cells offer no check mark of their own. */
  onCheck?(item: Item, held: HeldKeys): void;
  menuFor?(item: Item): MenuItem[];
  /** The viewer then grows out of these cells' pictures. */
  opensViewer?: boolean;
}

export interface CellState {
  /** Undefined unless items are being selected. */
  selected?: boolean;
  /** A press on it does something other than select it, so its check mark is a control too. */
  checksApart?: boolean;
  /** Just found by a search, or about to be dropped into. */
  lit?: boolean;
  /** From a gallery's guests. */
  isHidden?: boolean;
  tally?: PhotoTally;
  /** A tile has its file's name beneath it. */
  isNamed?: boolean;
  /** In place of the item's own menu. */
  menu?: MenuItem[];
}
