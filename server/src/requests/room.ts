// A client's file is charged only once it is whole, which is when the owner can see it and delete it.
// Until then it never stands in the owner's way, and in other clients' only by the bytes that it has sent.
import { ApiError } from '@glassine/core/api/errors';
import { MAX_REQUEST_BYTES, MAX_REQUEST_FILES } from '@glassine/core/rules/fileRequests';
import { LEAST_CHARGE_BYTES } from '@glassine/core/rules/storageCharge';
import { overLimit, type Allowance } from '@glassine/core/uploads/picking/limits';
import { and, count, eq, isNotNull, sql, sum } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { droppedFiles } from '../db/schema/requests';
import { files } from '../db/schema/uploads';
import { tooMuchAtOnce } from '../limits/openCalls';
import type { FileRow } from '../uploads/uploader';

export const MOST_UNFINISHED = 1000;

type Received = Record<'receivedCount' | 'receivedBytes', number>;

/** The last three are of the owner's other unfinished drops. */
type Room = Pick<Allowance, 'plan' | 'storageUsed'> &
  Received &
  Record<'bytesInAccount' | 'bytesInRequest' | 'countFromSender', number>;

async function readRoom(tx: Database, requestId: string, file: FileRow): Promise<Room> {
  const { rows } = await tx.execute<Room>(sql`
    select plan, storage_used::float8 as "storageUsed", request.received_count as "receivedCount",
      request.received_bytes::float8 as "receivedBytes", others.*
    from file_requests request
    join workspaces on workspaces.id = request.workspace_id
    join users on users.id = workspaces.owner_id
    cross join lateral (
      select coalesce(sum(bytes), 0)::float8 as "bytesInAccount",
        coalesce(sum(bytes) filter (where request_id = request.id), 0)::float8 as "bytesInRequest",
        count(*) filter (where uploader_id = ${file.uploaderId})::int as "countFromSender"
      from workspaces owned
      join file_requests any_request on any_request.workspace_id = owned.id
      join dropped_files on request_id = any_request.id and received_at is null
      join files on files.id = dropped_files.file_id and files.id <> ${file.id}
      cross join lateral (
        select greatest(sum(part.size_bytes), ${LEAST_CHARGE_BYTES}) as bytes
        from file_objects part where part.file_id = files.id and part.committed
      ) sent
      where owned.owner_id = users.id
    ) others
    where request.id = ${requestId}`);
  return onlyRow(rows);
}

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
  const room = await readRoom(tx, requestId, file);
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
