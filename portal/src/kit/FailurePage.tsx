import { alertCircleOutline } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { common } from '#words/common';
import { Button } from './Button';
import { describeError } from './describeError';
import { MessagePage } from './MessagePage';

interface Props {
  title: string;
  error: unknown;
  retry(): void;
  /** Another way on. */
  children?: ComponentChildren;
}

export function FailurePage({ title, error, retry, children }: Props): JSX.Element {
  return (
    <MessagePage icon={alertCircleOutline} tone="muted" title={title} body={describeError(error)}>
      <Button wide onClick={retry}>
        {common.tryAgain}
      </Button>
      {children}
    </MessagePage>
  );
}
