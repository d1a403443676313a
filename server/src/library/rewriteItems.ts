import { notFound } from '@glassine/core/api/errors';
import type { Base64 } from '@glassine/core/bytes';
import { and, eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { folders } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import type { TreeChange } from './changeTree';
import { isLive } from './tree';

/** Stands for each item's own bytes in the columns given to `rewrite`. */
const OWN_BYTES = sql`decode(given.bytes, 'base64')`;

interface Columns {
  folder: PgUpdateSetSource<typeof folders>;
  file: PgUpdateSetSource<typeof files>;
}

/** Alters a mix of files and folders in two statements, and refuses unless all are in the Library. */
async function rewrite(
  { tx, workspace }: TreeChange,
  bytesById: Map<string, Base64>,
  columns: Columns,
): Promise<void> {
  if (bytesById.size === 0) return;
  const given = sql`unnest(
    ${sql.param([...bytesById.keys()])}::uuid[], ${sql.param([...bytesById.values()])}::text[]
  ) as given (id, bytes)`;
  const { changeNumber } = workspace;
  const inFolders = await tx
    .update(folders)
    .set({ ...columns.folder, changeNumber })
    .from(given)
    .where(and(eq(folders.id, sql`given.id`), isLive(folders, workspace.id)));
  const inFiles = await tx
    .update(files)
    .set({ ...columns.file, changeNumber })
    .from(given)
    .where(and(eq(files.id, sql`given.id`), isLive(files, workspace.id)));
  if ((inFolders.rowCount ?? 0) + (inFiles.rowCount ?? 0) !== bytesById.size)
    throw notFound('item');
}

export function placeItems(
  change: TreeChange,
  parentId: string | null,
  items: { id: string; keyWrapped: Base64 }[],
): Promise<void> {
  const { keyVersion } = change.workspace;
  return rewrite(change, new Map(items.map(({ id, keyWrapped }) => [id, keyWrapped])), {
    folder: { parentId, folderKeyWrapped: OWN_BYTES, keyVersion },
    file: { folderId: parentId, fileKeyWrapped: OWN_BYTES, keyVersion },
  });
}

/** Items without a new record are left as they are. */
export function replaceRecords(
  change: TreeChange,
  items: { id: string; nameEnc?: Base64 }[],
): Promise<void> {
  const records = new Map(items.flatMap(({ id, nameEnc }) => (nameEnc ? [[id, nameEnc]] : [])));
  return rewrite(change, records, { folder: { nameEnc: OWN_BYTES }, file: { nameEnc: OWN_BYTES } });
}
