import { commentLength, commentText, MAX_COMMENT_LENGTH } from '@glassine/core/activity/comments';
import type { ComponentChildren, JSX } from 'preact';
import { Button } from '../kit/Button';
import { TextArea } from '../kit/Field';
import { Form } from '../kit/Form';
import { useAction } from '../kit/useAction';
import { comments as copy } from '#words/activityDialogs';
import { useDraft } from './useDraft';

const COUNT_DOWN_FROM = 200;

interface Props {
  draftKey: string;
  onSend: (text: string) => Promise<void>;
  onType?: (text: string) => void;
  editing?: { text: string; onCancel: () => void };
  /** More buttons, before its own. */
  children?: ComponentChildren;
}

export function CommentForm({ draftKey, onSend, onType, editing, children }: Props): JSX.Element {
  const [text, keepText] = useDraft(draftKey, editing?.text);
  const left = MAX_COMMENT_LENGTH - commentLength(text);
  const send = useAction(async () => {
    await onSend(commentText.parse(text));
    setText('');
  });

  function setText(next: string): void {
    keepText(next);
    onType?.(next);
  }

  function cancel(): void {
    setText('');
    editing?.onCancel();
  }

  return (
    <Form onSubmit={send.run}>
      <TextArea
        hideLabel
        label={editing ? copy.editing : copy.write}
        placeholder={copy.write}
        rows={2}
        autofocus={Boolean(editing)}
        value={text}
        onValue={setText}
        error={send.error}
        hint={left < COUNT_DOWN_FROM ? copy.left(left) : undefined}
        onKeyDown={({ key, metaKey, ctrlKey }) =>
          key === 'Enter' && (metaKey || ctrlKey) && send.run()
        }
      />
      <div class="comment-buttons">
        {children}
        {editing && (
          <Button variant="plain" onClick={cancel}>
            {copy.cancel}
          </Button>
        )}
        <Button type="submit" disabled={!text}>
          {editing ? copy.save : copy.send}
        </Button>
      </div>
    </Form>
  );
}
