import type { CommentRow } from '@glassine/core/api/contracts/clientActions';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { classes } from '../kit/classes';
import { toast } from '../kit/toast';
import { senderOf, useLink } from '../link/useLink';
import { capitalised } from '../locales/capitalised';
import { comments as copy } from '../locales/en/activityDialogs';
import { formatDateTime } from '../locales/format';
import { CommentForm } from './CommentForm';
import { act, heldUpIds } from './picks';
import { useSealText, useText } from './useGallery';

interface Props {
  comment: CommentRow;
  onRestore: (text: string) => Promise<void>;
}

export function Comment({ comment, onRestore }: Props): JSX.Element {
  const { id: commentId, repliedBy, createdAt, editedAt } = comment;
  const link = useLink();
  const sealText = useSealText();
  const text = useText(comment);
  const [isEditing, setEditing] = useState(false);
  const isOwn = repliedBy === null;

  async function save(edited: string): Promise<void> {
    const bodyEnc = await sealText(commentId, edited);
    act({ id: crypto.randomUUID(), type: 'editComment', commentId, bodyEnc });
    setEditing(false);
  }

  function remove(): void {
    act({ id: crypto.randomUUID(), type: 'deleteComment', commentId });
    if (text)
      toast(copy.deleted, { action: { label: copy.undo, run: () => void onRestore(text) } });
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
    <li class={classes('comment', !isOwn && 'comment-reply')}>
      <p class="detail">
        <bdi>{isOwn ? copy.you : repliedBy || capitalised(senderOf(link))}</bdi>
        {heldUpIds.value.has(commentId) ? copy.waiting : formatDateTime(createdAt)}
        {editedAt && ` · ${copy.edited}`}
      </p>
      <p class="comment-text" dir="auto">
        {text === null ? copy.unreadable : text}
      </p>
      {isOwn && (
        <div class="comment-actions">
          <button type="button" onClick={() => setEditing(true)}>
            {copy.edit}
          </button>
          <button type="button" onClick={remove}>
            {copy.delete}
          </button>
        </div>
      )}
    </li>
  );
}
