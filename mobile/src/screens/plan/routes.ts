import type { Routes } from '../../navigation/types';

export type PlanParams = Record<never, never>;

export const planRoutes: Routes<PlanParams> = {};
