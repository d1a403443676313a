import type { Gallery } from '@glassine/core/galleries/gallery';
import type { FileItem } from '@glassine/core/library/item';
import {
  nextPin,
  pinNumbers,
  pinsOn,
  type Mark,
  type PinnedThread,
} from '@glassine/core/review/marks';
import { sharesComments, threadsOf, type Thread } from '@glassine/core/review/threads';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../components/feedback/Pending';
import { Icon, type IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { onSignOut } from '../../state/accounts/wipes';
import { useReadComments, useThreads, type OpenedComment } from '../../state/activity/comments';
import { clientName, useClients } from '../../state/activity/useClients';
import { useGalleryLinks } from '../../state/review/queries';
import type { ColorName } from '../../theme';
import { PhotoVerdicts } from '../review/Approval';
import { linkLabel } from '../sharing/describeRights';
import { useStage } from '../viewer/stageContext';
import { authorOf, Comment } from './Comment';
import { ReplyForm } from './ReplyForm';
import { useMayAnswer } from './useMayAnswer';

type DraftMarks = Partial<Record<string, Mark | null>>;

/** By version, then by thread. Like a reply's words, its pin survives a swipe to the next photo. */
const keptMarks = new Map<string, DraftMarks>();
onSignOut(() => keptMarks.clear());

/** Puts the version's pins on the picture, with those of the replies that are being written. */
function usePins(
  versionId: string,
  thread: PinnedThread | undefined,
): [DraftMarks, (threadKey: string, mark: Mark | null) => void] {
  const { showPins } = useStage().marking;
  const [drafts, setDrafts] = useState(() => keptMarks.get(versionId) ?? {});
  useEffect(() => {
    keptMarks.set(versionId, drafts);
    const unsent = Object.entries(drafts).flatMap(([id, mark]) =>
      mark ? { id, mark, number: 0 } : [],
    );
    showPins([...(thread ? pinsOn(thread, versionId) : []), ...unsent]);
    return () => showPins([]);
  }, [versionId, thread, drafts, showPins]);
  return [drafts, (threadKey, mark) => setDrafts((others) => ({ ...others, [threadKey]: mark }))];
}

function Line({
  icon,
  color,
  children,
}: {
  icon: IconName;
  color: ColorName;
  children: string;
}): ReactNode {
  return (
    <Stack row gap="sm">
      <Icon name={icon} size={16} color={color} />
      <Stack grow>
        <Text color="muted">{children}</Text>
      </Stack>
    </Stack>
  );
}

interface Props {
  gallery: Gallery;
  photoId: string;
  file: FileItem;
}

/** All that has been said of a photo, in one thread for each set of readers. */
export function PhotoThreads({ gallery, photoId, file }: Props): ReactNode {
  const { t } = useTranslation(['activity', 'review']);
  const clients = useClients(gallery.id);
  const sharing = useGalleryLinks(gallery.id).filter(sharesComments);
  const query = useThreads(gallery, photoId);
  const mayAnswer = useMayAnswer(gallery.workspaceId);
  const [marks, setMark] = usePins(file.id, query.data);
  const readComments = useReadComments(gallery.id, photoId);
  const isShown = query.data !== undefined;
  // Only on opening: what arrives at a screen that was left open must still notify.
  useEffect(() => {
    if (isShown) readComments();
  }, [isShown, readComments]);
  if (!query.data) return <Pending query={query} />;

  const { comments, heartedBy, hearts } = query.data;
  const numbers = pinNumbers(query.data);
  const pin = nextPin(query.data, file.id);

  function renderThread({ key, readers, comments: written }: Thread<OpenedComment>): ReactNode {
    const link = sharing.find(({ id }) => id === readers.sharedOn);
    const audience = link ? 'shared' : readers.visitorId ? 'private' : 'studio';
    const name = link ? linkLabel(link) : clientName(clients, readers.visitorId ?? null);
    if (written.length === 0 && !mayAnswer) return null;
    return (
      <Stack key={key} gap="sm">
        {written.length > 0 && (
          <Line icon={link ? 'people-outline' : 'lock-closed-outline'} color="muted">
            {t(`review:threads.${audience}`, { name })}
          </Line>
        )}
        {written.map((comment) => (
          <Comment
            key={comment.id}
            gallery={gallery}
            comment={comment}
            author={authorOf(comment, clients)}
            pinNumber={numbers.get(comment.id)}
            versionId={file.id}
          />
        ))}
        {mayAnswer && (
          <ReplyForm
            {...{ gallery, photoId, file, readers }}
            draftKey={key + photoId}
            isFirst={written.length === 0}
            label={t(`review:threads.write.${audience}`, { name })}
            sendLabel={t(`review:threads.send.${audience}`)}
            mark={marks[key] ?? null}
            pin={pin}
            onMark={(mark) => setMark(key, mark)}
          />
        )}
      </Stack>
    );
  }

  return (
    <Stack gap="lg">
      {hearts > 0 && (
        <Line icon="heart" color="heart">
          {t(heartedBy.length > 0 ? 'comments.heartedBy' : 'guests.hearted', {
            names: heartedBy.map((id) => clientName(clients, id)).join(', '),
            count: hearts - heartedBy.length,
          })}
        </Line>
      )}
      <PhotoVerdicts galleryId={gallery.id} photoId={photoId} />
      {comments.length === 0 && <Text color="muted">{t('comments.none')}</Text>}
      {threadsOf(
        comments,
        sharing.map(({ id }) => id),
      ).map(renderThread)}
    </Stack>
  );
}
