import { fromBase64, type Bytes } from '../../bytes';
import { pause, throwIfCancelled, unlessCancelled, within } from '../../cancelling';
import {
  NOTHING_HASHED,
  contentHashOf,
  withNextPart,
  type HashedParts,
} from '../../crypto/contentHash';
import { partCount } from '../../crypto/contentSizes';
import type { StudioRecord } from '../../crypto/itemKeys';
import { ignoreFailure } from '../../pacing';
import { repairName } from '../../rules/names';
import type { Keyed } from '../../sharing/shares';
import { UploadError, causeOf } from '../failures';
import type { HeldSource } from '../picking/heldSources';
import { factsOf, isSameVersion, type SourceFile } from '../picking/source';
import { newIdentity, type Upload } from '../queue/upload';
import { withRetries } from './attempts';
import {
  SLOW_STEP_MS,
  fromDevice,
  makePreviews,
  partsOf,
  readPart,
  record,
  sendOnlyPart,
  sendParts,
  withPreviews,
  type Job,
} from './job';
import { PartSender } from './partSender';
import { preparePictures, sendOriginal } from './picturesFirst';
import { hashFirstParts } from './sealing';
import type { OutgoingFile } from './target';

/** The event that ends a run. After any but `finish`, the file waits for another. */
type Ending = 'finish' | 'show' | 'skipPictures';

/** A file whose source has been checked and whose id has been saved, so that it may be sent. */
interface Announced {
  sender: PartSender;
  file: OutgoingFile;
  source: SourceFile;
  hashed?: HashedParts;
}

function outgoing(upload: Upload, studio?: StudioRecord): OutgoingFile {
  const { fileId, key, folderId, newFolders, name, source } = upload;
  const date = source.originalDate ?? source.modifiedAt ?? 0;
  return {
    id: fileId,
    key: fromBase64(key),
    folderId,
    newFolders,
    mimeType: source.mimeType,
    sizeBytes: source.size,
    isShowing: upload.stage === 'original' || undefined,
    record: { name, modifiedAt: date > 0 ? date : undefined },
    studio: { ...studio, originalName: studio?.originalName ?? repairName(source.name) },
  };
}

interface Sealer {
  /** To be called in the parts' order. */
  seal(part: number): Promise<Bytes[]>;
  /** Resolves once the hash of every part sealed so far is saved. No part may leave before. */
  saved(): Promise<unknown>;
  /** For when the last part has been sealed. */
  withHash(file: OutgoingFile): OutgoingFile;
}

function createSealer(job: Job, file: Keyed, source: SourceFile, from: HashedParts): Sealer {
  let hashed = from;
  let previous: Promise<unknown> = Promise.resolve();
  let saving: Promise<unknown> = Promise.resolve();

  async function sealAfter(earlier: Promise<unknown>, part: number): Promise<Bytes[]> {
    const [{ pieces, hash }] = await Promise.all([readPart(job, file, source, part), earlier]);
    if (part <= hashed.parts) return pieces;
    hashed = withNextPart(hashed, hash);
    const event = { type: 'hash', hashed } as const;
    // A file of one part cannot be spliced, so it does not wait for the save.
    if (partCount(source.size) === 1) void job.record(event);
    else saving = record(job, event);
    saving.catch(ignoreFailure);
    return pieces;
  }

  return {
    seal(part) {
      const sealing = sealAfter(previous, part);
      // Without the pieces, which would otherwise outlive their place in memory.
      previous = sealing.then(() => undefined);
      previous.catch(ignoreFailure);
      return sealing;
    },
    saved: () => saving,
    withHash: (described) => ({
      ...described,
      studio: { ...described.studio, contentHash: contentHashOf(hashed) },
    }),
  };
}

function ifSoon<T>(job: Job, work: Promise<T>): Promise<T | void> {
  const timer = within(job.signal);
  return Promise.race([work, pause(job.clock, SLOW_STEP_MS, timer.signal)]).finally(() =>
    timer.abort(),
  );
}

async function sendContent(
  job: Job,
  { sender, file, source, hashed = NOTHING_HASHED }: Announced,
): Promise<void> {
  const { signal } = job;
  const { seal, saved, withHash } = createSealer(job, file, source, hashed);
  const making = makePreviews(job, source).then((set) => withPreviews(job, file, set));
  making.catch(() => undefined);
  const parts = partsOf(source);

  const made = parts.length === 1 && !sender.holds(1) && (await ifSoon(job, making));
  if (made) return sendOnlyPart(job, sender, seal, () => withHash(made[0]), made[1]);

  async function sendPictures(): Promise<void> {
    const [, pictures] = await unlessCancelled(making, signal);
    const sending = [...pictures].map((picture) => sender.sendPicture(...picture));
    pictures.clear();
    await Promise.all(sending);
  }

  await sender.start();
  // A part that release 1.0 sent is read for its hash, and is not sent again.
  const needed = parts.filter((part) => !sender.holds(part) || part > hashed.parts);
  // The app may be asleep when the system has sent the last part, so it gets the pictures now.
  await Promise.all([sendParts(job, sender, needed, seal, saved), job.ahead && sendPictures()]);
  job.freeSlot();
  await sendPictures();
  await sender.complete(withHash((await making)[0]));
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

const renew = (job: Job): Promise<Upload> =>
  record(job, { type: 'renew', identity: newIdentity(job.cipher) });

async function announce(job: Job, resumed: PartSender, held: HeldSource): Promise<Announced> {
  const { source } = held;
  throwIfCancelled(job.signal);
  held.isChecked = true;

  await withRetries(job.clock, job.signal, job.makeFolder);
  const announced = await record(job, { type: 'announce', source: factsOf(source) });
  throwIfCancelled(job.signal);
  const file = { ...outgoing(announced, source.studio), isHeld: source.isHeld };
  const sender = file.id === job.upload.fileId ? resumed : new PartSender(job, file);
  return { sender, file, source, hashed: announced.hashed };
}

/** Null if the file that a new source was to replace turns out to have arrived whole. */
async function checkAndAnnounce(job: Job, resumed: PartSender): Promise<Announced | null> {
  const held = await fromDevice(job, job.openSource);
  const isSame = await continues(job, resumed, held);
  if (!isSame && !held.isReplacement) throw new UploadError('changed');
  if (!isSame || job.upload.abandoned) {
    // The old version goes first, or a late request could finish it beside the new one.
    const { abandoned } = await record(job, { type: 'abandon' });
    if (abandoned && (await resumed.withdraw()).outcome === 'kept') return null;
    await renew(job);
  }
  return announce(job, resumed, held);
}

async function showPhoto(job: Job, resumed: PartSender): Promise<Ending> {
  if (resumed.holds('showing')) return 'show';
  const prepared = await job.priority.preparing.use(job.signal, async () => {
    const announced = await checkAndAnnounce(job, resumed);
    if (!announced) return null;
    const { sender, file, source, hashed } = announced;
    return { sender, pictured: await preparePictures(job, file, source, hashed) };
  });
  if (!prepared) return 'finish';
  if (!prepared.pictured) return 'skipPictures';
  await prepared.sender.sendPicturesFirst(...prepared.pictured);
  return 'show';
}

/** A different file, if a person has agreed to it, is sent whole while the photo goes on showing. */
async function finishPhoto(job: Job, resumed: PartSender): Promise<void> {
  const held = await fromDevice(job, job.openSource);
  try {
    await sendOriginal(job, resumed, outgoing(job.upload), held.source);
  } catch (error) {
    if (!held.isReplacement || causeOf(error) !== 'changed') throw error;
    await renew(job);
    await sendContent(job, await announce(job, resumed, held));
  }
}

/** Takes one file from wherever it had got to through its next stage, or throws what stopped it. */
export async function sendFile(job: Job): Promise<Ending> {
  const { announced, abandoned, stage } = job.upload;

  // Asked before the source is, since a file may have finished while the app was closed.
  const resumed = new PartSender(job, outgoing(job.upload));
  if (announced && !abandoned) await resumed.start();
  if (resumed.holds('ready')) return 'finish';

  if (stage === 'pictures') return showPhoto(job, resumed);
  if (stage === 'original') await finishPhoto(job, resumed);
  else await checkAndAnnounce(job, resumed).then((file) => file && sendContent(job, file));
  return 'finish';
}
