import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsArchived } from '../../state/clients/useClientIndex';
import { useRequests } from '../../state/requests/queries';
import { RequestRow } from './RequestRow';

/** Keyed rows for Home's "Waiting on clients". */
export function useOpenRequestRows(): ReactElement[] {
  const navigation = useAppNavigation();
  const { data: requests = [] } = useRequests();
  const isArchived = useIsArchived();
  return requests
    .filter((request) => !isArchived(request))
    .filter(({ status, unreadableCount }) => status !== 'expired' || unreadableCount > 0)
    .map((request) => (
      <RequestRow
        key={request.id}
        request={request}
        onPress={() => navigation.navigate('FileRequest', { id: request.id })}
      />
    ));
}
