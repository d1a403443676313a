import type { Item } from '@glassine/core/library/item';
import { EVERY_PHOTO } from '@glassine/core/review/photoView';
import { useRoute } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Pending } from '../../../components/feedback/Pending';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useViewerList } from '../../../state/viewer/tiles';
import { space, useIsWide } from '../../../theme';
import { DragBadge } from '../../library/desktop/DragBadge';
import { useItemDrag, useScrollWhileDragging } from '../../library/desktop/useItemDrag';
import type { CellState } from '../../library/grid/cellControls';
import { gridRows, measureGrid, type Grid, type GridRow } from '../../library/grid/gridRows';
import { GridRowView } from '../../library/grid/GridRowView';
import { GridSkeleton } from '../../library/grid/GridSkeleton';
import { dropMark } from '../../uploads/DropZone';
import { AttachedReleases } from '../../signatures/attached/AttachedReleases';
import type { GalleriesParams } from '../routes';
import { PhotosHeading } from './PhotosHeading';
import { SectionHeading } from './SectionHeading';
import { usePhotoActions } from './usePhotoActions';
import { usePhotoControls } from './usePhotoControls';
import type { Photos, ShownSection } from './usePhotos';

type Line = (GridRow | { key: string; shape: 'heading' }) & { section: ShownSection };

function linesOf(section: ShownSection, grid: Grid): Line[] {
  const { name, files } = section;
  const rows = gridRows(files, 'grid', grid).map((row) => ({
    ...row,
    section,
    key: `${row.key} ${name}`,
  }));
  return name ? [{ key: `heading ${name}`, shape: 'heading', section }, ...rows] : rows;
}

function Placeholder({
  photos: { editor, query, isLoaded, isFilling, review, setErrand },
  grid,
  hasEnded,
}: {
  photos: Photos;
  grid: Grid;
  hasEnded: boolean;
}): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'photos' });
  const { t: tView } = useTranslation('review', { keyPrefix: 'view' });
  if (!isLoaded)
    return query.error ? <Pending query={query} /> : <GridSkeleton track={grid.tile} />;
  if (!review.isAsArranged) {
    const showAll = { label: tView('showAll'), onPress: () => review.setView(EVERY_PHOTO) };
    return <EmptyState icon="filter" title={tView('emptyTitle')} action={showAll} />;
  }
  if (isFilling)
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={t('fillingTitle')}
        message={t('fillingMessage')}
      />
    );
  const add = { label: t('add'), onPress: () => setErrand({ kind: 'add' }) };
  return (
    <EmptyState
      icon="images-outline"
      title={t(hasEnded ? 'endedTitle' : 'emptyTitle')}
      {...(editor.canEdit && {
        message: t(hasEnded ? 'endedMessage' : 'emptyMessage'),
        action: add,
      })}
    />
  );
}

export function PhotosTab({ photos, hasEnded }: { photos: Photos; hasEnded: boolean }): ReactNode {
  const { editor, review, selection, errand, query } = photos;
  const { sections, files } = review;
  const { width, side } = useScreenLayout();
  const isWide = useIsWide();
  const galleryId = (useRoute().params as GalleriesParams['Gallery'] | undefined)?.id ?? null;
  const { list, showRow } = useViewerList<Line>();
  const grid = useMemo(() => measureGrid(width, side, isWide), [width, side, isWide]);
  const lines = useMemo(
    () => sections.flatMap((section) => linesOf(section, grid)),
    [sections, grid],
  );
  const { menuFor, putAt } = usePhotoActions(photos);
  const selectionMenu = menuFor(selection.items);
  const drag = useItemDrag({
    isOn: editor.canEdit && !errand && review.isAsArranged,
    items: files,
    selection,
    targetAt: ({ itemId }) => itemId,
    onDrop: (items, targetId) => targetId && putAt(items, targetId),
  });
  useScrollWhileDragging(list, drag);

  const controls = usePhotoControls(photos, (fileId) => {
    const index = lines.findIndex(
      (line) => line.shape !== 'heading' && line.items.some(({ id }) => id === fileId),
    );
    showRow(index);
  });
  const stateOf = ({ id }: Item): CellState => ({
    selected: selection.isActive ? selection.has(id) : undefined,
    menu: selection.has(id) ? selectionMenu : undefined,
    isHidden: photos.hiding.fileIds.has(id),
    tally: review.tallyOf(id),
    lit: id === drag?.targetId,
  });

  return (
    <>
      <ScreenList
        ref={list}
        bleed
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ shape }) => shape}
        renderItem={({ item: line }) => (
          <View {...dropMark(line.section.name)}>
            {line.shape === 'heading' ? (
              <SectionHeading photos={photos} section={line.section} />
            ) : (
              <GridRowView row={line} grid={grid} controls={controls} stateOf={stateOf} />
            )}
          </View>
        )}
        onRefresh={() => query.refetch({ throwOnError: true })}
        ListHeaderComponent={
          <>
            <AttachedReleases
              id={galleryId}
              style={{ paddingHorizontal: side, paddingBottom: space.sm }}
            />
            <PhotosHeading photos={photos} />
          </>
        }
        ListEmptyComponent={<Placeholder photos={photos} grid={grid} hasEnded={hasEnded} />}
      />
      {drag && <DragBadge drag={drag} />}
    </>
  );
}
