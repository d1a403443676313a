import { fromBase64, type Bytes } from '../../bytes';
import { pause, throwIfCancelled, unlessCancelled, within } from '../../cancelling';
import { SECOND } from '../../clock';
import {
  NOTHING_HASHED,
  contentHashOf,
  withNextPart,
  type HashedParts,
} from '../../crypto/contentHash';
import { partCount } from '../../crypto/contentSizes';
import type { StudioRecord } from '../../crypto/itemKeys';
import type { Cipher } from '../../crypto/primitives';
import { NO_PREVIEWS, type PreviewSet } from '../../previews/previews';
import { repairName } from '../../rules/names';
import type { Keyed } from '../../sharing/shares';
import { PartSender, type SendContext } from './partSender';
import { withRetries, whileHeard } from './attempts';
import {
  hashFirstParts,
  sealPictures,
  type SealPart,
  type SealedPart,
  type SealedPictures,
} from './sealing';
import { UploadError } from '../failures';
import type { HeldSource } from '../picking/heldSources';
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
  openSource(): Promise<HeldSource>;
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

const partsOf = ({ size }: SourceFile): number[] =>
  Array.from({ length: partCount(size) }, (_, index) => index + 1);

const record = (job: Job, event: UploadEvent): Promise<Upload> =>
  fromDevice(job, () => job.record(event));

function readPart(
  job: Job,
  sealAs: Keyed | null,
  source: SourceFile,
  part: number,
): Promise<SealedPart> {
  return fromDevice(job, (signal, onProgress) =>
    job.sealPart(job.cipher, sealAs, source, part, { signal, onProgress }),
  );
}

interface Sealer {
  /** To be called in the parts' order. */
  seal(part: number): Promise<Bytes[]>;
  /** For when the last part has been sealed. */
  withHash(file: OutgoingFile): OutgoingFile;
}

function createSealer(job: Job, file: Keyed, source: SourceFile, from: HashedParts): Sealer {
  let hashed = from;
  let previous: Promise<unknown> = Promise.resolve();

  async function sealAfter(earlier: Promise<unknown>, part: number): Promise<Bytes[]> {
    const [{ pieces, hash }] = await Promise.all([readPart(job, file, source, part), earlier]);
    if (part <= hashed.parts) return pieces;
    hashed = withNextPart(hashed, hash);
    const event = { type: 'hash', hashed } as const;
    // A file of one part cannot be spliced, so it does not wait for the save.
    if (partCount(source.size) === 1) void job.record(event);
    else await record(job, event);
    return pieces;
  }

  return {
    seal(part) {
      const sealing = sealAfter(previous, part);
      // Without the pieces, which would otherwise outlive their place in memory.
      previous = sealing.then(() => undefined);
      previous.catch(() => undefined);
      return sealing;
    },
    withHash: (described) => ({
      ...described,
      studio: { ...described.studio, contentHash: contentHashOf(hashed) },
    }),
  };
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
  hashed = NOTHING_HASHED,
): Promise<void> {
  const { signal } = job;
  const { seal, withHash } = createSealer(job, file, source, hashed);
  const making = (source.previews?.() ?? job.previews.make(source, signal)).catch(
    () => NO_PREVIEWS,
  );
  const parts = partsOf(source);

  const made = parts.length === 1 && !sender.holds(1) && (await ifSoon(job, making));
  if (made) {
    const [described, pictures] = await withPreviews(job, file, made);
    return job.concurrency.partsInMemory.use(signal, async () => {
      const pieces = await seal(1);
      await sender.sendWhole(withHash(described), pieces, pictures);
    });
  }

  await sender.start();
  // A part that release 1.0 sent is read for its hash, and is not sent again.
  const needed = parts.filter((part) => !sender.holds(part) || part > hashed.parts);
  await sendParts(job, sender, needed, seal);
  job.freeSlot();
  const [described, pictures] = await withPreviews(
    job,
    file,
    await unlessCancelled(making, signal),
  );
  for (const [picture, sealed] of pictures) await sender.sendPicture(picture, sealed);
  await sender.complete(withHash(described));
}

/** Whether this source has the bytes that were sent before. A name, size and date do not prove it. */
async function continues(job: Job, sender: PartSender, held: HeldSource): Promise<boolean> {
  const { source } = held;
  const { hashed = NOTHING_HASHED, source: earlier } = job.upload;
  if (held.isChecked) return true;
  if (!isSameVersion(source, earlier)) {
    const hasUnhashed = partsOf(source).some((part) => part > hashed.parts && sender.holds(part));
    if (!held.isReplacement || source.size !== earlier.size || hasUnhashed) return false;
  }
  const { chain } = await hashFirstParts(hashed.parts, (part) => {
    // Nothing is sent meanwhile, which is no standstill.
    job.speed.restart();
    return readPart(job, null, source, part);
  });
  return chain === hashed.chain;
}

/** Takes one file from wherever it had got to until it is ready, or throws what stopped it. */
export async function sendFile(job: Job): Promise<void> {
  const before = job.upload;

  // Asked before the source is, since a file may have finished while the app was closed.
  const resumed = new PartSender(job, outgoing(before));
  if (before.announced && !before.abandoned) await resumed.start();
  if (resumed.holds('ready')) return;

  const held = await fromDevice(job, job.openSource);
  const { source } = held;
  const isSame = await continues(job, resumed, held);
  if (!isSame && !held.isReplacement) throw new UploadError('changed');
  if (!isSame || before.abandoned) {
    // The old version goes first, or a late request could finish it beside the new one.
    const { abandoned } = await record(job, { type: 'abandon' });
    if (abandoned && (await resumed.withdraw()).outcome === 'kept') return;
    await record(job, { type: 'renew', identity: newIdentity(job.cipher) });
  }
  throwIfCancelled(job.signal);
  held.isChecked = true;

  await withRetries(job.clock, job.signal, job.makeFolder);
  const announced = await record(job, { type: 'announce', source: factsOf(source) });
  throwIfCancelled(job.signal);
  const file = { ...outgoing(announced, source.studio), isHeld: source.isHeld };
  const sender = file.id === before.fileId ? resumed : new PartSender(job, file);
  await sendContent(job, sender, file, source, announced.hashed);
}
