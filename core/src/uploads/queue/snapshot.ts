import type { Batch } from './savedBatches';
import { hasFailed, isUnfinished, type Upload } from './upload';
import { isOverLimit } from '../failures';
import { plainPartSize } from '../sending/sealing';

/** Why nothing is being sent. */
export type Hold = 'appTooOld' | 'signedOut' | 'paused' | 'system' | 'offline' | 'wifi';

export interface Tally {
  /** Not counting those cancelled, here and in `totalBytes`. */
  files: number;
  done: number;
  cancelled: number;
  /** Stalled or blocked. */
  failed: number;
  /** Waiting, sending, stalled or blocked. */
  unfinished: number;
  sentBytes: number;
  totalBytes: number;
}

/** Here an upload's `sentBytes` includes what is on its way. */
export interface BatchView extends Omit<Batch, 'dismissed'> {
  tally: Tally;
  /** Of the photos whose pictures go first, if it has any: how many a client can see by now. */
  photos?: { total: number; shown: number };
  /** What has yet to leave of the parts that are on their way. iOS sends it with the phone locked. */
  aheadBytes: number;
}

export interface QueueSnapshot {
  /** Oldest first. */
  batches: BatchView[];
  hold: Hold | null;
  bytesPerSecond: number | null;
  /** The system has refused to let the queue run out of sight. */
  mustStayOpen?: boolean;
}

export const EMPTY_QUEUE: QueueSnapshot = { batches: [], hold: null, bytesPerSecond: null };

export function tallyOf(uploads: readonly Upload[]): Tally {
  const kept = uploads.filter(({ status }) => status !== 'cancelled');
  const unfinished = kept.filter(isUnfinished);
  return {
    files: kept.length,
    done: kept.length - unfinished.length,
    cancelled: uploads.length - kept.length,
    failed: unfinished.filter(hasFailed).length,
    unfinished: unfinished.length,
    sentBytes: kept.reduce((sum, { sentBytes }) => sum + sentBytes, 0),
    totalBytes: kept.reduce((sum, { source }) => sum + source.size, 0),
  };
}

function photosOf(uploads: readonly Upload[]): BatchView['photos'] {
  const photos = uploads.filter(({ stage, status }) => stage && status !== 'cancelled');
  const shown = photos.filter(({ galleryPlace, isPlaced }) => isPlaced || !galleryPlace);
  return photos.length > 0 ? { total: photos.length, shown: shown.length } : undefined;
}

export function viewOf(
  { dismissed, ...batch }: Batch,
  partsInFlight: (uploadId: string) => [part: number, sentBytes: number][],
): BatchView {
  let aheadBytes = 0;
  const uploads = batch.uploads.map((upload) => {
    if (upload.status !== 'sending') return upload;
    let { sentBytes } = upload;
    for (const [part, bytes] of partsInFlight(upload.id)) {
      sentBytes += bytes;
      aheadBytes += plainPartSize(upload.source.size, part) - bytes;
    }
    return { ...upload, sentBytes: Math.min(upload.source.size, sentBytes) };
  });
  return { ...batch, uploads, tally: tallyOf(uploads), photos: photosOf(uploads), aheadBytes };
}

export type Phase = Hold | 'uploading' | 'failed' | 'done' | 'stopped';

/** The one thing to say about a batch. */
export function phaseOf({ tally, stopped }: BatchView, hold: Hold | null): Phase {
  if (tally.unfinished === 0) return stopped || tally.done === 0 ? 'stopped' : 'done';
  return hold ?? (tally.failed === tally.unfinished ? 'failed' : 'uploading');
}

export const allUploads = ({ batches }: QueueSnapshot): Upload[] =>
  batches.flatMap(({ uploads }) => uploads);

export const uploadsTo = ({ batches }: QueueSnapshot, targetId: string): Upload[] =>
  batches.flatMap((batch) => (batch.targetId === targetId ? batch.uploads : []));

export const isOnItsWay = ({ galleryPlace, isPlaced, status }: Upload): boolean =>
  galleryPlace !== undefined && !isPlaced && status !== 'cancelled';

export const hasFilesFor = ({ batches }: QueueSnapshot, galleryId: string): boolean =>
  batches.some(({ gallery, uploads }) => gallery?.id === galleryId && uploads.some(isOnItsWay));

const PHASES_BY_INTEREST: Phase[] = ['uploading', 'failed', 'stopped', 'done'];

/** A batch that has ended never comes before one that has not. Otherwise the newest is first. */
export const batchesByInterest = (batches: readonly BatchView[]): BatchView[] =>
  PHASES_BY_INTEREST.flatMap((phase) =>
    batches.filter((batch) => phaseOf(batch, null) === phase).reverse(),
  );

/** Bytes queued for these targets that the server has yet to count. */
export function unreservedBytes({ batches }: QueueSnapshot, targets: { id: string }[]): number {
  return batches
    .filter(({ targetId }) => targets.some(({ id }) => id === targetId))
    .flatMap(({ uploads }) => uploads.filter((one) => one.status === 'waiting' && !one.announced))
    .reduce((sum, { source }) => sum + source.size, 0);
}

const INTEREST = ['blocked', 'stalled', 'sending', 'waiting', 'done', 'cancelled'];

/** What needs a person comes first. */
export const inOrderOfInterest = (uploads: readonly Upload[]): Upload[] =>
  INTEREST.flatMap((status) => uploads.filter((upload) => upload.status === status));

/** From 0 to 1. */
export const shareSent = (sentBytes: number, totalBytes: number): number =>
  totalBytes === 0 ? 0 : sentBytes / totalBytes;

/** Of a file that has yet to arrive, so never 100. */
export const percentSent = ({ sentBytes, source }: Upload): number =>
  Math.min(99, Math.floor(100 * shareSent(sentBytes, source.size)));

/** The speed to show, or the word that stands in its place. */
export function speedOf(
  { sentBytes, totalBytes }: Tally,
  bytesPerSecond: number | null,
): 'standstill' | 'finishing' | number | null {
  if (bytesPerSecond === 0) return 'standstill';
  return sentBytes >= totalBytes ? 'finishing' : bytesPerSecond;
}

export const unfinishedCount = ({ batches }: QueueSnapshot): number =>
  batches.reduce((sum, { tally }) => sum + tally.unfinished, 0);

/** Rounded as a person would say it: "40 s", "5 min", "2 h 10 min". */
export function timeLeft({ sentBytes, totalBytes }: Tally, bytesPerSecond: number): string {
  const seconds = (totalBytes - sentBytes) / bytesPerSecond;
  if (seconds <= 55) return `${Math.max(1, Math.ceil(seconds / 5)) * 5} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const rounded = Math.round(minutes / 5) * 5;
  const hours = `${Math.floor(rounded / 60)} h`;
  return rounded % 60 === 0 ? hours : `${hours} ${rounded % 60} min`;
}

/** What to say of a batch that is done. A card may be wiped on the word that its originals are safe. */
export function newsOfDone(
  { batches }: QueueSnapshot,
  { gallery, photos, tally }: BatchView,
): { news: 'done' | 'originals' | 'someOriginals'; count: number } {
  if (photos && tally.cancelled > 0) return { news: 'someOriginals', count: tally.cancelled };
  const isLast =
    gallery && batches.every((one) => one.gallery?.id !== gallery.id || one.tally.unfinished === 0);
  return { news: photos && isLast ? 'originals' : 'done', count: tally.done };
}

type Outcome = 'done' | 'failed' | 'overLimit';

function outcomesOf(batch: BatchView): Outcome[] {
  const phase = phaseOf(batch, null);
  const ended: Outcome[] = phase === 'done' || phase === 'failed' ? [phase] : [];
  // One that was blocked before the server heard of it has been asked about already.
  const isRefused = batch.uploads.some(({ cause, announced }) => announced && isOverLimit(cause));
  return isRefused ? [...ended, 'overLimit'] : ended;
}

/**
 * Turns snapshots into things worth telling a person. A batch that keeps resuming and stalling
 * through the night is reported again only once another of its files has arrived.
 */
export function watchOutcomes(
  tell: (news: Outcome, batch: BatchView) => void,
): (snapshot: QueueSnapshot) => void {
  const told = new Set<string>();
  return ({ batches }) => {
    for (const batch of batches) {
      for (const outcome of outcomesOf(batch)) {
        const key = [batch.id, outcome, outcome === 'failed' && batch.tally.done].join();
        if (!told.has(key)) tell(outcome, batch);
        told.add(key);
      }
    }
  };
}
