import type { Routes } from '../../navigation/types';

export type TrashParams = Record<never, never>;

export const trashRoutes: Routes<TrashParams> = {};
