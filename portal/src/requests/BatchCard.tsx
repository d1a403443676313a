import { formatBytes, formatShare } from '#words/format';
import {
  inOrderOfInterest,
  speedOf,
  phaseOf,
  shareSent,
  timeLeft,
  type BatchView,
  type QueueSnapshot,
} from '@glassine/core/uploads/queue/snapshot';
import { isUnfinished } from '@glassine/core/uploads/queue/upload';
import { checkmark } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Icon } from '../kit/Icon';
import { ProgressBar } from '../kit/ProgressBar';
import { toneStyle } from '../kit/tone';
import { requests as copy } from '#words/requests';
import { joinFacts } from '@glassine/core/joinFacts';
import './BatchCard.css';
import { FileLine, canRetry } from './FileLine';
import type { DropQueue } from './useDropQueue';

const FILES_SHOWN = 50;

interface Props extends DropQueue {
  snapshot: QueueSnapshot;
  batch: BatchView;
  sender: string;
}

export function BatchCard({ queue, thumbnailOf, snapshot, batch, sender }: Props): JSX.Element {
  const [isAsking, setAsking] = useState(false);
  const { tally, uploads } = batch;
  const canRetryAll = uploads.filter(canRetry).length > 1;
  const canStop = uploads.some((one) => isUnfinished(one) && one.cause !== 'request_closed');
  const phase = phaseOf(batch, snapshot.hold);

  function paceWords(): string | null {
    const speed = speedOf(tally, snapshot.bytesPerSecond);
    if (speed === null) return null;
    if (typeof speed === 'string') return copy[speed];
    return joinFacts(copy.speed(formatBytes(speed)), copy.left(timeLeft(tally, speed)));
  }

  return (
    <section class="batch card" aria-label={copy.batch}>
      <div class="batch-line">
        {phase === 'done' && (
          <div class="icon-tile tinted" style={toneStyle('success')}>
            <Icon icon={checkmark} />
          </div>
        )}
        <div class="batch-words">
          <h2 aria-live={phase === 'uploading' ? 'off' : 'polite'}>
            {copy.headline(phase, tally)}
          </h2>
          {phase === 'done' && <p class="detail">{copy.thanks(sender)}</p>}
          {tally.unfinished > 0 && (
            <>
              <ProgressBar
                label={copy.progress}
                value={shareSent(tally.sentBytes, tally.totalBytes)}
              />
              <p class="detail">
                {joinFacts(
                  copy.share(formatShare(tally.sentBytes, tally.totalBytes)),
                  phase === 'uploading' && paceWords(),
                )}
              </p>
            </>
          )}
        </div>
        {canStop && (
          <Button variant="secondary" onClick={() => setAsking(true)}>
            {copy.stop}
          </Button>
        )}
      </div>
      <ul>
        {inOrderOfInterest(uploads)
          .slice(0, FILES_SHOWN)
          .map((upload) => (
            <FileLine
              key={upload.id}
              queue={queue}
              upload={upload}
              thumbnail={thumbnailOf(upload.source)}
            />
          ))}
      </ul>
      {(uploads.length > FILES_SHOWN || canRetryAll) && (
        <div class="batch-foot cluster">
          {uploads.length > FILES_SHOWN && (
            <p class="detail">{copy.andMore(uploads.length - FILES_SHOWN)}</p>
          )}
          {canRetryAll && (
            <Button variant="plain" onClick={() => queue.retryAll(canRetry)}>
              {copy.retryAll}
            </Button>
          )}
        </div>
      )}
      {isAsking && canStop && (
        <Dialog
          title={copy.stopTitle}
          description={copy.stopBody(tally.unfinished)}
          onClose={() => setAsking(false)}
        >
          <Button wide variant="danger" onClick={() => void queue.stop(batch.id)}>
            {copy.stop}
          </Button>
          <Button wide onClick={() => setAsking(false)}>
            {copy.keepSending}
          </Button>
        </Dialog>
      )}
    </section>
  );
}
