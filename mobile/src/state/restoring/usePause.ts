import { getPause, type Pause, type Resumption } from '@glassine/core/api/contracts/restoring';
import { resume, reviewPause, type PauseReview } from '@glassine/core/restoring/pause';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toast } from '../../components/feedback/toast';
import { useOpenAccount } from '../accounts/useAccount';
import { teamKey } from '../team/useTeam';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

const pauseKey = [...teamKey, 'pause'];

/** What a restore from backup has paused. Undefined until the server has said. */
export function usePause(): Pause | undefined {
  const { account } = useOpenAccount();
  const client = useQueryClient();
  const { data } = useQuery({ queryKey: pauseKey, queryFn: () => account.api.call(getPause) });
  // A paused link may have been revoked, or extended past its end.
  useLiveEvent(
    'links',
    () =>
      data?.restoredAt &&
      client.invalidateQueries({ queryKey: pauseKey }, { cancelRefetch: false }),
  );
  return data;
}

export function usePauseReview(): UseQueryResult<PauseReview> {
  const { account, vault } = useOpenAccount();
  const hub = useWorkspaceHub();
  const review = useQuery({
    queryKey: [...pauseKey, 'review'],
    queryFn: () => reviewPause({ account, vault, hub }),
  });
  // The owner may have added the lost versions again.
  useLiveEvent('journal', () => review.refetch());
  return review;
}

export function useResume(): UseMutationResult<void, Error, Resumption> {
  const { account, vault } = useOpenAccount();
  const hub = useWorkspaceHub();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (resumption) => resume({ account, vault, hub }, resumption),
    onError: (error) => toast.error(error),
    onSettled: () => client.invalidateQueries({ queryKey: pauseKey }),
  });
}
