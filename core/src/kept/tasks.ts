import { isApiError, isTemporary } from '../api/errors';
import { tryEach, type Task } from '../background/scheduler';
import { stopAll, watchWorkspaces, type TaskDevice } from '../background/tasks';
import { throwIfCancelled, within } from '../cancelling';
import { SECOND } from '../clock';
import type { Content } from '../crypto/content';
import { fileIdsOf } from '../galleries/arrangement';
import type { Gallery } from '../galleries/gallery';
import { savedArrangement } from '../galleries/loadGalleries';
import { filesAmong, isFile } from '../library/item';
import type { Library } from '../library/library';
import { wholeLibrary } from '../library/placeItems';
import { readAndSave } from '../sync/savedReplies';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { KeptShoots } from './keptShoots';
import { fetchPiece, piecesHolding, type Piece } from './pieces';
import type { KeptRecord } from './shoot';

/** Leaves a browser's other connections to whatever is on screen. */
const FETCHES_AT_ONCE = 3;

/** Has each kept shoot list what its folder or gallery holds now. */
export function followKept(device: TaskDevice, kept: KeptShoots): Task<'followKept'> {
  const { hub } = device;
  const fileIdsIn = new WeakMap<Gallery, string[]>();

  function followFolder({ library, confirmed }: OpenWorkspace, id: string): Promise<void> {
    const folder = library.get(id) ?? confirmed(id);
    if (!folder) return kept.remove(id);
    const files = library.descendants(id).filter(isFile);
    return kept.follow(id, { name: folder.name, files, isDeleted: !library.get(id) || undefined });
  }

  async function followGallery(open: OpenWorkspace, id: string): Promise<void> {
    await open.rows.sync();
    const gallery = open.rows.get('galleries', id);
    // One that is there but cannot be read stays as it was.
    if (!gallery) return open.rows.has(id) ? undefined : kept.remove(id);
    // Saving its list of photos is what lets the gallery open offline.
    const fileIds =
      fileIdsIn.get(gallery) ??
      fileIdsOf(await readAndSave(device, savedArrangement(open.workspace, id)));
    fileIdsIn.set(gallery, fileIds);
    await kept.follow(id, { name: gallery.title, files: filesAmong(await open.sync(), fileIds) });
  }

  async function removeOutOfReach(): Promise<void> {
    const outOfReach = (): KeptRecord[] =>
      kept.records.filter((record) => !hub.workspaces.some(({ id }) => id === record.workspaceId));
    // Another tab may have made the workspace a moment ago.
    if (outOfReach().length > 0) await hub.refresh();
    for (const { id } of outOfReach()) await kept.remove(id);
  }

  return {
    name: 'followKept',
    restMs: 2 * SECOND,
    watch: (ask) => watchWorkspaces(hub, ['library', 'galleries'], ask),
    async run(workspaceId) {
      if (!kept.list) await kept.load();
      await removeOutOfReach();
      const records = kept.records.filter((record) => record.workspaceId === workspaceId);
      const open = records.length > 0 && hub.open(workspaceId);
      if (!open) return;
      await open.sync();
      await tryEach(records, ({ kind, id }) =>
        kind === 'folder' ? followFolder(open, id) : followGallery(open, id),
      );
    },
  };
}

function* lacking(
  kept: KeptShoots,
  { contents }: KeptRecord,
  library: Library,
): Generator<[Content, Piece]> {
  for (const content of contents) {
    const key = library.get(content.fileId)?.key;
    if (!key) continue;
    for (const piece of piecesHolding(content)) {
      if (kept.lacks(piece)) yield [{ ...content, key }, piece];
    }
  }
}

/** One damaged file holds up no other, while a lost connection or a full disk stops them all. */
async function fetchShoot(
  open: OpenWorkspace,
  kept: KeptShoots,
  record: KeptRecord,
  outer: AbortSignal,
): Promise<void> {
  const waiting = lacking(kept, record, await wholeLibrary(open));
  const stop = within(outer);
  const errors: unknown[] = [];

  async function work(): Promise<void> {
    for (const [content, piece] of waiting) {
      try {
        const sealed = await fetchPiece(open.account, content, piece, stop.signal);
        throwIfCancelled(stop.signal);
        await kept.put(piece, sealed);
      } catch (error) {
        if (stop.signal.aborted || isTemporary(error) || isApiError(error, 'device_full'))
          throw error;
        errors.push(error);
      }
    }
  }

  await Promise.all(Array.from({ length: FETCHES_AT_ONCE }, work)).finally(() => stop.abort());
  if (errors.length > 0) throw errors[0];
}

export const fetchKept = (
  { hub }: TaskDevice,
  kept: KeptShoots,
  needs: 'wifi' | 'online',
): Task<'fetchKept'> => ({
  name: 'fetchKept',
  needs,
  watch: (ask) => stopAll([kept.onNeed(() => ask()), watchWorkspaces(hub, [], () => ask())]),
  run: (_key, signal) =>
    tryEach(kept.records, async (record) => {
      const open = hub.open(record.workspaceId);
      if (!open || signal.aborted) return;
      kept.report(record.id, undefined);
      await fetchShoot(open, kept, record, signal).catch((error: unknown) => {
        if (!signal.aborted) kept.report(record.id, error);
        throw error;
      });
    }),
});
