import { ignoreFailure, oneAtATime } from '@glassine/core/pacing';
import { finishRemovals } from '@glassine/core/team/finishRemovals';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useOpenAccount } from '../accounts/useAccount';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { resendKey, teamKey } from './useTeam';

/** Follows the team, and finishes any removal that is half done. A failure waits for the next event. */
export function useTeamUpkeep(): void {
  const { account, vault } = useOpenAccount();
  const hub = useWorkspaceHub();
  const queryClient = useQueryClient();
  const [finish] = useState(() =>
    oneAtATime(() =>
      finishRemovals(account, vault, (id) => hub.refresh().then(() => hub.open(id))),
    ),
  );

  async function catchUp(): Promise<void> {
    void queryClient.invalidateQueries({ queryKey: teamKey });
    await finish().catch(ignoreFailure);
    await queryClient.invalidateQueries({ queryKey: resendKey });
  }

  useLiveEvent('connected', catchUp);
  useLiveEvent('team', catchUp);
}
