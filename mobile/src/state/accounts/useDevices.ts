import { listDevices, signOutDevice, type Device } from '@glassine/core/api/contracts/accounts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from './useAccount';

const queryKey = ['devices'];

export function useDevices(): UseQueryResult<Device[]> {
  const { api } = useAccount();
  return useQuery({ queryKey, queryFn: async () => (await api.call(listDevices)).devices });
}

export function useSignOutDevice(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.call(signOutDevice, { params: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
