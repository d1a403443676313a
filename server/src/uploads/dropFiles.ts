import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { fileObjects, files } from '../db/schema/uploads';
import { defineJob, enqueue } from '../jobs/job';
import { freeStorage } from './quota';

const KEYS_PER_JOB = 1000;

/** A row outlives its object, so the store never holds anything that the database has forgotten. */
export const deleteObjects = defineJob<{ keys: string[] }>({
  name: 'deleteObjects',
  async run(ctx, { keys }) {
    await ctx.objects.delete(keys);
    await ctx.db.delete(fileObjects).where(inArray(fileObjects.key, keys));
  },
});

/** The objects go if and only if this transaction commits. */
export async function discardObjects(tx: Database, which: SQL | undefined): Promise<void> {
  const objects = await tx
    .update(fileObjects)
    .set({ fileId: null, committed: false })
    .where(which)
    .returning({ key: fileObjects.key });
  for (let start = 0; start < objects.length; start += KEYS_PER_JOB) {
    const keys = objects.slice(start, start + KEYS_PER_JOB).map(({ key }) => key);
    await enqueue(tx, deleteObjects, { keys });
  }
}

/**
 * Removes files for good, finished or not: their rows, their share of storage and their objects.
 * An object that is still being written is left to its own request, or failing that to the sweep.
 */
export async function dropFiles(tx: Database, fileIds: readonly string[]): Promise<void> {
  if (fileIds.length === 0) return;
  const chosen = isAnyOf(files.id, fileIds);
  await tx.select({ id: files.id }).from(files).where(chosen).orderBy(files.id).for('update');
  const held = and(isAnyOf(fileObjects.fileId, fileIds), eq(fileObjects.committed, true));
  await discardObjects(tx, held);
  const { workspaceId, chargedBytes } = files;
  await freeStorage(
    tx,
    await tx.delete(files).where(chosen).returning({ workspaceId, chargedBytes }),
  );
}

export async function dropUnfinished(tx: Database, ...which: [SQL, ...SQL[]]): Promise<void> {
  const unfinished = await tx
    .select({ id: files.id })
    .from(files)
    .where(and(...which, isNotNull(files.lapsesAt)))
    .orderBy(files.id)
    .for('update');
  await dropFiles(
    tx,
    unfinished.map(({ id }) => id),
  );
}
