import { isAnyOf, type Database } from '../db/database';
import { fileObjects, files } from '../db/schema/uploads';
import { defineJob, enqueue } from '../jobs/job';
import { freeStorage } from './quota';

const KEYS_PER_JOB = 1000;

export const deleteObjects = defineJob<{ keys: string[] }>({
  name: 'deleteObjects',
  run: (ctx, { keys }) => ctx.objects.delete(keys),
});

/** The objects go if and only if the transaction that dropped their rows commits. */
export async function discardObjects(tx: Database, objects: { key: string }[]): Promise<void> {
  for (let start = 0; start < objects.length; start += KEYS_PER_JOB) {
    const keys = objects.slice(start, start + KEYS_PER_JOB).map(({ key }) => key);
    await enqueue(tx, deleteObjects, { keys });
  }
}

/** Removes files for good, finished or not: their rows, their share of storage and their objects. */
export async function dropFiles(tx: Database, fileIds: readonly string[]): Promise<void> {
  if (fileIds.length === 0) return;
  const chosen = isAnyOf(files.id, fileIds);
  await tx.select({ id: files.id }).from(files).where(chosen).orderBy(files.id).for('update');
  const objects = await tx
    .delete(fileObjects)
    .where(isAnyOf(fileObjects.fileId, fileIds))
    .returning({ key: fileObjects.key });
  const dropped = await tx.delete(files).where(chosen).returning({
    workspaceId: files.workspaceId,
    purpose: files.purpose,
    sizeBytes: files.sizeBytes,
  });
  await discardObjects(tx, objects);
  await freeStorage(tx, dropped);
}
