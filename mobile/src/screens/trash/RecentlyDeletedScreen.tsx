import { RETENTION_DAYS } from '@glassine/core/trash/retention';
import { originsOfDeleted } from '@glassine/core/trash/origins';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { MenuButton } from '../../components/controls/Menu';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOpenTab } from '../../navigation/useAppNavigation';
import type { MenuItem } from '../../services/types/views';
import { useLibrary } from '../../state/library/useLibrary';
import { useRefreshLibrary } from '../../state/library/useRefreshLibrary';
import { useWorkspaces } from '../../state/workspaces/useWorkspace';
import { space, useIsWide } from '../../theme';
import { LibraryPending } from '../library/LibraryPending';
import { WorkspaceSwitcher } from '../workspaces/WorkspaceSwitcher';
import { DeletedRow } from './DeletedRow';
import { sizeOf, useTrashActions } from './useTrashActions';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation('trash');
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const hasOtherWorkspaces = useWorkspaces().length > 1;
  const library = useLibrary();
  const deleted = library.isComplete ? library.deleted() : [];
  const origins = useMemo(() => originsOfDeleted(library), [library]);
  const actions = useTrashActions();
  const { restore, purge } = actions;

  const menu: MenuItem[] = [];
  if (restore)
    menu.push({
      label: t('restoreAll'),
      icon: 'arrow-undo-outline',
      onSelect: () => restore(deleted),
    });
  if (purge)
    menu.push({
      label: t('empty'),
      icon: 'trash-outline',
      destructive: true,
      onSelect: () => purge(deleted),
    });

  const header = (
    <Stack gap="sm" style={styles.header}>
      {hasOtherWorkspaces && !isWide && <WorkspaceSwitcher />}
      {deleted.length > 0 && (
        <Text variant="detail" color="muted">
          {t('note', { days: RETENTION_DAYS, size: sizeOf(deleted) })}
        </Text>
      )}
    </Stack>
  );
  const nothing = (
    <EmptyState
      icon="trash-outline"
      title={t('nothing.title')}
      message={t('nothing.message', { days: RETENTION_DAYS })}
      action={{ label: t('nothing.action'), onPress: () => openTab('Library') }}
    />
  );

  return (
    <Screen
      large={isWide}
      title={t('title')}
      actions={
        deleted.length > 0 &&
        restore && <MenuButton variant="glass" label={t('allItems')} items={menu} />
      }
    >
      <ScreenList
        data={deleted}
        keyExtractor={({ item }) => item.id}
        onRefresh={useRefreshLibrary()}
        ListHeaderComponent={header}
        ListEmptyComponent={library.isComplete ? nothing : <LibraryPending />}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={deleted.length}>
            <DeletedRow deleted={item} origin={origins.get(item.item.id)} {...actions} />
          </GroupCell>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-start',
    paddingHorizontal: space.xxs,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
