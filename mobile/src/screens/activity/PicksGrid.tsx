import { withFile } from '@glassine/core/activity/pickedPhotos';
import { compareSelections } from '@glassine/core/activity/selectionRules';
import type { ClientPicks } from '@glassine/core/api/contracts/activity';
import type { Choice } from '@glassine/core/api/contracts/choosing';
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
import { formatDateTime, joinFacts } from '../../locales/format';
import { useCommentText } from '../../state/activity/comments';
import { clientName, useClients } from '../../state/activity/useClients';
import { useLibrary } from '../../state/library/useLibrary';
import { useViewerList } from '../../state/viewer/tiles';
import { space, useIsWide } from '../../theme';
import { describeSize } from './describeEntry';
import { PickedTile, type Picked } from './PickedTile';
import { useOpenPhoto } from './useOpenPhoto';
import { photosOf } from './usePicksMenu';

interface Props {
  gallery: Gallery;
  picks: ClientPicks;
  /** Without one, the grid shows the favourites. */
  choice: Choice | undefined;
  onShowStanding(): void;
}

function toTiles(picks: ClientPicks, choice: Choice | undefined): Picked[] {
  const commented = new Set(picks.comments.map(({ photoId }) => photoId));
  const tile = (photoId: string, change?: Picked['change']): Picked => ({
    ...withFile(picks, photoId),
    change,
    hasComments: commented.has(photoId),
  });
  if (!choice) return picks.hearts.map((photoId) => tile(photoId));

  const photoIds = photosOf(choice);
  const changes = compareSelections(choice.selections[1]?.photoIds ?? photoIds, photoIds);
  const added = new Set(changes.added);
  return [
    ...photoIds.map((photoId) => tile(photoId, added.has(photoId) ? 'added' : undefined)),
    ...changes.removed.map((photoId) => tile(photoId, 'removed')),
  ];
}

function SelectionSummary({
  gallery,
  picks,
  choice,
  onShowStanding,
}: Props & { choice: Choice }): ReactNode {
  const { t } = useTranslation(['activity', 'galleries']);
  const [selection, previous] = choice.selections;
  const photoIds = photosOf(choice);
  const library = useLibrary(gallery.workspaceId);
  const note = useCommentText(gallery, selection);
  const changes = previous && compareSelections(previous.photoIds, photoIds);
  const missing = photoIds.filter(
    (id) => library.get(withFile(picks, id).fileId)?.deletedAt !== null,
  ).length;
  return (
    <Stack style={styles.summary}>
      <Card>
        <Stack gap="xxs">
          <Text variant="headline">
            {describeSize(photoIds.length, (choice.list ?? gallery).selectionMax)}
          </Text>
          <Text variant="detail" color="faint">
            {joinFacts(
              selection
                ? t('picks.sent', { when: formatDateTime(selection.createdAt) })
                : t('galleries:lists.unsent'),
              choice.isTogether && t('galleries:lists.together'),
            )}
          </Text>
        </Stack>
        {note ? <Text selectable>“{note}”</Text> : null}
        {changes && (
          <Text color="muted">
            {t('picks.changes', { added: changes.added.length, removed: changes.removed.length })}
          </Text>
        )}
      </Card>
      {choice.isSuperseded && (
        <Banner
          icon="time-outline"
          message={t('galleries:lists.superseded')}
          action={{ label: t('galleries:lists.showStanding'), onPress: onShowStanding }}
        />
      )}
      {!choice.isSuperseded && Boolean(selection?.reopenedAt) && (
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

export function PicksGrid(props: Props): ReactNode {
  const { gallery, picks, choice } = props;
  const clients = useClients(gallery.id);
  const { t } = useTranslation('activity');
  const { side } = useScreenLayout();
  const openPhoto = useOpenPhoto();
  const { list, showRow } = useViewerList<Picked>();
  const tiles = useMemo(() => toTiles(picks, choice), [picks, choice]);
  const pickers = useMemo(
    () =>
      new Map(
        choice?.isTogether
          ? choice.picked.map((pick) => [pick.photoId, clientName(clients, pick.visitorId)])
          : [],
      ),
    [choice, clients],
  );
  const open = ({ photoId, hasComments }: Picked): void =>
    openPhoto(gallery, { photos: tiles, photoId, withThread: hasComments, onShow: showRow });

  return (
    <ScreenList
      ref={list}
      data={tiles}
      numColumns={useIsWide() ? 5 : 3}
      keyExtractor={({ photoId }) => photoId}
      contentContainerStyle={{ paddingHorizontal: side - space.xs }}
      ListHeaderComponent={choice && <SelectionSummary {...props} choice={choice} />}
      ListEmptyComponent={
        <EmptyState icon="heart-outline" tone="heart" title={t('picks.noFavourites')} />
      }
      renderItem={({ item }) => (
        <PickedTile
          {...item}
          note={pickers.get(item.photoId)}
          workspaceId={gallery.workspaceId}
          onPress={() => open(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: space.xs, marginBottom: space.md },
});
