import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { alertCircleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { describeError } from '../kit/describeError';
import { Message } from '../kit/MessagePage';
import { Spinner } from '../kit/Spinner';
import { useLink } from '../link/useLink';
import { common } from '#words/common';
import { viewer as text } from '#words/viewer';
import { iconOf } from '../pictures/TypedTile';

/** For a file that this page cannot show. */
export function Unshown({ file, reason }: { file: SharedFile; reason: string }): JSX.Element {
  const body = useLink().allowDownload ? text.downloadInstead : text.askForCopy;
  return <Message icon={iconOf(file)} title={reason} body={body} />;
}

/** For a file that is on its way, or failed to come. */
export function Awaited({ error, retry }: { error?: unknown; retry: () => void }): JSX.Element {
  if (!error) {
    return (
      <div class="viewer-waiting">
        <Spinner label={common.loading} />
      </div>
    );
  }
  return (
    <Message icon={alertCircleOutline} title={text.failed} body={describeError(error)}>
      <Button onClick={retry}>{common.tryAgain}</Button>
    </Message>
  );
}
