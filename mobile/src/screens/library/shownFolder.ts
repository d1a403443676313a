import type { FolderItem, Item } from '@glassine/core/library/item';
import type { MarkFiltering } from '../../state/library/useMarkFilter';
import type { ItemActions } from './actions/useItemActions';
import type { FolderSelection } from './useSelection';

/** The folder on screen, as its header, list, keys and dragging all need it. */
export interface ShownFolder {
  id: string | null;
  /** Ends in the folder itself, and is empty for the root. */
  path: readonly FolderItem[];
  exists: boolean;
  canAdd: boolean;
  /** Undefined until they have loaded. */
  items: readonly Item[] | undefined;
  marks: MarkFiltering;
  selection: FolderSelection;
  actions: ItemActions;
  goTo(folderId: string | null): void;
}
