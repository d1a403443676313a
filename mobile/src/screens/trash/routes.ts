import type { Routes } from '../../navigation/types';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export type TrashParams = { Trash: undefined };

export const trashRoutes: Routes<TrashParams> = {
  Trash: { screen: RecentlyDeletedScreen, path: 'settings/deleted' },
};
