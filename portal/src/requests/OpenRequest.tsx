import { isApiError } from '@glassine/core/api/errors';
import { openInvitation, type Invitation } from '@glassine/core/requests/drop';
import { repairName } from '@glassine/core/rules/names';
import { isSystemFile, foldersOf, type SourceFile } from '@glassine/core/uploads/picking/source';
import {
  filesOf,
  replaceWith,
  sortDropped,
  type Pair,
} from '@glassine/core/uploads/picking/pickedAgain';
import { allUploads, batchesByInterest } from '@glassine/core/uploads/queue/snapshot';
import type { Entry } from '@glassine/core/uploads/queue/upload';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { previewing } from '../activity/preview';
import { Button } from '../kit/Button';
import { describeError } from '../kit/describeError';
import { Dialog } from '../kit/Dialog';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import { toast } from '../kit/toast';
import { senderOf, useLink } from '../link/useLink';
import { linkEvents } from '../link/visit';
import { requests as copy } from '#words/requests';
import { BatchCard } from './BatchCard';
import { ClosedCard } from './ClosedCard';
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

/** Closing a request ends its pages' streams, so each reconnection asks again. */
function useIsClosed(): [boolean, (isClosed: boolean) => void] {
  const link = useLink();
  const [isClosed, setClosed] = useState(false);
  useEffect(
    () =>
      linkEvents.add(({ kind }) => {
        if (kind !== 'caughtUp') return;
        openInvitation(link).catch((error: unknown) => {
          if (isApiError(error, 'request_closed')) setClosed(true);
        });
      }),
    [link],
  );
  return [isClosed, setClosed];
}

export function OpenRequest({ invitation }: { invitation: Invitation }): JSX.Element {
  const link = useLink();
  const [drop, snapshot] = useDropQueue(link, invitation);
  const { queue } = drop;
  const [isNamed, setNamed] = useState(link.visitor.label !== null);
  const [awaitingName, setAwaitingName] = useState<SourceFile[]>([]);
  const [namesakes, setNamesakes] = useState<Pair[]>([]);
  const [reopened, setReopened] = useState<Invitation>();
  const { title, instructions, expiresAt } = reopened ?? invitation;
  const [isSaidClosed, setClosed] = useIsClosed();
  const sender = senderOf(link);
  const causes = new Set(allUploads(snapshot).map(({ cause }) => cause));
  const isClosed = isSaidClosed || causes.has('request_closed');
  const lost = allUploads(snapshot).filter(({ cause }) => cause === 'lost').length;

  function add(files: SourceFile[]): void {
    void queue.add({ targetId: link.targetId, label: title }, files.map(entryOf));
  }

  async function send(files: SourceFile[]): Promise<void> {
    const sorted = await sortDropped(queue, files);
    setNamesakes((earlier) => [...earlier, ...sorted.namesakes]);
    if (sorted.fresh.length > 0) add(sorted.fresh);
    else if (sorted.retried + sorted.namesakes.length === 0) toast(copy.repeated(files.length));
  }

  function settleNamesakes(answer: 'add' | 'replace'): void {
    if (answer === 'add') add(filesOf(namesakes));
    else replaceWith(queue, namesakes);
    setNamesakes([]);
  }

  function take(picked: SourceFile[]): void {
    const files = picked.filter((file) => !isSystemFile(file));
    if (picked.length === 0) return;
    if (files.length === 0) toast(copy.nothing);
    else if (previewing.value) toast(copy.previewing);
    else if (isNamed) void send(files);
    else setAwaitingName((earlier) => [...earlier, ...files]);
  }

  function carryOn(extended: Invitation): void {
    setReopened(extended);
    setClosed(false);
    for (const { id, cause } of allUploads(queue.snapshot()))
      if (cause === 'request_closed') queue.retry(id);
  }

  function onNamed(): void {
    setNamed(true);
    void send(awaitingName);
    setAwaitingName([]);
  }

  return (
    <Page title={title}>
      <header class="request-heading">
        <p class="muted">{copy.asking(sender)}</p>
        <h1 class="title">{title}</h1>
        {expiresAt !== null && !isClosed && <p class="detail">{copy.closes(expiresAt)}</p>}
      </header>
      {instructions && !isClosed && (
        <p class="card request-instructions" dir="auto">
          {instructions}
        </p>
      )}
      {isClosed ? (
        <ClosedCard onReopened={carryOn} />
      ) : (
        <DropArea
          sender={sender}
          compact={snapshot.batches.length > 0}
          onFiles={(files) =>
            void files.then(take, (error: unknown) => toast(describeError(error)))
          }
        />
      )}
      {lost > 0 && !isClosed && <Notice tone="warning">{copy.interrupted(lost)}</Notice>}
      {causes.has('storage_full') && <Notice tone="warning">{copy.noRoom(sender)}</Notice>}
      {batchesByInterest(snapshot.batches).map((batch) => (
        <BatchCard key={batch.id} {...drop} snapshot={snapshot} batch={batch} sender={sender} />
      ))}
      {namesakes[0] && (
        <Dialog
          title={copy.namesakes.title(namesakes.length)}
          description={copy.namesakes.body(namesakes[0].file.name, namesakes.length)}
          onClose={() => setNamesakes([])}
        >
          <Button wide variant="primary" onClick={() => settleNamesakes('add')}>
            {copy.namesakes.add(namesakes.length)}
          </Button>
          <Button wide variant="secondary" onClick={() => settleNamesakes('replace')}>
            {copy.namesakes.replace(namesakes.length)}
          </Button>
        </Dialog>
      )}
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
