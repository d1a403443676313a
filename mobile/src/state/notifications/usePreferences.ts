import {
  changePreferences,
  readPreferences,
  type NotificationPreferences,
} from '@glassine/core/api/contracts/notifications';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '../../components/feedback/toast';
import { useAccount } from '../accounts/useAccount';

type Change = Partial<NotificationPreferences>;

const queryKey = ['notificationPreferences'];

export function usePreferences(): UseQueryResult<NotificationPreferences> {
  const { api } = useAccount();
  return useQuery({ queryKey, queryFn: () => api.call(readPreferences) });
}

export function useChangePreferences(): (change: Change) => void {
  const { api } = useAccount();
  const client = useQueryClient();
  return useMutation({
    scope: { id: 'notificationPreferences' },
    mutationFn: (body: Change) => api.call(changePreferences, { body }),
    onMutate(change) {
      const before = client.getQueryData<NotificationPreferences>(queryKey);
      client.setQueryData(queryKey, before && { ...before, ...change });
      return before;
    },
    onError(error, _change, before) {
      client.setQueryData(queryKey, before);
      toast.error(error);
    },
  }).mutate;
}
