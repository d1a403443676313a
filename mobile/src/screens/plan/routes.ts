import type { Routes } from '../../navigation/types';
import { PlanScreen } from './PlanScreen';

export type PlanParams = { Plan: undefined };

export const planRoutes: Routes<PlanParams> = {
  Plan: { screen: PlanScreen, path: 'settings/plan' },
};
