import type { Routes } from '../../navigation/types';
import { ActivityScreen } from './ActivityScreen';
import { PicksScreen } from './PicksScreen';

export type ActivityParams = {
  Activity: undefined;
  Picks: { id: string; visitorId: string; show?: 'selection' | 'favourites' };
};

export const activityRoutes: Routes<ActivityParams> = {
  Activity: { screen: ActivityScreen, path: 'activity' },
  Picks: { screen: PicksScreen, path: 'gallery/:id/client/:visitorId' },
};
