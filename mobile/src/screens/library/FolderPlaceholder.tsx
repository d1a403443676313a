import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { LibraryLayout } from '../../state/library/viewSlice';
import { useUploads } from '../../state/uploads/useUploads';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import type { Grid } from './grid/gridRows';
import { GridSkeleton } from './grid/GridSkeleton';
import { LibraryPending } from './LibraryPending';
import type { ShownFolder } from './shownFolder';

interface Props {
  folder: ShownFolder;
  grid: Grid;
  layout: LibraryLayout;
}

/** What a folder shows when it has no rows: it is loading, gone or empty. */
export function FolderPlaceholder({ folder, grid, layout }: Props): ReactNode {
  const { t } = useTranslation(['library', 'catalogue']);
  const uploads = useUploads();
  const destination = { workspaceId: useWorkspace().id, folderId: folder.id };

  if (!folder.items) {
    return layout === 'grid' ? (
      <LibraryPending skeleton={<GridSkeleton track={grid.tile} />} />
    ) : (
      <View style={{ paddingHorizontal: grid.line.side }}>
        <LibraryPending />
      </View>
    );
  }
  if (!folder.exists) {
    return (
      <EmptyState
        icon="folder-outline"
        tone="muted"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => folder.goTo(null) }}
      />
    );
  }
  if (folder.marks.found) {
    const action = {
      label: t('catalogue:marks.showAll'),
      onPress: () => folder.marks.setFilter({}),
    };
    return (
      <EmptyState icon="filter" tone="muted" title={t('catalogue:marks.none')} action={action} />
    );
  }
  const addPhotos = {
    label: t('empty.action'),
    onPress: () => uploads.pick('photos', destination),
  };
  return (
    <EmptyState
      icon="images-outline"
      title={t(folder.id === null ? 'empty.root' : 'empty.folder')}
      message={t(folder.canAdd ? 'empty.editor' : 'empty.viewer')}
      action={folder.canAdd ? addPhotos : undefined}
    />
  );
}
