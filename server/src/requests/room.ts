// A client's file is charged only once it is whole, which is when the owner can see it and delete it.
// Until then it never stands in the owner's way, and in other clients' only by the bytes that it has sent.
import { ApiError } from '@glassine/core/api/errors';
import { MAX_REQUEST_BYTES, MAX_REQUEST_FILES } from '@glassine/core/rules/fileRequests';
import { LEAST_CHARGE_BYTES } from '@glassine/core/rules/storageCharge';
import { overLimit } from '@glassine/core/uploads/picking/limits';
import { and, count, eq, isNotNull, sql, sum } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { preparedQuery } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { droppedFiles, fileRequests } from '../db/schema/requests';
import { files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';
import { tooMuchAtOnce } from '../limits/openCalls';
import type { FileRow } from '../uploads/uploader';

export const MOST_UNFINISHED = 1000;

type Received = Record<'receivedCount' | 'receivedBytes', number>;

/** The owner's unfinished drops, but for the file in question. */
const otherUnfinished = sql`lateral (
  select coalesce(sum(bytes), 0) as in_account,
    coalesce(sum(bytes) filter (where request_id = ${fileRequests.id}), 0) as in_request,
    count(*) filter (where uploader_id = ${sql.placeholder('uploaderId')}) as from_sender
  from workspaces owned
  join file_requests any_request on any_request.workspace_id = owned.id
  join dropped_files on request_id = any_request.id and received_at is null
  join files on files.id = dropped_files.file_id and files.id <> ${sql.placeholder('id')}
  cross join lateral (
    select greatest(sum(part.size_bytes), ${LEAST_CHARGE_BYTES}) as bytes
    from file_objects part where part.file_id = files.id and part.committed
  ) sent
  where owned.owner_id = ${users.id}
) others`;

const readRoom = preparedQuery((db) =>
  db
    .select({
      plan: users.plan,
      storageUsed: users.storageUsed,
      receivedCount: fileRequests.receivedCount,
      receivedBytes: fileRequests.receivedBytes,
      bytesInAccount: sql`others.in_account`.mapWith(Number),
      bytesInRequest: sql`others.in_request`.mapWith(Number),
      countFromSender: sql`others.from_sender`.mapWith(Number),
    })
    .from(fileRequests)
    .innerJoin(workspaces, eq(workspaces.id, fileRequests.workspaceId))
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .crossJoin(otherUnfinished)
    .where(eq(fileRequests.id, sql.placeholder('requestId'))),
);

function stillHeld(tx: Database, requestId: string): Promise<Received> {
  return tx
    .select({ receivedCount: count(), receivedBytes: sum(files.chargedBytes).mapWith(Number) })
    .from(droppedFiles)
    .innerJoin(files, eq(files.id, droppedFiles.fileId))
    .where(and(eq(droppedFiles.requestId, requestId), isNotNull(droppedFiles.receivedAt)))
    .then(onlyRow);
}

/** Throws unless the account and the request could take this file at that charge. */
export async function requireRoom(
  tx: Database,
  requestId: string,
  file: FileRow,
  charge: number,
): Promise<void> {
  const room = onlyRow(await readRoom(tx, { ...file, requestId }));
  const storageUsed = room.storageUsed + room.bytesInAccount;
  const refusal = overLimit({ plan: room.plan, storageUsed }, charge);
  if (refusal) throw refusal;
  if (file.uploadedParts === 0 && room.countFromSender >= MOST_UNFINISHED) throw tooMuchAtOnce();

  const fits = ({ receivedCount, receivedBytes }: Received): boolean =>
    receivedCount < MAX_REQUEST_FILES &&
    receivedBytes + room.bytesInRequest + charge <= MAX_REQUEST_BYTES;
  // The running totals include files since deleted. Adding up the rest is slow, so it comes second.
  if (!fits(room) && !fits(await stillHeld(tx, requestId))) {
    throw new ApiError(413, 'request_full', 'This request can’t take any more files.');
  }
}
