// A gallery's photo is sent in two runs: its pictures with its content hash, and later its original.
import type { Bytes } from '../../bytes';
import { throwIfCancelled } from '../../cancelling';
import {
  NOTHING_HASHED,
  contentHashOf,
  withNextPart,
  type HashedParts,
} from '../../crypto/contentHash';
import { partCount } from '../../crypto/contentSizes';
import { UploadError } from '../failures';
import type { SourceFile } from '../picking/source';
import {
  makePreviews,
  partsOf,
  readPart,
  record,
  sendOnlyPart,
  sendParts,
  withPreviews,
  type Job,
} from './job';
import type { PartSender } from './partSender';
import { hashFirstParts, type SealedPictures } from './sealing';
import type { OutgoingFile } from './target';

/** Null for a photo that this device cannot picture, which has nothing to show until it is whole. */
export async function preparePictures(
  job: Job,
  file: OutgoingFile,
  source: SourceFile,
  earlier: HashedParts | undefined,
): Promise<[OutgoingFile, SealedPictures] | null> {
  const [made, hashed] = await Promise.all([
    makePreviews(job, source),
    hashFirstParts(partCount(source.size), (part) => readPart(job, null, source, part)),
  ]);
  throwIfCancelled(job.signal);
  // Pictures that were sent with the earlier hash may still arrive.
  if (earlier && earlier.chain !== hashed.chain) throw new UploadError('changed');
  const studio = { ...file.studio, contentHash: contentHashOf(hashed) };
  const [described, pictures] = await withPreviews(job, { ...file, studio }, made);
  if (!pictures.has('thumbnail') || !pictures.has('preview')) return null;
  await record(job, { type: 'hash', hashed });
  return [described, pictures];
}

/**
 * Gives the function that seals a part, and refuses one that is not the pictured file's. A part
 * that the server has stored stays, so a wrong one would spoil the photo for every device.
 */
async function checkedSealer(
  job: Job,
  file: OutgoingFile,
  source: SourceFile,
): Promise<(part: number) => Promise<Bytes[]>> {
  const { hashed: whole = NOTHING_HASHED } = job.upload;
  const chains: HashedParts[] = [NOTHING_HASHED];
  const after = (part: number, hash: Bytes): HashedParts =>
    withNextPart(chains[part - 1] ?? NOTHING_HASHED, hash);

  if (source.size !== file.sizeBytes) throw new UploadError('changed');
  // An only part is checked as it is sealed, so it is read just once.
  for (const part of partsOf(source)) {
    chains.push(
      whole.parts === 1 ? whole : after(part, (await readPart(job, null, source, part)).hash),
    );
  }
  if (chains.at(-1)?.chain !== whole.chain) throw new UploadError('changed');

  return async (part) => {
    const { pieces, hash } = await readPart(job, file, source, part);
    if (after(part, hash).chain !== chains[part]?.chain) throw new UploadError('changed');
    return pieces;
  };
}

export async function sendOriginal(
  job: Job,
  sender: PartSender,
  file: OutgoingFile,
  source: SourceFile,
): Promise<void> {
  const seal = await checkedSealer(job, file, source);
  if (partCount(file.sizeBytes) === 1) return sendOnlyPart(job, sender, seal, () => file);
  const needed = partsOf(source).filter((part) => !sender.holds(part));
  await sendParts(job, sender, needed, seal);
  job.freeSlot();
  await sender.complete(file);
}
