import type { Routes } from '../../navigation/types';

export type TeamParams = Record<never, never>;

export const teamRoutes: Routes<TeamParams> = {};
