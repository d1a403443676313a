import { withFile } from '@glassine/core/activity/pickedPhotos';
import { compareSelections } from '@glassine/core/activity/selectionRules';
import type { ClientPicks } from '@glassine/core/api/contracts/activity';
import type { SelectionRow } from '@glassine/core/api/contracts/clientActions';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { ScreenList } from '../../components/screen/ScreenList';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../locales/format';
import { useCommentText } from '../../state/activity/comments';
import { useLibrary } from '../../state/library/useLibrary';
import { useViewerList } from '../../state/viewer/tiles';
import { space, useIsWide } from '../../theme';
import { describeSize } from './describeEntry';
import { PickedTile, type Picked } from './PickedTile';
import { useOpenPhoto } from './useOpenPhoto';

interface Props {
  gallery: Gallery;
  picks: ClientPicks;
  /** Without one, the grid shows the favourites. */
  selection: SelectionRow | undefined;
}

function toTiles(picks: ClientPicks, selection: SelectionRow | undefined): Picked[] {
  const commented = new Set(picks.comments.map(({ photoId }) => photoId));
  const tile = (photoId: string, change?: Picked['change']): Picked => ({
    ...withFile(picks, photoId),
    change,
    hasComments: commented.has(photoId),
  });
  if (!selection) return picks.hearts.map((photoId) => tile(photoId));

  const changes = compareSelections(
    (picks.selections[1] ?? selection).photoIds,
    selection.photoIds,
  );
  const added = new Set(changes.added);
  return [
    ...selection.photoIds.map((photoId) => tile(photoId, added.has(photoId) ? 'added' : undefined)),
    ...changes.removed.map((photoId) => tile(photoId, 'removed')),
  ];
}

function SelectionSummary({
  gallery,
  picks,
  selection,
}: Props & { selection: SelectionRow }): ReactNode {
  const { t } = useTranslation('activity');
  const library = useLibrary(gallery.workspaceId);
  const note = useCommentText(gallery, selection);
  const changes =
    picks.selections[1] && compareSelections(picks.selections[1].photoIds, selection.photoIds);
  const missing = selection.photoIds.filter(
    (id) => library.get(withFile(picks, id).fileId)?.deletedAt !== null,
  ).length;
  return (
    <Stack style={styles.summary}>
      <Card>
        <Stack gap="xxs">
          <Text variant="headline">
            {describeSize(selection.photoIds.length, gallery.selectionMax)}
          </Text>
          <Text variant="detail" color="faint">
            {t('picks.sent', { when: formatDateTime(selection.createdAt) })}
          </Text>
        </Stack>
        {note ? <Text selectable>“{note}”</Text> : null}
        {changes && (
          <Text color="muted">
            {t('picks.changes', { added: changes.added.length, removed: changes.removed.length })}
          </Text>
        )}
      </Card>
      {selection.reopenedAt !== null && (
        <Banner icon="lock-open-outline" message={t('picks.waiting')} />
      )}
      {library.isComplete && missing > 0 && (
        <Banner
          tone="warning"
          icon="trash-outline"
          message={t('picks.missing', { count: missing })}
        />
      )}
    </Stack>
  );
}

export function PicksGrid({ gallery, picks, selection }: Props): ReactNode {
  const { t } = useTranslation('activity');
  const { side } = useScreenLayout();
  const openPhoto = useOpenPhoto();
  const { list, showRow } = useViewerList<Picked>();
  const tiles = useMemo(() => toTiles(picks, selection), [picks, selection]);
  const open = ({ photoId, hasComments }: Picked): void =>
    openPhoto(gallery, { photos: tiles, photoId, withThread: hasComments, onShow: showRow });

  return (
    <ScreenList
      ref={list}
      data={tiles}
      numColumns={useIsWide() ? 5 : 3}
      keyExtractor={({ photoId }) => photoId}
      contentContainerStyle={{ paddingHorizontal: side - space.xs }}
      ListHeaderComponent={
        selection && <SelectionSummary gallery={gallery} picks={picks} selection={selection} />
      }
      ListEmptyComponent={
        <EmptyState icon="heart-outline" tone="heart" title={t('picks.noFavourites')} />
      }
      renderItem={({ item }) => (
        <PickedTile {...item} workspaceId={gallery.workspaceId} onPress={() => open(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: space.xs, marginBottom: space.md },
});
