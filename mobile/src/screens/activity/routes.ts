import type { Routes } from '../../navigation/types';
import type { ChoiceQuery } from '../../state/activity/lists';
import { RetouchScreen } from '../review/RetouchScreen';
import { ActivityScreen } from './ActivityScreen';
import { GuestFavouritesScreen } from './GuestFavouritesScreen';
import { PicksScreen } from './PicksScreen';

export type ActivityParams = {
  Activity: undefined;
  GuestFavourites: { id: string };
  Picks: ChoiceQuery & { id: string; visitorId: string; show?: 'selection' | 'favourites' };
  Retouch: { id: string };
};

export const activityRoutes: Routes<ActivityParams> = {
  Activity: { screen: ActivityScreen, path: 'activity' },
  GuestFavourites: { screen: GuestFavouritesScreen, path: 'link/:id/favourites' },
  Picks: { screen: PicksScreen, path: 'gallery/:id/client/:visitorId' },
  Retouch: { screen: RetouchScreen, path: 'gallery/:id/retouch' },
};
