// One run of one file, and the steps that every way of sending it shares.
import type { Bytes } from '../../bytes';
import { SECOND } from '../../clock';
import { partCount } from '../../crypto/contentSizes';
import type { Cipher } from '../../crypto/primitives';
import { NO_PREVIEWS, type PreviewSet } from '../../previews/previews';
import type { Keyed } from '../../sharing/shares';
import type { HeldSource } from '../picking/heldSources';
import { forDecoding, type SourceFile } from '../picking/source';
import type { Upload, UploadEvent } from '../queue/upload';
import { whileHeard } from './attempts';
import type { PartSender, SendContext } from './partSender';
import { sealPictures, type SealPart, type SealedPart, type SealedPictures } from './sealing';
import type { OutgoingFile } from './target';

/** How long a file waits for a read or a decode before it lets the next file go ahead. */
export const SLOW_STEP_MS = 3 * SECOND;

export interface Job extends SendContext {
  cipher: Cipher;
  sealPart: SealPart;
  previews: {
    make(source: SourceFile, signal: AbortSignal, isUrgent?: boolean): Promise<PreviewSet>;
  };
  /** As it was before this run began. */
  upload: Upload;
  /** Its batch is bound for a gallery, so its parts get only what pictures leave of the link. */
  yieldsToPictures: boolean;
  openSource(): Promise<HeldSource>;
  /** Resolves once the folder that the file is bound for exists. */
  makeFolder(): Promise<void>;
  /** Resolves once the change is saved, with the upload as it then is. */
  record(event: UploadEvent): Promise<Upload>;
  /** The file no longer counts towards how many are worked on at once. */
  freeSlot(): void;
}

/** A slow read lets another file start, and one that hangs stalls the file. */
export function fromDevice<T>(
  job: Job,
  read: (signal: AbortSignal, heard: () => void) => Promise<T>,
): Promise<T> {
  let endExtraFile = (): void => undefined;
  const stopTimer = job.clock.after(
    SLOW_STEP_MS,
    () => (endExtraFile = job.concurrency.allowExtraFile()),
  );
  return whileHeard(job.clock, job.signal, 'unreadable', read).finally(() => {
    stopTimer();
    endExtraFile();
  });
}

export const partsOf = ({ size }: SourceFile): number[] =>
  Array.from({ length: partCount(size) }, (_, index) => index + 1);

export const record = (job: Job, event: UploadEvent): Promise<Upload> =>
  fromDevice(job, () => job.record(event));

export function readPart(
  job: Job,
  sealAs: Keyed | null,
  source: SourceFile,
  part: number,
): Promise<SealedPart> {
  return fromDevice(job, (signal, onProgress) =>
    job.sealPart(job.cipher, sealAs, source, part, { signal, onProgress }),
  );
}

interface Room {
  /** For a part that has gone to the disk, and still has its share of the link. */
  freeMemory(): void;
  release(): void;
}

/** Waits for room to hold one more part. */
async function takeRoom(job: Job): Promise<Room> {
  const { concurrency, priority, signal } = job;
  const releaseSpare = job.yieldsToPictures ? await priority.takeSpare(signal) : undefined;
  try {
    const freeMemory = await concurrency.partsInMemory.take(signal);
    const release = (): void => {
      freeMemory();
      releaseSpare?.();
    };
    return { freeMemory, release };
  } catch (error) {
    releaseSpare?.();
    throw error;
  }
}

/** Sends a file of one part in one request. It is described once that part has been sealed. */
export async function sendOnlyPart(
  job: Job,
  sender: PartSender,
  seal: (part: number) => Promise<Bytes[]>,
  describe: () => OutgoingFile,
  pictures: SealedPictures = new Map(),
): Promise<void> {
  const { freeMemory, release } = await takeRoom(job);
  const onStored = (): void => {
    freeMemory();
    job.freeSlot();
  };
  return seal(1)
    .then((pieces) => sender.sendWhole(describe(), pieces, pictures, onStored))
    .finally(release);
}

/**
 * Parts are sealed in order as room allows, one being read while the last is being encrypted. Each
 * then waits for `beforeSending`, which holds up the sealing of no other.
 */
export function sendParts(
  job: Job,
  sender: PartSender,
  parts: number[],
  seal: (part: number) => Promise<Bytes[]>,
  beforeSending?: () => Promise<unknown>,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    async function feed(): Promise<unknown> {
      const sending: Promise<void>[] = [];
      let previous: Promise<Bytes[]> | undefined;
      for (const part of parts) {
        const { freeMemory, release } = await takeRoom(job);
        const sealing = seal(part);
        const sent = sealing.then(async (pieces) => {
          await beforeSending?.();
          await sender.sendPart(part, pieces, freeMemory);
        });
        sending.push(sent.catch(reject).finally(release));
        await previous;
        previous = sealing;
      }
      if (job.ahead) job.freeSlot();
      return Promise.all(sending);
    }
    feed().then(resolve, reject);
  });
}

export const makePreviews = (job: Job, source: SourceFile): Promise<PreviewSet> =>
  (
    source.previews?.() ??
    job.previews.make(forDecoding(source), job.signal, job.upload.stage === 'pictures')
  ).catch(() => NO_PREVIEWS);

export async function withPreviews(
  { cipher }: Job,
  file: OutgoingFile,
  { facts, pictures }: PreviewSet,
): Promise<[OutgoingFile, SealedPictures]> {
  const described = { ...file, record: { ...file.record, ...facts } };
  return [described, await sealPictures(cipher, file, pictures)];
}
