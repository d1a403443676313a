import { reworded } from '@glassine/core/activity/comments';
import { may } from '@glassine/core/rules/linkRights';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { classes } from '../kit/classes';
import { toast } from '../kit/toast';
import { senderOf, useLink } from '../link/useLink';
import { capitalised } from '../locales/capitalised';
import { comments as copy } from '#words/activityDialogs';
import { marks, versions } from '#words/review';
import { joinFacts } from '@glassine/core/joinFacts';
import { formatDateTime } from '#words/format';
import { litId, type Note } from '../review/thread';
import { CommentForm } from './CommentForm';
import { act, heldUpIds, picks } from './picks';
import { useGallery } from './useGallery';

interface Props {
  note: Note;
  pinNumber: number | undefined;
  isNew: boolean;
  isOnAnotherVersion: boolean;
}

function remove({ id: commentId, pin }: Note): void {
  // The sealed row, since a note holds its words in the clear.
  const comment = picks.value.comments.find(({ id }) => id === commentId);
  if (!comment) return;
  act({ id: crypto.randomUUID(), type: 'deleteComment', commentId, pin });
  const run = (): void => act({ id: crypto.randomUUID(), type: 'restoreComment', comment });
  toast(copy.deleted, { action: { label: copy.undo, run } });
}

export function Comment({ note, pinNumber, isNew, isOnAnotherVersion }: Props): JSX.Element {
  const { id: commentId, repliedBy, author, text } = note;
  const link = useLink();
  const { key } = useGallery();
  const [isEditing, setEditing] = useState(false);
  const isReply = repliedBy !== null;

  async function save(edited: string): Promise<void> {
    const bodyEnc = await reworded(link.cipher, key, note, edited);
    act({ id: crypto.randomUUID(), type: 'editComment', commentId, bodyEnc });
    setEditing(false);
  }

  if (isEditing) {
    const editing = { text: text ?? '', onCancel: () => setEditing(false) };
    return (
      <li>
        <CommentForm draftKey={commentId} editing={editing} onSend={save} />
      </li>
    );
  }
  return (
    <li
      id={`comment-${commentId}`}
      class={classes(
        'comment',
        isReply && 'comment-reply',
        pinNumber !== undefined && litId.value === commentId && 'comment-lit',
      )}
      onPointerEnter={() => (litId.value = commentId)}
    >
      <p class="detail wrapping">
        {pinNumber && (
          <span
            class={classes('pin', isOnAnotherVersion && 'pin-elsewhere')}
            role="img"
            aria-label={marks.pin(pinNumber)}
          >
            {pinNumber}
          </span>
        )}
        <bdi>{isReply ? repliedBy || capitalised(senderOf(link)) : copy.author(author)}</bdi>
        {isNew && <span class="comment-new">{copy.unread}</span>}
        {joinFacts(
          heldUpIds.value.has(commentId) ? copy.waiting : formatDateTime(note.createdAt),
          note.editedAt !== null && copy.edited,
          !note.isShared && may(link.rights, 'sharedComments') && copy.private,
          isOnAnotherVersion && versions.noteOn(note.version),
        )}
      </p>
      <p class="comment-text" dir="auto">
        {text === null ? copy.unreadable : text}
      </p>
      {!isReply && author === null && (
        <div class="comment-actions">
          <button type="button" onClick={() => setEditing(true)}>
            {copy.edit}
          </button>
          <button type="button" onClick={() => remove(note)}>
            {copy.delete}
          </button>
        </div>
      )}
    </li>
  );
}
