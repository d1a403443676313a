import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { dateOrder, nameOrder } from '@glassine/core/clients/listing';
import type { FileRequest } from '@glassine/core/requests/fileRequest';
import { isAtLeast } from '@glassine/core/rules/roles';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupCell } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { ScreenList } from '../../components/screen/ScreenList';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsArchived } from '../../state/clients/useClientIndex';
import { useRequests } from '../../state/requests/queries';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { ClientsFrame } from '../clients/ClientsFrame';
import { useListing } from '../clients/useListing';
import { NewRequestSheet } from './NewRequestSheet';
import { RequestRow } from './RequestRow';

export function RequestsList(): ReactNode {
  const { t } = useTranslation('requests');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const query = useRequests();
  const [isCreating, setCreating] = useState(false);
  const isArchived = useIsArchived();
  const {
    shown: requests,
    controls,
    allArchived,
  } = useListing<FileRequest>('requests', query.all, {
    stateOf: (request) => (isArchived(request) ? 'archived' : request.status),
    orders: {
      name: ({ title }) => nameOrder(title),
      ending: ({ expiresAt }) => dateOrder(expiresAt, Date.now()),
    },
  });
  const canEdit = isAtLeast(workspace.role, 'editor');
  const create = { label: t('create'), onPress: () => setCreating(true) };
  const open = (id: string): void => navigation.navigate('FileRequest', { id });

  function whenEmpty(): ReactElement {
    const icon = 'download-outline';
    if (!canEdit)
      return <EmptyState icon={icon} title={t('viewer.title')} message={t('viewer.message')} />;
    if (!query.data) return <Pending query={query} />;
    return (
      <EmptyState
        icon={icon}
        title={t('empty.title')}
        message={t('empty.message')}
        action={create}
      />
    );
  }

  return (
    <ClientsFrame segment="requests" create={canEdit && query.all.length > 0 ? create : undefined}>
      <ScreenList
        data={requests}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        ListHeaderComponent={controls}
        ListEmptyComponent={allArchived ?? whenEmpty()}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={requests.length}>
            {isReadable(item) ? (
              <RequestRow request={item} onPress={() => open(item.id)} />
            ) : (
              <UnreadableRow reason={item.unreadable} />
            )}
          </GroupCell>
        )}
      />
      <NewRequestSheet
        key={workspace.id}
        visible={isCreating}
        onClose={() => setCreating(false)}
        onCreated={open}
      />
    </ClientsFrame>
  );
}
