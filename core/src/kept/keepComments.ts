import {
  THREADS,
  savedClients,
  savedOpenThreads,
  savedTallies,
  savedThreads,
} from '../activity/savedComments';
import type { LiveEvent } from '../api/contracts/events';
import { isApiError } from '../api/errors';
import type { Ask, Task } from '../background/scheduler';
import { stopAll, type TaskDevice } from '../background/tasks';
import { throwIfCancelled } from '../cancelling';
import { SECOND } from '../clock';
import { readAndSave, savedNames } from '../sync/savedReplies';
import type { KeptShoots } from './keptShoots';

/** Stands among a gallery's photos for its list of clients and its retouch list. */
const LISTS = 'lists';

/** Saves what has been said in each kept gallery, and by whom, for reading offline. */
export function keepComments(device: TaskDevice, kept: KeptShoots): Task<'keepComments'> {
  const { hub, vault } = device;
  /** For each kept gallery, the photos whose saved threads no event has outdated. */
  const current = new Map<string, Set<string>>();

  function askForNew(ask: Ask): void {
    const ids = kept.records.flatMap(({ kind, id }) => (kind === 'gallery' ? id : []));
    for (const id of current.keys()) if (!ids.includes(id)) current.delete(id);
    for (const id of ids.filter((one) => !current.has(one))) {
      current.set(id, new Set());
      ask(id);
    }
  }

  function askForAll(ask: Ask): void {
    current.clear();
    askForNew(ask);
  }

  function askForChanged(ask: Ask, { subjectId, photoIds }: LiveEvent): void {
    const saved = current.get(String(subjectId));
    if (!saved) return;
    if (!photoIds) saved.clear();
    for (const photoId of String(photoIds).split(',')) saved.delete(photoId);
    ask(String(subjectId));
  }

  /** With those that were saved before, whose comments may all have been deleted since. */
  async function photosWithThreads(id: string): Promise<Set<string>> {
    const tallies = await readAndSave(device, savedTallies(id));
    const commented = tallies.filter(({ comments }) => comments > 0).map((photo) => photo.id);
    return new Set([...commented, ...(await savedNames(vault, id, THREADS))]);
  }

  async function saveOutdated(id: string, saved: Set<string>, signal: AbortSignal): Promise<void> {
    const outdated = [...(await photosWithThreads(id))].filter((photoId) => !saved.has(photoId));
    if (outdated.length > 0) saved.delete(LISTS);
    for (const part of [LISTS, ...outdated].filter((one) => !saved.has(one))) {
      throwIfCancelled(signal);
      // Marked first, so that an event during the read outdates it again.
      saved.add(part);
      await save(id, part).catch((error: unknown) => {
        if (isGone(error)) return;
        saved.delete(part);
        throw error;
      });
    }
  }

  const save = (id: string, part: string): Promise<unknown> =>
    part === LISTS
      ? Promise.all([
          readAndSave(device, savedClients(id)),
          readAndSave(device, savedOpenThreads(id)),
        ])
      : readAndSave(device, savedThreads(id, part));

  return {
    name: 'keepComments',
    // Each guest's heart is an event.
    restMs: 10 * SECOND,
    watch(ask) {
      askForAll(ask);
      return stopAll([
        kept.subscribe(() => askForNew(ask)),
        hub.onEvent('connected', () => askForAll(ask)),
        hub.onEvent('tallies', (event) => askForChanged(ask, event)),
      ]);
    },
    async run(id, signal) {
      const saved = current.get(id);
      if (!saved) return;
      await saveOutdated(id, saved, signal).catch((error: unknown) => {
        if (!isGone(error)) throw error;
      });
    },
  };
}

/** A photo that has left its gallery, or a gallery that `followKept` is about to let go. */
const isGone = (error: unknown): boolean => isApiError(error) && error.status === 404;
