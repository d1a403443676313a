import pLimit from 'p-limit';
import { PICTURES } from '../api/contracts/uploadsFields';
import { listUnmarked } from '../api/contracts/watermarks';
import type { Task } from '../background/scheduler';
import { inEachWorkspace, type TaskDevice } from '../background/tasks';
import { throwIfCancelled } from '../cancelling';
import { SECOND } from '../clock';
import { markedVariant } from '../crypto/renditions';
import { openLibraryFile } from '../downloads/libraryFiles';
import { readWhole } from '../downloads/streams';
import { isFile } from '../library/item';
import { savePictures } from '../uploads/sending/storeFile';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { loadWatermark, type DrawWatermark, type VersionedWatermark } from './watermark';

/** Enough that some are fetched and sent while others are drawn. */
const PHOTOS_AT_ONCE = 6;

/**
 * A marked picture's revision is the mark's version plus the revision of the preview under it. Both
 * only rise, so the server can tell what is out of date, and refuses a late picture of an old mark.
 */
async function markPhoto(
  open: OpenWorkspace,
  draw: DrawWatermark,
  { version, mark }: VersionedWatermark,
  fileId: string,
  signal?: AbortSignal,
): Promise<void> {
  throwIfCancelled(signal);
  const file = open.confirmed(fileId);
  if (!isFile(file) || !file.pictures.preview) throw new Error('A photo cannot be read');
  const revision = version + file.pictures.preview.revision;
  const due = PICTURES.filter(
    (picture) => (file.pictures[markedVariant(picture)]?.revision ?? 0) < revision,
  );
  if (due.length === 0) return;

  const preview = await readWhole(openLibraryFile(open.account, file, 'preview'), { signal });
  const drawn = await draw(preview, mark, signal);
  for (const picture of due) {
    const variant = markedVariant(picture);
    const pictures = { [variant]: { revision: revision - 1, sizeBytes: 0 } };
    await savePictures(open, { ...file, pictures }, { [variant]: drawn[picture] });
  }
}

/**
 * Marks every photo that a watermarked link is waiting for. The server keeps the count, so any
 * editor's device carries on where another stopped. A photo that fails holds up no other.
 */
export async function markWaitingPhotos(
  open: OpenWorkspace,
  draw: DrawWatermark,
  signal?: AbortSignal,
): Promise<void> {
  const params = { id: open.workspace.id };
  const errors: unknown[] = [];
  const tried = new Set<string>();
  for (;;) {
    const query = { skip: errors.length };
    const { fileIds } = await open.account.api.call(listUnmarked, { params, query, signal });
    if (fileIds.length === 0) break;
    const [current] = await Promise.all([loadWatermark(open), open.sync()]);
    const untried = fileIds.filter((id) => !tried.has(`${id} ${current?.version}`));
    if (!current || untried.length === 0) break;
    await pLimit(PHOTOS_AT_ONCE).map(untried, async (id) => {
      tried.add(`${id} ${current.version}`);
      await markPhoto(open, draw, current, id, signal).catch((error) => errors.push(error));
    });
  }
  if (errors.length > 0) throw errors[0];
}

export const drawWatermarks = (
  { account, hub }: TaskDevice,
  draw: DrawWatermark,
  needs: Task['needs'],
): Task<'drawWatermarks'> =>
  inEachWorkspace(hub, {
    name: 'drawWatermarks',
    events: ['library', 'links', 'galleries', 'watermark'],
    needs,
    restMs: SECOND,
    async run({ id }, signal) {
      const links = hub.rows(id)?.list('links').rows ?? [];
      if (!links.some(({ rights }) => rights.watermark)) return;
      // Opening a workspace loads its whole index, so that waits until there is something to do.
      const input = { params: { id }, query: { skip: 0 } };
      const { fileIds } = await account.api.call(listUnmarked, input);
      const open = fileIds.length > 0 && hub.open(id);
      if (open) await markWaitingPhotos(open, draw, signal);
    },
  });
