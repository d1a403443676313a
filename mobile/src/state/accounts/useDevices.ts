import type { Account } from '@glassine/core/accounts/account';
import {
  listDevices,
  signOutDevice,
  thisDeviceThenLatest,
  type Device,
} from '@glassine/core/api/contracts/accounts';
import { allPages } from '@glassine/core/api/contracts/paging';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSavedRead } from '../workspaces/useSavedRead';
import { useAccount } from './useAccount';

const queryKey = ['devices'];

async function read({ api }: Account): Promise<Device[]> {
  const devices = await allPages('devices', (query) => api.call(listDevices, { query }));
  return devices.sort(thisDeviceThenLatest);
}

export function useDevices(): UseQueryResult<Device[]> {
  const { userId: subjectId } = useAccount();
  const savedRead = useSavedRead();
  return useQuery({
    queryKey,
    queryFn: (query) => savedRead(query, { subjectId, name: 'devices', read }),
  });
}

export function useSignOutDevice(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.call(signOutDevice, { params: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
