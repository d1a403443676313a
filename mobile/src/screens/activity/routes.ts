import type { Routes } from '../../navigation/types';

export type ActivityParams = Record<never, never>;

export const activityRoutes: Routes<ActivityParams> = {};
