import type { Library } from '@glassine/core/library/library';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/Stack';
import { useRefreshLibrary } from '../../state/library/useRefreshLibrary';
import { size, space } from '../../theme';
import { Breadcrumbs } from './Breadcrumbs';

interface Props {
  workspaceId: string | undefined;
  library: Library;
  folderId: string | null;
  onOpen(folderId: string | null): void;
  action?: ReactNode;
  /** Shown in place of the list, when that has nothing in it. */
  emptyTitle: string | false;
  children: ReactNode;
}

/** What the two pickers share: the way back up, and the states of a folder that has no list yet. */
export function PickerBody(props: Props): ReactNode {
  const { library, folderId, emptyTitle } = props;
  const refresh = useRefreshLibrary(props.workspaceId);

  function body(): ReactNode {
    if (library.hasLoaded(folderId)) {
      if (!emptyTitle) return props.children;
      return <EmptyState icon="folder-open-outline" tone="muted" title={emptyTitle} />;
    }
    if (library.error) {
      return <ErrorState error={library.error} onRetry={() => refresh().catch(toast.error)} />;
    }
    return (
      <View style={styles.padded}>
        <SkeletonRows />
      </View>
    );
  }

  return (
    <>
      <Stack row style={[styles.padded, styles.bar]}>
        <Breadcrumbs path={library.path(folderId)} onOpen={props.onOpen} />
        {props.action}
      </Stack>
      {body()}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg },
  bar: { minHeight: size.touch, justifyContent: 'space-between' },
});
