import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { ApiError, notFound } from '@glassine/core/api/errors';
import type { getChanges } from '@glassine/core/api/contracts/library';
import { ascending } from '@glassine/core/lists';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { folders, tombstones } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';
import { requireRole } from '../workspaces/access';
import { ROWS_TO_ASK, cutPage, fileColumns, folderColumns, isLibraryFile } from './itemRows';

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** One change can alter more rows than a page holds, so a place in the feed has an id too. */
interface Place {
  changeNumber: number;
  id: string;
}

interface Cursor extends Place {
  /** The device holds nothing that was purged up to this change. */
  purgesKnown: number;
}

const inFeedOrder = (a: Place, b: Place): number =>
  a.changeNumber - b.changeNumber || ascending(a.id, b.id);

const writeCursor = (cursor: Cursor): string =>
  `${cursor.purgesKnown}.${cursor.changeNumber}.${cursor.id}`;

function readCursor(text: string | undefined, workspace: typeof workspaces.$inferSelect): Cursor {
  const latest = workspace.changeNumber;
  if (text === undefined) return { purgesKnown: latest, changeNumber: 0, id: LAST_ID };

  const [purgesKnown, changeNumber, id = LAST_ID] = text.split('.');
  const cursor = { purgesKnown: Number(purgesKnown), changeNumber: Number(changeNumber), id };
  // A cursor is ahead of the workspace when the database has been restored from a backup.
  if (cursor.purgesKnown < workspace.forgottenUpTo || cursor.changeNumber > latest) {
    throw new ApiError(410, 'cursor_expired', 'This device has to load the Library again.');
  }
  return cursor;
}

/**
 * Every change up to the counter read here has committed. A row that changes again meanwhile moves
 * past it and comes with a later call, so the three reads need no common snapshot.
 */
export async function changesSince(
  { db }: Context,
  caller: Caller,
  workspaceId: string,
  cursorText: string | undefined,
): Promise<EndpointOutput<typeof getChanges>> {
  await requireRole(db, caller, workspaceId, 'viewer');
  const [workspace] = await db.select().from(workspaces).where(eq(workspaces.id, workspaceId));
  if (!workspace) throw notFound('workspace');
  const { changeNumber } = workspace;
  const from = readCursor(cursorText, workspace);

  const after = (table: typeof folders | typeof files | typeof tombstones, place: Place): SQL[] => [
    eq(table.workspaceId, workspaceId),
    sql`(${table.changeNumber}, ${table.id}) > (${place.changeNumber}, ${place.id})`,
    lte(table.changeNumber, changeNumber),
  ];
  const purgesFrom =
    from.changeNumber > from.purgesKnown ? from : { changeNumber: from.purgesKnown, id: LAST_ID };
  const [folderRows, fileRows, purged] = await Promise.all([
    db
      .select(folderColumns)
      .from(folders)
      .where(and(...after(folders, from)))
      .orderBy(folders.changeNumber, folders.id)
      .limit(ROWS_TO_ASK),
    db
      .select(fileColumns)
      .from(files)
      .where(and(...after(files, from), isLibraryFile))
      .orderBy(files.changeNumber, files.id)
      .limit(ROWS_TO_ASK),
    db
      .select({ id: tombstones.id, changeNumber: tombstones.changeNumber })
      .from(tombstones)
      .where(and(...after(tombstones, purgesFrom)))
      .orderBy(tombstones.changeNumber, tombstones.id)
      .limit(ROWS_TO_ASK),
  ]);

  const { last, isOnPage } = cutPage<Place>([...folderRows, ...fileRows, ...purged], inFeedOrder);
  const end = { purgesKnown: changeNumber, changeNumber, id: LAST_ID };
  return {
    folders: folderRows.filter(isOnPage),
    files: fileRows.filter(isOnPage),
    purgedIds: purged.filter(isOnPage).map(({ id }) => id),
    cursor: writeCursor(last ? { ...from, ...last } : end),
    hasMore: last !== undefined,
    changeNumber,
  };
}
