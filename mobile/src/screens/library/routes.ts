import type { Route } from '../../navigation/types';
import { FolderScreen } from './FolderScreen';

/** Without a folder, the workspace's root. `itemId` is an item to bring into view. */
export type FolderParams = { folderId?: string; itemId?: string } | undefined;

export const folderRoute: Route<FolderParams> = {
  screen: FolderScreen,
  path: 'library/:folderId?',
};
