import type { Routes } from '../../navigation/types';
import { TrashScreen } from './TrashScreen';

export type TrashParams = { Trash: undefined };

export const trashRoutes: Routes<TrashParams> = {
  Trash: { screen: TrashScreen, path: 'settings/deleted' },
};
