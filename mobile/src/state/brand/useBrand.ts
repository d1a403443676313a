import { loadBrand, saveBrand, type Brand } from '@glassine/core/brand/brand';
import { MINUTE } from '@glassine/core/clock';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';

const queryKey = ['brand'];

export function useBrand(): UseQueryResult<Brand> {
  const account = useAccount();
  return useQuery({ queryKey, queryFn: () => loadBrand(account), staleTime: MINUTE });
}

export function useSaveBrand(): UseMutationResult<void, Error, Brand> {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (brand) => saveBrand(account, brand),
    onSuccess: (_, brand) => queryClient.setQueryData(queryKey, brand),
  });
}
