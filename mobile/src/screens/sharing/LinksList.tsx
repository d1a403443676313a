import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { dateOrder, linkState, nameOrder } from '@glassine/core/clients/listing';
import { isAtLeast } from '@glassine/core/rules/roles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupCell } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { ScreenList } from '../../components/screen/ScreenList';
import { useIsArchived } from '../../state/clients/useClientIndex';
import { useLinks, type SentLink } from '../../state/sharing/useLinks';
import { useShare } from '../../state/sharing/useShare';
import { useAttempt } from '../../state/useAttempt';
import { useWorkspace, useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { ClientsFrame } from '../clients/ClientsFrame';
import { useListing } from '../clients/useListing';
import { ItemPickerSheet } from '../library/ItemPickerSheet';
import { LinkRow } from './LinkRow';

export function LinksList(): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'list' });
  const query = useLinks();
  const share = useShare();
  const attempt = useAttempt();
  const [picking, setPicking] = useState(false);
  const hub = useWorkspaceHub();
  const isArchived = useIsArchived();
  const now = Date.now();
  const titleOf = ({ workspaceId, firstTargetId: id, deletedName }: SentLink): string =>
    hub.rows(workspaceId)?.get('galleries', id)?.title ??
    hub.open(workspaceId)?.library.get(id)?.name ??
    deletedName ??
    '';
  const {
    shown: links,
    controls,
    allArchived,
  } = useListing<SentLink>('links', query.all, {
    stateOf: (link) => (isArchived(link) ? 'archived' : linkState(link, now)),
    orders: {
      name: (link) => nameOrder(titleOf(link)),
      ending: ({ revokedAt, expiresAt }) => dateOrder(revokedAt ?? expiresAt, now),
    },
  });
  const create = isAtLeast(useWorkspace().role, 'editor')
    ? { label: t('create'), onPress: () => attempt(() => setPicking(true)) }
    : undefined;

  return (
    <ClientsFrame segment="links" create={query.all.length > 0 ? create : undefined}>
      <ScreenList
        data={links}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={links.length}>
            {isReadable(item) ? (
              <LinkRow link={item} />
            ) : (
              <UnreadableRow reason={item.unreadable} />
            )}
          </GroupCell>
        )}
        onRefresh={query.refetch}
        ListHeaderComponent={controls}
        ListEmptyComponent={
          allArchived ??
          (query.data ? (
            <EmptyState
              icon="link-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={create}
            />
          ) : (
            <Pending query={query} />
          ))
        }
      />
      <ItemPickerSheet
        multiple
        allowFolders
        visible={picking}
        title={t('pick')}
        onPick={(items) => share(items)}
        onClose={() => setPicking(false)}
      />
    </ClientsFrame>
  );
}
