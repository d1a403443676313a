import { bodyOf, commentBody } from '@glassine/core/activity/comments';
import { nextPin, pinNumbers } from '@glassine/core/review/marks';
import { may } from '@glassine/core/rules/linkRights';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { closeOutline, locationOutline, lockClosedOutline, peopleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { useLink } from '../link/useLink';
import { comments as copy } from '#words/activityDialogs';
import { marks } from '#words/review';
import { noteSeen } from '../review/followReview';
import '../review/Pins.css';
import { Verdicts } from '../review/ReviewActions';
import { draftMarkOn, isMarking, useThread } from '../review/thread';
import { unreadComments } from '../review/unseen';
import { isPhoto } from '../viewer/isPhoto';
import { Comment } from './Comment';
import { CommentForm } from './CommentForm';
import { act } from './picks';
import { useDraft } from './useDraft';
import { useGallery } from './useGallery';
import './CommentsPanel.css';

interface Props {
  file: SharedFile;
}

function MarkButton({ file }: Props): JSX.Element {
  const draft = draftMarkOn(file.id);
  const isIdle = !isMarking.value && !draft.value;
  useEffect(() => () => void (isMarking.value = false), []);

  function toggle(): void {
    isMarking.value = isIdle;
    draft.value = null;
  }

  return (
    <Button
      variant="plain"
      class="mark-button"
      icon={isIdle ? locationOutline : closeOutline}
      onClick={toggle}
    >
      {isIdle ? marks.add : marks[draft.value ? 'remove' : 'cancel']}
    </Button>
  );
}

function Composer({ file }: Props): JSX.Element {
  const { id: versionId, photoId } = file;
  const { cipher, rights } = useLink();
  const { key } = useGallery();
  // What was begun in private stays so, on another link or after this one starts to share.
  const [begunInPrivate, setBegunInPrivate] = useDraft(`private.${photoId}`);
  const isShared = may(rights, 'sharedComments') && !begunInPrivate;
  const thread = useThread(photoId);
  const root = useRef<HTMLDivElement>(null);
  const marking = isMarking.value;

  // Once the pin is placed, the words come next.
  useLayoutEffect(() => {
    const field = root.current?.querySelector('textarea');
    return marking ? () => field?.focus() : undefined;
  }, [marking]);

  async function send(text: string): Promise<void> {
    const [id, draft] = [crypto.randomUUID(), draftMarkOn(versionId)];
    const body = bodyOf(text, draft.value, nextPin(thread, versionId));
    const bodyEnc = await commentBody.seal(cipher, key, id, body);
    act({ id, type: 'comment', photoId, versionId, isShared, bodyEnc });
    draft.value = null;
    isMarking.value = false;
  }

  return (
    <div ref={root} class="comment-composer">
      <p class="comment-readers detail" aria-live="polite">
        <Icon
          icon={marking ? locationOutline : isShared ? peopleOutline : lockClosedOutline}
          size={16}
        />
        {marking ? (
          <>
            <span class="mark-hint">{marks.hint}</span>
            <span class="mark-keys">{marks.keys}</span>
          </>
        ) : (
          copy.readers[isShared ? 'shared' : 'private']
        )}
      </p>
      <CommentForm
        draftKey={photoId}
        onSend={send}
        onType={(text) => setBegunInPrivate(text && !isShared ? 'yes' : '')}
      >
        {isPhoto(file) && <MarkButton file={file} />}
      </CommentForm>
    </div>
  );
}

/** Reads a photo's comments, and gives the ids of those that were new, for as long as they show. */
function useNewIds(photoId: string): Set<string> {
  const [newIds] = useState(() => new Set<string>());
  const unread = unreadComments.value.filter((comment) => comment.photoId === photoId);
  for (const { id } of unread) newIds.add(id);
  useLayoutEffect(() => noteSeen(unread), [unread]);
  return newIds;
}

export function CommentsPanel({ file }: Props): JSX.Element {
  const thread = useThread(file.photoId);
  const numbers = pinNumbers(thread);
  const newIds = useNewIds(file.photoId);

  return (
    <>
      <div class="comment-thread" role="log" aria-label={copy.thread} tabIndex={0}>
        <div>
          <Verdicts file={file} />
          {thread.comments.length === 0 ? (
            <p class="muted">{copy.none}</p>
          ) : (
            <ol>
              {thread.comments.map((note) => (
                <Comment
                  key={note.id}
                  note={note}
                  pinNumber={numbers.get(note.id)}
                  isNew={newIds.has(note.id)}
                  isOnAnotherVersion={(note.versionId ?? file.id) !== file.id}
                />
              ))}
            </ol>
          )}
        </div>
      </div>
      <Composer file={file} />
    </>
  );
}
