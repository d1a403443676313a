import type { Invitation } from '@glassine/core/requests/drop';
import { repairName } from '@glassine/core/rules/names';
import { isSystemFile, foldersOf, type SourceFile } from '@glassine/core/uploads/picking/source';
import { maybePickedBefore, withoutRepeats } from '@glassine/core/uploads/picking/pickedAgain';
import { allUploads } from '@glassine/core/uploads/queue/snapshot';
import type { Entry } from '@glassine/core/uploads/queue/upload';
import { lockClosedOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { previewing } from '../activity/preview';
import { describeError } from '../kit/describeError';
import { Message } from '../kit/MessagePage';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import { toast } from '../kit/toast';
import { senderOf, useLink } from '../link/useLink';
import { requests as copy } from '../locales/en/requests';
import { BatchCard } from './BatchCard';
import { DropArea } from './DropArea';
import './OpenRequest.css';
import { SenderDialog } from './SenderDialog';
import { useDropQueue } from './useDropQueue';

const entryOf = (source: SourceFile): Entry => ({
  source,
  name: repairName(source.name),
  folderId: null,
  newFolders: foldersOf(source),
});

export function OpenRequest({ invitation }: { invitation: Invitation }): JSX.Element {
  const link = useLink();
  const [drop, snapshot] = useDropQueue(link, invitation);
  const { queue } = drop;
  const [isNamed, setNamed] = useState(link.visitor.label !== null);
  const [awaitingName, setAwaitingName] = useState<SourceFile[]>([]);
  const { title, expiresAt } = invitation;
  const sender = senderOf(link);
  const causes = new Set(allUploads(snapshot).map(({ cause }) => cause));
  const lost = allUploads(snapshot).filter(({ cause }) => cause === 'lost').length;

  function send(files: SourceFile[]): void {
    const known = allUploads(queue.snapshot());
    const familiar = new Set(maybePickedBefore(known, files));
    const others = [
      ...queue.resumeWith([...familiar]),
      ...files.filter((one) => !familiar.has(one)),
    ];
    const entries = withoutRepeats(known, others).map(entryOf);
    if (entries.length > 0) void queue.add({ targetId: link.targetId, label: title }, entries);
    else if (others.length === files.length) toast(copy.repeated(files.length));
  }

  function take(picked: SourceFile[]): void {
    const files = picked.filter((file) => !isSystemFile(file));
    if (picked.length === 0) return;
    if (files.length === 0) toast(copy.nothing);
    else if (previewing.value) toast(copy.previewing);
    else if (isNamed) send(files);
    else setAwaitingName((earlier) => [...earlier, ...files]);
  }

  function onNamed(): void {
    setNamed(true);
    send(awaitingName);
    setAwaitingName([]);
  }

  return (
    <Page title={title}>
      <header class="request-heading">
        <p class="muted">{copy.asking(sender)}</p>
        <h1 class="title">{title}</h1>
        {expiresAt !== null && !causes.has('request_closed') && (
          <p class="detail">{copy.closes(expiresAt)}</p>
        )}
      </header>
      {causes.has('request_closed') ? (
        <div class="card" role="alert">
          <Message icon={lockClosedOutline} title={copy.closed} body={copy.closedBody(sender)} />
        </div>
      ) : (
        <DropArea
          sender={sender}
          compact={snapshot.batches.length > 0}
          onFiles={(files) =>
            void files.then(take, (error: unknown) => toast(describeError(error)))
          }
        />
      )}
      {lost > 0 && !causes.has('request_closed') && (
        <Notice tone="warning">{copy.interrupted(lost)}</Notice>
      )}
      {causes.has('storage_full') && <Notice tone="warning">{copy.noRoom(sender)}</Notice>}
      {[...snapshot.batches].reverse().map((batch) => (
        <BatchCard key={batch.id} {...drop} snapshot={snapshot} batch={batch} sender={sender} />
      ))}
      {awaitingName.length > 0 && (
        <SenderDialog
          count={awaitingName.length}
          onNamed={onNamed}
          onClose={() => setAwaitingName([])}
        />
      )}
    </Page>
  );
}
