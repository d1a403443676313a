import { tryEach, type Task } from '../background/scheduler';
import { inEachWorkspace, type TaskDevice } from '../background/tasks';
import { throwIfCancelled } from '../cancelling';
import { SECOND } from '../clock';
import { CUT_OF, isMarkedVariant } from '../crypto/renditions';
import { openLibraryFile } from '../downloads/libraryFiles';
import { readWhole } from '../downloads/streams';
import type { FileItem } from '../library/item';
import { ascending } from '../lists';
import { readJpegHeader } from '../previews/jpegHeader';
import type { ShrinkJpeg } from '../previews/previews';
import { encodeWithin, pictureSize, PREVIEW } from '../previews/sizes';
import { savePictures } from '../uploads/sending/storeFile';
import { MARKED_PREVIEW } from '../watermarks/layout';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { coverOf } from './cover';
import { cutRevision, planCut } from './coverCut';
import type { Gallery } from './gallery';

/** A lighter preview, or a cut that keeps more of its pixels, would save nobody any time. */
const WORTH_CUTTING = { leastBytes: 100_000, mostKept: 0.8 };

function isWorthCutting(
  { record: { width, height }, pictures }: FileItem,
  gallery: Gallery,
): boolean {
  if (!width || !height || (pictures.preview?.sizeBytes ?? 0) < WORTH_CUTTING.leastBytes)
    return false;
  const preview = pictureSize({ width, height }, PREVIEW);
  const { size } = planCut(preview, gallery);
  return size.width * size.height <= WORTH_CUTTING.mostKept * preview.width * preview.height;
}

const isOnShow = ({ publishedAt, archivedAt }: Gallery): boolean =>
  publishedAt !== null && archivedAt === null;

/** A file has room for one cut, so where galleries share a cover it follows the newest of them. */
function coversOnShow({ rows, library }: OpenWorkspace): Map<FileItem, Gallery> {
  const oldestFirst = rows
    .list('galleries')
    .rows.filter(isOnShow)
    .sort((a, b) => a.createdAt - b.createdAt || ascending(a.id, b.id));
  const covers = new Map<FileItem, Gallery>();
  for (const gallery of oldestFirst) {
    const file = coverOf(gallery, library);
    if (file && isWorthCutting(file, gallery)) covers.set(file, gallery);
  }
  return covers;
}

/** The marked cut comes from the marked preview, so it can show nothing that Proofs do not. */
export async function cutCover(
  open: OpenWorkspace,
  shrink: ShrinkJpeg,
  [file, gallery]: [FileItem, Gallery],
  signal?: AbortSignal,
): Promise<void> {
  for (const [from, variant] of CUT_OF) {
    throwIfCancelled(signal);
    const source = file.pictures[from];
    if (!source) continue;
    const held = file.pictures[variant]?.revision;
    const { primitives } = open.account;
    const revision = await cutRevision(primitives, { ...source, key: file.key }, gallery, held);
    if (revision === held) continue;

    const preview = await readWhole(openLibraryFile(open.account, file, from), { signal });
    const whole = readJpegHeader(preview);
    if (!whole) continue;
    const { size, part } = planCut(whole, gallery);
    const spec = isMarkedVariant(from) ? MARKED_PREVIEW : PREVIEW;
    const cut = await encodeWithin(spec, (quality) => shrink(preview, size, quality, part));
    const pictures = { [variant]: { revision: revision - 1, sizeBytes: 0 } };
    await savePictures(open, { ...file, pictures }, { [variant]: cut });
  }
}

/** Neither object ever changes, so a pair that has been seen to needs no second look. */
const seenTo = new WeakMap<FileItem, Gallery>();

const unseenCovers = (open: OpenWorkspace): [FileItem, Gallery][] =>
  [...coversOnShow(open)].filter(([file, gallery]) => seenTo.get(file) !== gallery);

/** Cuts the cover of each published gallery that has no cut, or one for another design. */
export async function cutWaitingCovers(
  open: OpenWorkspace,
  shrink: ShrinkJpeg,
  signal?: AbortSignal,
): Promise<void> {
  await Promise.all([open.sync(), open.rows.sync()]);
  await tryEach(unseenCovers(open), async (cover) => {
    await cutCover(open, shrink, cover, signal);
    seenTo.set(...cover);
  });
}

export const cutCovers = (
  { hub }: TaskDevice,
  shrink: ShrinkJpeg,
  needs: Task['needs'],
): Task<'cutCovers'> =>
  inEachWorkspace(hub, {
    name: 'cutCovers',
    events: ['library', 'galleries'],
    needs,
    restMs: 5 * SECOND,
    async run({ id }, signal) {
      // Not worth loading an index for: whoever changes a cover has its workspace open.
      const open = hub.ifOpen(id);
      if (!open?.rows.list('galleries').rows.some(isOnShow)) return;
      await open.sync();
      if (unseenCovers(open).length > 0) await cutWaitingCovers(open, shrink, signal);
    },
  });
