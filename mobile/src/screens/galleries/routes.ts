import type { Routes } from '../../navigation/types';

export type GalleriesParams = Record<never, never>;

export const galleriesRoutes: Routes<GalleriesParams> = {};
