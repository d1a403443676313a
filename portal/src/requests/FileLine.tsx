import { formatBytes } from '#words/format';
import type { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { percentSent } from '@glassine/core/uploads/queue/snapshot';
import { needsSource } from '@glassine/core/uploads/failures';
import { hasFailed, isUnfinished, type Upload } from '@glassine/core/uploads/queue/upload';
import { checkmarkCircle, closeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { requests as copy } from '#words/requests';
import { joinFacts } from '@glassine/core/joinFacts';
import { iconOf } from '../pictures/TypedTile';

function statusOf(upload: Upload): string {
  const size = formatBytes(upload.source.size);
  const cause = upload.cause ? copy.causes[upload.cause] : '';
  switch (upload.status) {
    case 'blocked':
      return cause;
    case 'stalled':
      return joinFacts(copy.stalled(percentSent(upload)), cause);
    case 'sending':
      return copy.sending(percentSent(upload), size);
    default:
      return joinFacts(copy.status[upload.status], size);
  }
}

export const canRetry = (upload: Upload): boolean =>
  hasFailed(upload) && !needsSource(upload.cause) && upload.cause !== 'request_closed';

interface Props {
  queue: UploadQueue;
  upload: Upload;
  thumbnail?: string;
}

export function FileLine({ queue, upload, thumbnail }: Props): JSX.Element {
  const { id, name, status } = upload;
  return (
    <li class="batch-line" data-status={status}>
      {thumbnail ? (
        <img class="icon-tile" src={thumbnail} alt="" />
      ) : (
        <div class="icon-tile muted">
          <Icon icon={iconOf(upload.source)} />
        </div>
      )}
      <div class="batch-words">
        <p>{name}</p>
        <p class="detail">{statusOf(upload)}</p>
      </div>
      {canRetry(upload) && (
        <Button aria-label={copy.retryFile(name)} onClick={() => queue.retry(id)}>
          {copy.retry}
        </Button>
      )}
      {isUnfinished(upload) && (
        <IconButton
          icon={closeOutline}
          label={copy.cancelFile(name)}
          onClick={() => queue.cancel(id)}
        />
      )}
      {status === 'done' && (
        <span class="batch-tick">
          <Icon icon={checkmarkCircle} size={22} />
        </span>
      )}
    </li>
  );
}
