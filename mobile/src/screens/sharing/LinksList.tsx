import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { isAtLeast } from '@glassine/core/rules/roles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupCell } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { ScreenList } from '../../components/screen/ScreenList';
import { useLinks } from '../../state/sharing/useLinks';
import { useShare } from '../../state/sharing/useShare';
import { useAttempt } from '../../state/useAttempt';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { ClientsFrame } from '../clients/ClientsFrame';
import { ItemPickerSheet } from '../library/ItemPickerSheet';
import { LinkFilter, passes, type Filter } from './LinkFilter';
import { LinkRow } from './LinkRow';

export function LinksList(): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'list' });
  const query = useLinks();
  const share = useShare();
  const attempt = useAttempt();
  const [picking, setPicking] = useState(false);
  const [asked, setFilter] = useState<Filter>('all');
  const all = query.data ?? [];
  const filter = all.some((link) => passes(link, asked)) ? asked : 'all';
  const links = filter === 'all' ? query.all : all.filter((link) => passes(link, filter));
  const create = isAtLeast(useWorkspace().role, 'editor')
    ? { label: t('create'), onPress: () => attempt(() => setPicking(true)) }
    : undefined;

  return (
    <ClientsFrame segment="links" create={links.length > 0 ? create : undefined}>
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
        ListHeaderComponent={<LinkFilter links={all} value={filter} onChange={setFilter} />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="link-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={create}
            />
          ) : (
            <Pending query={query} />
          )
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
