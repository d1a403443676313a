import type { Routes } from '../../navigation/types';

export type BrandParams = Record<never, never>;

export const brandRoutes: Routes<BrandParams> = {};
