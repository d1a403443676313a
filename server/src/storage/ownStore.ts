// A database and its object store hold the same id, so that neither is ever used with a stranger.
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { ApiError } from '@glassine/core/api/errors';
import { eq } from 'drizzle-orm';
import { createDiskObjects, objectPath } from '../adapters/objects/diskObjects';
import { LostObjectError, SERVICE_PREFIX, type ObjectStore } from '../adapters/objects/objectStore';
import { onlyRow, type Database } from '../db/database';
import { installation } from '../db/schema/operations';
import { fileObjects } from '../db/schema/uploads';

const ID_KEY = `${SERVICE_PREFIX}store-id`;
const ID_SPAN = { start: 0, end: 36 };
const SAMPLE_SIZE = 20;

function nullIfLost(error: unknown): null {
  if (error instanceof LostObjectError) return null;
  throw error;
}

const idIn = (store: ObjectStore): Promise<string | null> =>
  store.get(ID_KEY, ID_SPAN).then(text, nullIfLost);

async function writeId(store: ObjectStore, id: string): Promise<void> {
  await store.delete([ID_KEY]);
  await store.put(ID_KEY, Readable.from(Buffer.from(id)), id.length);
}

/** Whether the store has most of a sample of the database's objects. Null if there are none. */
async function hasItsObjects(db: Database, store: ObjectStore): Promise<boolean | null> {
  const sample = await db
    .select({ key: fileObjects.key })
    .from(fileObjects)
    .where(eq(fileObjects.committed, true))
    .orderBy(fileObjects.key)
    .limit(SAMPLE_SIZE);
  let found = 0;
  for (const { key } of sample) {
    if (await store.get(key, { start: 0, end: 1 }).then((body) => body.toArray(), nullIfLost))
      found++;
  }
  return sample.length === 0 ? null : found > sample.length / 2;
}

function stranger(theirId: string | null): Error {
  const cause = theirId
    ? 'this store belongs to another database. Is DATABASE_URL right, and has its backup been restored?'
    : 'this is not the store that holds this database’s files. Is its disk mounted?';
  return new Error(`${cause}\nTo use it all the same, run \`npm run adopt-store\`.`);
}

/**
 * Gives the id that the two share, and throws if the store is a stranger. A store is tied to a new
 * database if it has no id, and to any database whose objects it holds, as after an upgrade from 1.0.
 */
export function tieStore(
  db: Database,
  store: ObjectStore,
  { adoptsStranger = false } = {},
): Promise<string> {
  return db.transaction(async (tx) => {
    const { storeId, hasStore } = onlyRow(await tx.select().from(installation).for('update'));
    const theirId = await idIn(store);
    if (theirId !== storeId) {
      const isOurs = (await hasItsObjects(tx, store)) ?? (!hasStore && !theirId);
      if (!isOurs && !adoptsStranger) throw stranger(theirId);
      await writeId(store, storeId);
    }
    if (!hasStore) await tx.update(installation).set({ hasStore: true });
    return storeId;
  });
}

/** For a folder, whose disk can be unmounted under a running server and leave another in its place. */
export function whileMounted(folder: string, storeId: string): ObjectStore {
  const store = createDiskObjects(folder);
  let knownStamp: string | undefined;

  /** Every write asks, so the id is read again only when its file is not the same one. */
  async function requireMounted(): Promise<void> {
    const file = await stat(objectPath(folder, ID_KEY)).catch(() => undefined);
    const stamp = file && [file.dev, file.ino, file.ctimeMs].join();
    if (stamp && stamp === knownStamp) return;
    if ((await idIn(store)) !== storeId) {
      throw new ApiError(503, 'store_missing', 'The server can’t reach its disk. Try again later.');
    }
    knownStamp = stamp;
  }

  return {
    ...store,
    put: (...object) => requireMounted().then(() => store.put(...object)),
    delete: (keys) => requireMounted().then(() => store.delete(keys)),
    get: (key, range) =>
      store.get(key, range).catch(async (error: unknown) => {
        await requireMounted();
        throw error;
      }),
  };
}
