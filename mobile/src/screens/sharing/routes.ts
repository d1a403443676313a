import type { Routes } from '../../navigation/types';

export type SharingParams = Record<never, never>;

export const sharingRoutes: Routes<SharingParams> = {};
