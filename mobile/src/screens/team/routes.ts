import type { Routes } from '../../navigation/types';
import { JoinScreen } from './JoinScreen';
import { StudioScreen } from './StudioScreen';
import { TeammateScreen } from './TeammateScreen';
import { TeamScreen } from './TeamScreen';

export type TeamParams = {
  Team: undefined;
  Teammate: { id: string };
  TeamStudio: { id: string };
  TeamJoin: { token?: string } | undefined;
};

export const teamRoutes: Routes<TeamParams> = {
  Team: { screen: TeamScreen, path: 'settings/team' },
  Teammate: { screen: TeammateScreen, path: 'settings/team/:id' },
  TeamStudio: { screen: StudioScreen, path: 'settings/studio/:id' },
  TeamJoin: { screen: JoinScreen, path: 'join' },
};
