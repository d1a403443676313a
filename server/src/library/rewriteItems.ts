import type { RecordSwap } from '@glassine/core/api/contracts/library';
import { ApiError, notFound } from '@glassine/core/api/errors';
import type { Base64 } from '@glassine/core/bytes';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { folders } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { journalPlacings } from '../restoring/placings';
import { requireCurrentKey } from '../workspaces/beginChange';
import type { TreeChange } from './changeTree';
import { isLibraryFile } from './itemRows';
import { isLive, pathTo } from './tree';

type Given = Partial<RecordSwap> & { id: string; keyWrapped?: Base64 };

/** Stands for each item's own bytes in the columns given to `rewrite`. */
const given = (field: keyof Given): SQL => sql`decode(given.${sql.identifier(field)}, 'base64')`;

interface Rewrite {
  where(table: typeof folders | typeof files): SQL | undefined;
  folder: PgUpdateSetSource<typeof folders>;
  file: PgUpdateSetSource<typeof files>;
}

/** Alters a mix of files and folders in two statements, and says whether it found them all. */
async function rewrite(
  { tx, workspace: { changeNumber } }: TreeChange,
  items: readonly Given[],
  { where, folder, file }: Rewrite,
): Promise<boolean> {
  if (items.length === 0) return true;
  const rows = [...new Map(items.map((item) => [item.id, item])).values()];
  const column = (field: keyof Given): SQL => sql`${sql.param(rows.map((row) => row[field]))}`;
  const source = sql`unnest(
    ${column('id')}::uuid[], ${column('changeNumber')}::bigint[], ${column('nameEnc')}::text[],
    ${column('studioEnc')}::text[], ${column('keyWrapped')}::text[]
  ) as given (id, "changeNumber", "nameEnc", "studioEnc", "keyWrapped")`;
  const inFolders = await tx
    .update(folders)
    .set({ ...folder, changeNumber })
    .from(source)
    .where(and(eq(folders.id, sql`given.id`), where(folders)));
  const inFiles = await tx
    .update(files)
    .set({ ...file, changeNumber })
    .from(source)
    .where(and(eq(files.id, sql`given.id`), where(files)));
  return (inFolders.rowCount ?? 0) + (inFiles.rowCount ?? 0) === rows.length;
}

export async function placeItems(
  change: TreeChange,
  parentId: string | null,
  items: { id: string; keyWrapped: Base64 }[],
): Promise<void> {
  const { id, keyVersion } = change.workspace;
  const foundAll = await rewrite(change, items, {
    where: (table) => isLive(table, id),
    folder: { parentId, folderKeyWrapped: given('keyWrapped'), keyVersion },
    file: { folderId: parentId, fileKeyWrapped: given('keyWrapped'), keyVersion },
  });
  if (!foundAll) throw notFound('item');
  const path = await pathTo(change.tx, parentId);
  await journalPlacings(change.tx, id, { to: 'folder', ids: items.map((item) => item.id), path });
}

const itemChanged = (): ApiError =>
  new ApiError(409, 'item_changed', 'This item has just changed. Try again.');

/** A wrapped key also names its parent, so one made before another device's move is refused. */
export async function releaseHeld(
  change: TreeChange,
  keyVersion: number,
  items: readonly { id: string; changeNumber: number; keyWrapped: Base64 }[],
): Promise<void> {
  requireCurrentKey(change.workspace, keyVersion);
  const foundAll = await rewrite(change, items, {
    where: (table) =>
      and(isLive(table, change.workspace.id), eq(table.changeNumber, sql`given."changeNumber"`)),
    folder: { isHeld: false, folderKeyWrapped: given('keyWrapped'), keyVersion },
    file: { isHeld: false, fileKeyWrapped: given('keyWrapped'), keyVersion },
  });
  if (!foundAll) throw itemChanged();
}

/**
 * Replaces all of the records or none, in Recently Deleted too. It compares change numbers, so it
 * comes before anything else in its change that alters the same rows.
 */
export async function swapRecords(
  change: TreeChange,
  keyVersion: number,
  swaps: readonly RecordSwap[],
): Promise<void> {
  requireCurrentKey(change.workspace, keyVersion);
  const nameEnc = given('nameEnc');
  const foundAll = await rewrite(change, swaps, {
    where: (table) =>
      and(
        eq(table.workspaceId, change.workspace.id),
        eq(table.changeNumber, sql`given."changeNumber"`),
        table === files ? isLibraryFile : undefined,
      ),
    folder: { nameEnc },
    file: {
      nameEnc,
      studioEnc: sql`coalesce(${given('studioEnc')}, ${files.studioEnc})`,
      studioKeyVersion: sql`case
        when given."studioEnc" is null then ${files.studioKeyVersion} else ${keyVersion}
      end`,
    },
  });
  if (!foundAll) throw itemChanged();
}
