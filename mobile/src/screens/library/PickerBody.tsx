import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Stack } from '../../components/Stack';
import { useLibrary } from '../../state/library/useLibrary';
import { size, space } from '../../theme';
import { Breadcrumbs } from './Breadcrumbs';
import { LibraryPending } from './LibraryPending';

interface Props {
  workspaceId: string | undefined;
  folderId: string | null;
  onOpen(folderId: string | null): void;
  action?: ReactNode;
  filters?: ReactNode;
  /** Shown in place of the list, when that has nothing in it. */
  emptyTitle: string | false;
  children: ReactNode;
}

/** What the two pickers share: the way back up, and the states of a folder that has no list yet. */
export function PickerBody({
  workspaceId,
  folderId,
  onOpen,
  action,
  filters,
  emptyTitle,
  children,
}: Props): ReactNode {
  const library = useLibrary(workspaceId);
  const empty = emptyTitle && (
    <EmptyState icon="folder-open-outline" tone="muted" title={emptyTitle} />
  );
  return (
    <>
      <Stack row style={[styles.padded, styles.bar]}>
        <Breadcrumbs path={library.path(folderId)} onOpen={onOpen} />
        {action}
      </Stack>
      {filters}
      {library.hasLoaded(folderId) ? (
        empty || children
      ) : (
        <View style={styles.padded}>
          <LibraryPending workspaceId={workspaceId} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg },
  bar: { minHeight: size.touch, justifyContent: 'space-between' },
});
