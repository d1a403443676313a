import type { JSX } from 'preact';
import { comments as copy } from '../locales/en/activityDialogs';
import { Comment } from './Comment';
import { CommentForm } from './CommentForm';
import { act, picks } from './picks';
import { useSealText } from './useGallery';
import './CommentsPanel.css';

export function CommentsPanel({ photoId }: { photoId: string }): JSX.Element {
  const sealText = useSealText();
  const thread = picks.value.comments.filter((comment) => comment.photoId === photoId);

  async function send(text: string): Promise<void> {
    const id = crypto.randomUUID();
    act({ id, type: 'comment', photoId, bodyEnc: await sealText(id, text) });
  }

  return (
    <>
      <div class="comment-thread" role="log" aria-label={copy.thread} tabIndex={0}>
        {thread.length === 0 ? (
          <p class="muted">{copy.none}</p>
        ) : (
          <ol>
            {thread.map((comment) => (
              <Comment key={comment.id} comment={comment} onRestore={send} />
            ))}
          </ol>
        )}
      </div>
      <div class="comment-composer">
        <CommentForm draftKey={photoId} onSend={send} />
      </div>
    </>
  );
}
