import type { Gallery } from '@glassine/core/galleries/gallery';
import { isFile } from '@glassine/core/library/item';
import { retouchList, type RetouchItem } from '@glassine/core/review/retouchList';
import { isNote } from '@glassine/core/review/threads';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/content/Card';
import { CheckboxFace } from '../../components/controls/Checkbox';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { Page } from '../../components/screen/Page';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAgo, joinFacts } from '../../locales/format';
import type { ScreenProps } from '../../navigation/types';
import { useResolved, type OpenedComment } from '../../state/activity/comments';
import { useClients } from '../../state/activity/useClients';
import { useArrangement } from '../../state/galleries/useGalleries';
import { useItem } from '../../state/library/useLibrary';
import { useOpenThreads } from '../../state/review/queries';
import { useScreenRow } from '../../state/workspaces/useRows';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { radius, size, space, useIsWide } from '../../theme';
import { authorOf, describeVersion } from '../activity/Comment';
import type { ActivityParams } from '../activity/routes';
import { useMayAnswer } from '../activity/useMayAnswer';
import { useOpenPhoto } from '../activity/useOpenPhoto';
import { PinnedPicture, PinNumber } from './Pins';

interface NoteProps {
  gallery: Gallery;
  note: OpenedComment;
  pinNumber: number | undefined;
  onTick(note: OpenedComment, untick: () => void): void;
}

function Note({ gallery, note, pinNumber, onTick }: NoteProps): ReactNode {
  const { t } = useTranslation('activity');
  const clients = useClients(gallery.id);
  const [isDone, setDone] = useResolved(gallery.id, note);
  const words = (
    <>
      <Stack grow gap="xxs">
        <Text color={isDone ? 'faint' : 'text'} style={isDone && styles.done}>
          {note.text ?? t('comments.unreadable')}
        </Text>
        <Text variant="detail" color="faint">
          {joinFacts(authorOf(note, clients), formatAgo(note.createdAt))}
        </Text>
      </Stack>
      {pinNumber !== undefined && <PinNumber number={pinNumber} faint={isDone} />}
    </>
  );

  function toggle(): void {
    setDone(!isDone);
    if (!isDone) onTick(note, () => setDone(false));
  }

  return useMayAnswer(gallery.workspaceId) ? (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      haptic="selection"
      onPress={toggle}
      style={styles.note}
    >
      <CheckboxFace value={isDone} />
      {words}
    </Touchable>
  ) : (
    <Stack style={styles.note}>{words}</Stack>
  );
}

interface ItemProps extends Pick<NoteProps, 'gallery' | 'onTick'> {
  item: RetouchItem;
  onOpen(): void;
}

function PhotoNotes({
  item: { fileId, versionId, notes, pins },
  onOpen,
  ...props
}: ItemProps): ReactNode {
  const { t } = useTranslation('review');
  const isWide = useIsWide();
  const { workspaceId } = props.gallery;
  const name = useItem(fileId, workspaceId)?.name ?? '';
  const version = useItem(versionId, workspaceId);
  return (
    <Card style={[styles.card, isWide && styles.sideBySide]}>
      {isFile(version) && (
        <Touchable
          aria-label={t('retouch.show', { name })}
          onPress={onOpen}
          style={isWide && styles.half}
        >
          <PinnedPicture opensViewer file={version} pins={pins} />
        </Touchable>
      )}
      <Stack gap="sm" grow={isWide}>
        <Text role="heading" aria-level={2} variant="rowTitle">
          {joinFacts(name, versionId !== fileId && notes[0] && describeVersion(notes[0]))}
        </Text>
        {notes.map((note) => (
          <Note
            key={note.id}
            note={note}
            pinNumber={pins.find(({ id }) => id === note.id)?.number}
            {...props}
          />
        ))}
      </Stack>
    </Card>
  );
}

function RetouchList({ open, gallery }: { open: OpenWorkspace; gallery: Gallery }): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const openPhoto = useOpenPhoto();
  const arrangement = useArrangement(open, gallery.id);
  const threads = useOpenThreads(gallery);
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string>>(new Set());
  const items = useMemo(
    () =>
      arrangement.data && threads.data && retouchList(arrangement.data, threads.data, tickedIds),
    [arrangement.data, threads.data, tickedIds],
  );

  /** A ticked note stays in view until its photo has no open one left. */
  function onTick({ id, photoId }: OpenedComment, untick: () => void): void {
    setTickedIds(new Set([...tickedIds, id]));
    const isLeft = (other: OpenedComment): boolean =>
      other.photoId === photoId && other.id !== id && isNote(other) && other.resolvedAt === null;
    if (!threads.data?.comments.some(isLeft))
      toast.success(t('retouch.photoDone'), {
        action: { label: t('common:undo'), onPress: untick },
      });
  }

  const empty = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={t('retouch.emptyTitle')}
      message={t('retouch.emptyMessage')}
    />
  );
  return (
    <ScreenList
      data={items ?? []}
      keyExtractor={({ photoId, versionId }) => photoId + versionId}
      onRefresh={() => threads.refetch({ throwOnError: true })}
      ListEmptyComponent={items ? empty : <Pending query={threads.data ? arrangement : threads} />}
      renderItem={({ item }) => (
        <PhotoNotes
          gallery={gallery}
          item={item}
          onTick={onTick}
          onOpen={() =>
            openPhoto(gallery, { photos: items ?? [], photoId: item.photoId, withThread: true })
          }
        />
      )}
    />
  );
}

/** A gallery's open notes by photo, with their pins, to tick off. */
export function RetouchScreen({ route }: ScreenProps<ActivityParams['Retouch']>): ReactNode {
  const { t } = useTranslation('review');
  const gallery = useScreenRow('galleries', route.params.id, 'gallery');
  const open = useWorkspaceHub().open(gallery.data?.workspaceId ?? '');
  return gallery.data && open ? (
    <Screen title={t('retouch.title')}>
      <RetouchList open={open} gallery={gallery.data} />
    </Screen>
  ) : (
    <Page title={t('retouch.title')}>
      <Pending query={gallery} />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  sideBySide: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1 },
  note: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.tile,
  },
  done: { textDecorationLine: 'line-through' },
});
