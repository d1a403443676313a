import type { Item } from '@glassine/core/library/item';
import { EVERY_PHOTO } from '@glassine/core/review/photoView';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Pending } from '../../../components/feedback/Pending';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useAppSelector } from '../../../state/store';
import { space, useIsWide } from '../../../theme';
import { DragBadge } from '../../library/desktop/DragBadge';
import { useScrollWhileDragging } from '../../library/desktop/useItemDrag';
import type { CellState } from '../../library/grid/cellControls';
import { measureGrid, type Grid } from '../../library/grid/gridRows';
import { GridRowView, rowKey } from '../../library/grid/GridRowView';
import { GridSkeleton } from '../../library/grid/GridSkeleton';
import { useBringIntoView } from '../../library/grid/useBringIntoView';
import { dropMark } from '../../uploads/DropZone';
import { AttachedReleases } from '../../signatures/attached/AttachedReleases';
import { isHeading, photoLines, type PhotoLine } from './photoLines';
import { FolderNotice } from '../folder/FolderNotice';
import { PhotosHeading } from './PhotosHeading';
import { SectionHeading } from './SectionHeading';
import { SECTION_LIST_WIDTH, SectionList } from './SectionList';
import { usePhotoActions } from './usePhotoActions';
import { usePhotoControls } from './usePhotoControls';
import { usePhotoDrag, usePhotoKeys } from './usePhotoDesktop';
import type { Photos } from './usePhotos';
import { usePlaceInList } from './usePlaceInList';

function Placeholder({
  photos: { editor, query, isLoaded, isFilling, review, setOpenStep },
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
  const add = { label: t('add'), onPress: () => setOpenStep({ kind: 'add' }) };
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

interface Props {
  photos: Photos;
  hasEnded: boolean;
  sectionId: string | undefined;
}

export function PhotosTab({ photos, hasEnded, sectionId }: Props): ReactNode {
  const { gallery, review, selection, query } = photos;
  const { side, ...screen } = useScreenLayout();
  const isWide = useIsWide();
  const { photoSize, showsNames } = useAppSelector((state) => state.libraryView);
  const listsSections = isWide && photos.sections.some(({ name }) => name);
  const width = screen.width - (listsSections ? SECTION_LIST_WIDTH : 0);
  const grid = useMemo(() => measureGrid(width, side, isWide), [width, side, isWide]);
  const lines = useMemo(
    () => photoLines(review.sections, { ...grid.tile, width, isWide, photoSize }),
    [review.sections, grid, width, isWide, photoSize],
  );

  const list = useRef<FlashListRef<PhotoLine>>(null);
  const bringIntoView = useBringIntoView(list, lines);
  const place = usePlaceInList(list, lines, `${photoSize} ${showsNames} ${width}`);
  const controls = usePhotoControls(photos, showPhoto);
  const selectionMenu = usePhotoActions(photos).menuFor(selection.items);
  const drag = usePhotoDrag(photos);
  useScrollWhileDragging(list, drag);
  usePhotoKeys(photos, lines, showPhoto);

  function showPhoto(fileId: string): void {
    place.letGo();
    bringIntoView(fileId);
  }

  function goTo(sectionName: string): void {
    review.setView(EVERY_PHOTO);
    place.goTo(sectionName);
  }

  const firstName =
    sectionId && photos.isLoaded && gallery.outline.find(({ id }) => id === sectionId)?.name;
  const start = useEffectEvent(goTo);
  useEffect(() => (firstName ? start(firstName) : undefined), [firstName]);

  const stateOf = ({ id }: Item): CellState => ({
    selected: selection.isActive ? selection.has(id) : undefined,
    menu: selection.has(id) ? selectionMenu : undefined,
    isHidden: photos.hiding.fileIds.has(id),
    tally: review.tallyOf(id),
    isNamed: showsNames,
    lit: id === drag?.targetId,
  });

  return (
    <View style={styles.beside}>
      {listsSections && (
        <SectionList
          sections={photos.sections}
          current={review.isAsArranged ? place.current : undefined}
          drag={drag}
          onOpen={goTo}
        />
      )}
      <ScreenList
        ref={list}
        bleed
        data={lines}
        keyExtractor={rowKey}
        getItemType={(line) => (isHeading(line) ? 'heading' : 'photos')}
        renderItem={({ item: line }) => (
          <View {...dropMark(line.section.name)}>
            {isHeading(line) ? (
              <SectionHeading photos={photos} section={line.section} />
            ) : (
              <GridRowView row={line} grid={grid} controls={controls} stateOf={stateOf} />
            )}
          </View>
        )}
        // Rows differ in height, and those above are only estimated until they are drawn.
        maintainVisibleContentPosition={{ disabled: false }}
        onScroll={place.onScroll}
        onScrollBeginDrag={place.letGo}
        onRefresh={() => query.refetch({ throwOnError: true })}
        ListHeaderComponent={
          <>
            <AttachedReleases
              id={gallery.id}
              style={{ paddingHorizontal: side, paddingBottom: space.sm }}
            />
            <FolderNotice photos={photos} />
            <PhotosHeading photos={photos} onGoTo={goTo} />
          </>
        }
        ListEmptyComponent={<Placeholder photos={photos} grid={grid} hasEnded={hasEnded} />}
      />
      {drag && <DragBadge drag={drag} />}
    </View>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1, flexDirection: 'row' } });
