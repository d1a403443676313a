import { MARKER_STORAGE_KEY, markLink } from '@glassine/core/activity/ownerMarker';
import { readOwnerMarker } from '@glassine/core/api/contracts/activity';
import { isApiError, isTemporary } from '@glassine/core/api/errors';
import type { Api } from '@glassine/core/api/transport/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { toast } from '../../components/feedback/toast';
import { useServices } from '../../services/useServices';
import { useAccount } from '../accounts/useAccount';

async function fetchMarker(api: Api): Promise<string> {
  const { marker } = await api.call(readOwnerMarker);
  // In a browser this is `localStorage`, where the portal finds it however a link is opened.
  await AsyncStorage.setItem(MARKER_STORAGE_KEY, marker);
  return marker;
}

/** Fetches the marker, and leaves it on the device for links that are opened from elsewhere. */
export function useOwnerMarker(): string | undefined {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['ownerMarker'],
    queryFn: () => fetchMarker(api),
    staleTime: Infinity,
    // Until it comes, this browser counts as a client's. Reconnecting fetches it too.
    retry: (_, error) => isTemporary(error) && !isApiError(error, 'offline'),
  }).data;
}

/** Opens a link in a browser without it counting as the client's open. */
export function useOpenAsOwner(): (url: string) => void {
  const { api } = useAccount();
  const { openUrl } = useServices();
  const marker = useOwnerMarker();
  const open = async (url: string): Promise<void> =>
    openUrl(markLink(url, marker ?? (await fetchMarker(api))));
  return (url) => void open(url).catch(toast.error);
}
