// A client's file is charged only once it is whole, which is when the owner can see it and delete it.
// Until then it stands only in the way of other unfinished files, by what it has sent, while it is moving.
import { ApiError } from '@glassine/core/api/errors';
import { MINUTE } from '@glassine/core/clock';
import { MAX_REQUEST_BYTES, MAX_REQUEST_FILES } from '@glassine/core/rules/fileRequests';
import { LEAST_CHARGE_BYTES } from '@glassine/core/rules/storageCharge';
import { overLimit } from '@glassine/core/uploads/picking/limits';
import { and, count, eq, isNotNull, isNull, lt, ne, sql, sum } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { preparedQuery } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { droppedFiles, fileRequests } from '../db/schema/requests';
import { files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';
import { tooMuchAtOnce } from '../limits/openCalls';
import { dropFiles } from '../uploads/dropFiles';
import type { FileRow } from '../uploads/uploader';

const MOST_UNFINISHED = 1000;
const STALLED_AFTER_MS = 15 * MINUTE;

interface Need {
  requestId: string;
  file: FileRow;
  charge: number;
}

type Received = Record<'receivedCount' | 'receivedBytes', number>;
type Room = Received & Pick<typeof users.$inferSelect, 'plan' | 'storageUsed'>;
type Unfinished = Record<'bytesInAccount' | 'bytesInRequest', number>;

const NO_OTHERS: Unfinished = { bytesInAccount: 0, bytesInRequest: 0 };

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

const roomColumns = {
  plan: users.plan,
  storageUsed: users.storageUsed,
  receivedCount: fileRequests.receivedCount,
  receivedBytes: fileRequests.receivedBytes,
};

const isOwner = sql`${users.id} = (select owner_id from ${workspaces} where ${workspaces.id} = ${fileRequests.workspaceId})`;
const isRequest = eq(fileRequests.id, sql.placeholder('requestId'));

const readRoom = preparedQuery((db) =>
  db.select(roomColumns).from(fileRequests).innerJoin(users, isOwner).where(isRequest),
);

const readRoomAndUnfinished = preparedQuery((db) =>
  db
    .select({
      ...roomColumns,
      ownerId: users.id,
      bytesInAccount: sql`others.in_account`.mapWith(Number),
      bytesInRequest: sql`others.in_request`.mapWith(Number),
      countFromSender: sql`others.from_sender`.mapWith(Number),
    })
    .from(fileRequests)
    .innerJoin(users, isOwner)
    .crossJoin(otherUnfinished)
    .where(isRequest),
);

function stillHeld(tx: Database, requestId: string): Promise<Received> {
  return tx
    .select({ receivedCount: count(), receivedBytes: sum(files.chargedBytes).mapWith(Number) })
    .from(droppedFiles)
    .innerJoin(files, eq(files.id, droppedFiles.fileId))
    .where(and(eq(droppedFiles.requestId, requestId), isNotNull(droppedFiles.receivedAt)))
    .then(onlyRow);
}

async function refusalOf(
  tx: Database,
  { requestId, charge }: Need,
  room: Room & Unfinished,
): Promise<ApiError | null> {
  const storageUsed = room.storageUsed + room.bytesInAccount;
  const refusal = overLimit({ plan: room.plan, storageUsed }, charge);
  if (refusal) return refusal;

  const fits = ({ receivedCount, receivedBytes }: Received): boolean =>
    receivedCount < MAX_REQUEST_FILES &&
    receivedBytes + room.bytesInRequest + charge <= MAX_REQUEST_BYTES;
  // The running totals include files since deleted. Adding up the rest is slow, so it comes second.
  if (fits(room) || fits(await stillHeld(tx, requestId))) return null;
  return new ApiError(413, 'request_full', 'This request can’t take any more files.');
}

async function requireFit(tx: Database, need: Need, room: Room & Unfinished): Promise<void> {
  const refusal = await refusalOf(tx, need, room);
  if (refusal) throw refusal;
}

/** For a file that is whole, or will be by the end of this call. */
export async function requireRoomToKeep(tx: Database, need: Need): Promise<void> {
  const room = onlyRow(await readRoom(tx, { requestId: need.requestId }));
  await requireFit(tx, need, { ...room, ...NO_OTHERS });
}

/** One that is locked is in use, and waiting for it could deadlock. */
async function dropStalled(
  tx: Database,
  ownerId: string,
  exceptId: string,
  since: number,
): Promise<void> {
  const hasNoNewPart = sql`not exists (select from file_objects part
    where part.file_id = ${files.id} and part.committed and part.created_at >= ${sql.param(since, files.createdAt)})`;
  const stalled = await tx
    .select({ id: files.id })
    .from(droppedFiles)
    .innerJoin(fileRequests, eq(fileRequests.id, droppedFiles.requestId))
    .innerJoin(workspaces, eq(workspaces.id, fileRequests.workspaceId))
    .innerJoin(files, and(eq(files.id, droppedFiles.fileId), ne(files.id, exceptId)))
    .where(
      and(
        eq(workspaces.ownerId, ownerId),
        isNull(droppedFiles.receivedAt),
        lt(files.createdAt, since),
        hasNoNewPart,
      ),
    )
    .for('update', { of: files, skipLocked: true });
  await dropFiles(
    tx,
    stalled.map(({ id }) => id),
  );
}

/** For a file that comes in parts. Stalled ones give way to it, and a refusal rolls that back. */
export async function requireRoomToSend(tx: Database, need: Need, now: number): Promise<void> {
  const { file, requestId } = need;
  const room = onlyRow(await readRoomAndUnfinished(tx, { ...file, requestId }));
  if (file.uploadedParts === 0 && room.countFromSender >= MOST_UNFINISHED) throw tooMuchAtOnce();
  if (!(await refusalOf(tx, need, room))) return;

  await requireFit(tx, need, { ...room, ...NO_OTHERS });
  await dropStalled(tx, room.ownerId, file.id, now - STALLED_AFTER_MS);
  await requireFit(tx, need, onlyRow(await readRoomAndUnfinished(tx, { ...file, requestId })));
}
