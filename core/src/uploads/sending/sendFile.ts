import { fromBase64, type Bytes } from '../../bytes';
import { pause, throwIfCancelled, unlessCancelled, within } from '../../cancelling';
import { SECOND } from '../../clock';
import { partCount } from '../../crypto/contentSizes';
import type { StudioRecord } from '../../crypto/itemKeys';
import type { Cipher } from '../../crypto/primitives';
import { NO_PREVIEWS, type PreviewSet } from '../../previews/previews';
import { repairName } from '../../rules/names';
import { PartSender, type SendContext } from './partSender';
import { withRetries, whileHeard } from './attempts';
import { sealPictures, type SealPart, type SealedPictures } from './sealing';
import { factsOf, isSameVersion, type SourceFile } from '../picking/source';
import type { OutgoingFile } from './target';
import { newIdentity, type Upload, type UploadEvent } from '../queue/upload';

/** How long a file waits for a read or a decode before it lets the next file go ahead. */
const SLOW_STEP_MS = 3 * SECOND;

export interface Job extends SendContext {
  cipher: Cipher;
  sealPart: SealPart;
  previews: { make(source: SourceFile, signal: AbortSignal): Promise<PreviewSet> };
  /** As it was before this run began. */
  upload: Upload;
  openSource(): Promise<SourceFile>;
  /** Resolves once the folder that the file is bound for exists. */
  makeFolder(): Promise<void>;
  /** Resolves once the change is saved, with the upload as it then is. */
  record(event: UploadEvent): Promise<Upload>;
  /** The file no longer counts towards how many are worked on at once. */
  freeSlot(): void;
}

function outgoing(upload: Upload, studio?: StudioRecord): OutgoingFile {
  const { fileId, key, folderId, newFolders, name, source } = upload;
  return {
    id: fileId,
    key: fromBase64(key),
    folderId,
    newFolders,
    mimeType: source.mimeType,
    sizeBytes: source.size,
    record: { name },
    studio: { ...studio, originalName: studio?.originalName ?? repairName(source.name) },
  };
}

/** A slow read lets another file start, and one that hangs stalls the file. */
function fromDevice<T>(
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

/** Parts are sealed in order as room allows, one being read while the last is being encrypted. */
function sendParts(
  job: Job,
  sender: PartSender,
  parts: number[],
  seal: (part: number) => Promise<Bytes[]>,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    async function feed(): Promise<unknown> {
      const sending: Promise<void>[] = [];
      let previous: Promise<Bytes[]> | undefined;
      for (const part of parts) {
        const release = await job.concurrency.partsInMemory.take(job.signal);
        const sealing = seal(part);
        const sent = sealing.then((pieces) => sender.sendPart(part, pieces));
        sending.push(sent.catch(reject).finally(release));
        await previous;
        previous = sealing;
      }
      return Promise.all(sending);
    }
    feed().then(resolve, reject);
  });
}

function ifSoon<T>(job: Job, work: Promise<T>): Promise<T | void> {
  const timer = within(job.signal);
  return Promise.race([work, pause(job.clock, SLOW_STEP_MS, timer.signal)]).finally(() =>
    timer.abort(),
  );
}

async function withPreviews(
  { cipher }: Job,
  file: OutgoingFile,
  { facts, pictures }: PreviewSet,
): Promise<[OutgoingFile, SealedPictures]> {
  const described = { ...file, record: { ...file.record, ...facts } };
  return [described, await sealPictures(cipher, file, pictures)];
}

async function sendContent(
  job: Job,
  sender: PartSender,
  file: OutgoingFile,
  source: SourceFile,
): Promise<void> {
  const { signal } = job;
  const seal = (part: number): Promise<Bytes[]> =>
    fromDevice(job, (signal, onProgress) =>
      job.sealPart(job.cipher, file, source, part, { signal, onProgress }),
    );
  const making = (source.previews?.() ?? job.previews.make(source, signal)).catch(
    () => NO_PREVIEWS,
  );
  const parts = Array.from({ length: partCount(source.size) }, (_, index) => index + 1);

  const made = parts.length === 1 && !sender.holds(1) && (await ifSoon(job, making));
  if (made) {
    const [described, pictures] = await withPreviews(job, file, made);
    return job.concurrency.partsInMemory.use(signal, async () =>
      sender.sendWhole(described, await seal(1), pictures),
    );
  }

  await sender.start();
  const missing = parts.filter((part) => !sender.holds(part));
  await sendParts(job, sender, missing, seal);
  job.freeSlot();
  const [described, pictures] = await withPreviews(
    job,
    file,
    await unlessCancelled(making, signal),
  );
  for (const [picture, sealed] of pictures) await sender.sendPicture(picture, sealed);
  await sender.complete(described);
}

/** Takes one file from wherever it had got to until it is ready, or throws what stopped it. */
export async function sendFile(job: Job): Promise<void> {
  const before = job.upload;
  const record = (event: UploadEvent): Promise<Upload> => fromDevice(job, () => job.record(event));

  // Asked before the source is, since a file may have finished while the app was closed.
  const resumed = new PartSender(job, outgoing(before));
  if (before.announced && !before.abandoned) await resumed.start();
  if (resumed.holds('ready')) return;

  const source = await fromDevice(job, job.openSource);
  if (before.abandoned || !isSameVersion(source, before.source)) {
    // The old version goes first, or a late request could finish it beside the new one.
    const { abandoned } = await record({ type: 'abandon' });
    if (abandoned && (await resumed.withdraw()).outcome === 'kept') return;
    await record({ type: 'renew', identity: newIdentity(job.cipher) });
  }
  await withRetries(job.clock, job.signal, job.makeFolder);
  const file = outgoing(await record({ type: 'announce', source: factsOf(source) }), source.studio);
  throwIfCancelled(job.signal);
  const sender = file.id === before.fileId ? resumed : new PartSender(job, file);
  await sendContent(job, sender, file, source);
}
