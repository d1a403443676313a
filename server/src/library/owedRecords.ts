import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { listOwedRecords } from '@glassine/core/api/contracts/library';
import { and, isNull } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import { files } from '../db/schema/uploads';
import { requireRole } from '../workspaces/access';
import { isInLibraryOf } from './itemRows';

/** A device rewrites a page in one call. */
const FILES_PER_PAGE = 500;

export async function owedRecords(
  { db }: Context,
  caller: Caller,
  workspaceId: string,
  after: string | undefined,
): Promise<EndpointOutput<typeof listOwedRecords>> {
  await requireRole(db, caller, workspaceId, 'editor');
  const { rows, next } = await readPage(
    { id: files.id },
    { after, size: FILES_PER_PAGE },
    (slice) =>
      db
        .select({ id: files.id })
        .from(files)
        .where(and(isInLibraryOf(workspaceId), isNull(files.studioEnc), slice.where))
        .orderBy(...slice.orderBy)
        .limit(slice.limit),
  );
  return { fileIds: rows.map(({ id }) => id), next };
}
