// Bounds what an account keeps in the database, which no file's charge covers. Measuring it takes a
// scan, so each process remembers its last measurement and adds what it has let in since.
import { ApiError, isApiError } from '@glassine/core/api/errors';
import { DAY, HOUR, MINUTE, SECOND } from '@glassine/core/clock';
import { remembered } from '@glassine/core/lists';
import { MB } from '@glassine/core/rules/sizes';
import { mostRecordBytes } from '@glassine/core/rules/storageCharge';
import { eq, sql } from 'drizzle-orm';
import QuickLRU from 'quick-lru';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { preparedQuery } from '../db/prepared';
import { users } from '../db/schema/accounts';
import { workspaces } from '../db/schema/workspaces';
import type { LinkHolder } from '../visitors/linkHolder';
import { spendThroughLink, type Spender } from './linkLimit';

/** For a row's ids and index entries, so that empty rows are not free. */
export const ROW_BYTES = 500;
/** Other processes let records in too, so none goes further than this without measuring. */
const UNMEASURED = { partOfRoom: 1 / 10, ms: HOUR };
/** A release may be signed before any photo is uploaded. This holds 1,000 with the largest picture. */
const MORE_FOR_ANSWERS = 500 * MB;
/** Even with no files stored, this holds 2,000 guests with 200 hearts each in its first half. */
const MORE_FOR_CROWDS = 500 * MB;
/** Of the second half of a crowd's room, one visitor can take this part, in kilobytes. */
const RATION = { name: 'crowdKilobytes', partOfRoom: 1 / 100, perMs: 30 * DAY };
/** The id that is kept of each action, so that one sent again does nothing. */
export const RECEIPT_BYTES = 100;

interface Kind {
  name: string;
  /** The rows have a `workspace_id`. */
  sources: [rows: string, bytes: string][];
  /** How long an account that looks full is taken to be so. Only measuring finds deletions. */
  staysFullMs: number;
  /** While there seems to be room, it is not measured until this much has been let in. */
  trifleBytes?: number;
}

const ACTIONS = 'client_actions join galleries on galleries.id = gallery_id';
const ACTION_BYTES = `${ROW_BYTES} + coalesce(length(body_enc), 0) + 32 * coalesce(cardinality(client_actions.photo_ids), 0)`;

// Measured apart, so that neither a studio nor its clients can use up the other's room.
const STUDIO: Kind = {
  name: 'studio',
  sources: [
    ['galleries', 'length(contents_enc) + length(title_enc) + coalesce(length(outline_enc), 0)'],
    ['clients', 'length(record_enc)'],
    ['shares', `${ROW_BYTES} + length(share_key_wrapped) + pg_column_size(target_ids)`],
    [
      'share_links',
      `${ROW_BYTES} + pg_column_size(recipients) + pg_column_size(recipients_added_by)`,
    ],
    ['grants join shares on shares.id = share_id', '100 + length(wrapped_key)'],
    ['file_requests', 'length(title_enc) + length(client_title_enc) + length(secrets_enc)'],
    ['signature_templates', 'length(layout_enc)'],
    ['signature_requests', `${ROW_BYTES} + length(summary_enc) + length(terms_enc)`],
    [`${ACTIONS} and type = 'comment' and replied_by is not null`, ACTION_BYTES],
  ],
  staysFullMs: 0,
};
const ANSWERS: Kind = {
  name: 'answers',
  sources: [
    ['signature_submissions join signature_requests on id = request_id', 'length(answers_enc)'],
  ],
  staysFullMs: MINUTE,
};
const VISITORS: Kind = {
  name: 'visitors',
  sources: [
    [`${ACTIONS} and type in ('comment', 'selection') and replied_by is null`, ACTION_BYTES],
    ['deleted_comments join activity_entries using (id)', 'pg_column_size(comment)'],
  ],
  staysFullMs: MINUTE,
};

// Apart again, so that no number of hearts keeps a new client out.
const OF_CROWDS = { staysFullMs: 10 * MINUTE, trifleBytes: MB / 10 };
const eachRow = (rows: string): Kind['sources'][number] => [rows, String(ROW_BYTES)];
const BY_VISITOR = 'join visitors on visitors.id = visitor_id';
const VISITS: Kind = {
  name: 'visits',
  sources: ['visitors', `visitor_sessions ${BY_VISITOR}`].map(eachRow),
  ...OF_CROWDS,
};
const TRACES: Kind = {
  name: 'traces',
  sources: [
    eachRow(`${ACTIONS} and type not in ('comment', 'selection')`),
    eachRow(`link_opens ${BY_VISITOR}`),
    eachRow(`link_downloads ${BY_VISITOR}`),
    eachRow('(select workspace_id from activity_entries where visitor_id is not null) entries'),
    ['applied_actions join galleries on galleries.id = gallery_id', String(RECEIPT_BYTES)],
  ],
  ...OF_CROWDS,
};

export interface Room {
  ownerId: string;
  mostBytes: number;
}

const ownerOf = preparedQuery((db) =>
  db
    .select({ id: users.id, storageUsed: users.storageUsed })
    .from(workspaces)
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .where(eq(workspaces.id, sql.placeholder('workspaceId'))),
);

export async function roomOf(db: Database, workspaceId: string): Promise<Room> {
  const owner = onlyRow(await ownerOf(db, { workspaceId }));
  return { ownerId: owner.id, mostBytes: mostRecordBytes(owner.storageUsed) };
}

async function measure(db: Database, { sources }: Kind, ownerId: string): Promise<number> {
  const sums = sources.map(
    ([rows, bytes]) => sql`(
      select coalesce(sum(${sql.raw(bytes)}), 0) from ${sql.raw(rows)}
      where workspace_id in (select id from workspaces where owner_id = ${ownerId}))`,
  );
  const { rows } = await db.execute<{ bytes: string }>(
    sql`select ${sql.join(sums, sql` + `)} as bytes`,
  );
  return Number(onlyRow(rows).bytes);
}

const tallies = new QuickLRU<string, Record<'measured' | 'measuredAt' | 'added', number>>({
  maxSize: 10_000,
});

/** Counts the bytes if they fit. */
async function takeRoom(
  db: Database,
  kind: Kind,
  { ownerId, mostBytes }: Room,
  bytes: number,
): Promise<boolean> {
  const tally = remembered(tallies, `${kind.name}:${ownerId}`, () => ({
    measured: 0,
    measuredAt: 0,
    added: 0,
  }));
  const fits = (): boolean => tally.measured + tally.added + bytes <= mostBytes;
  const isOld = Date.now() - tally.measuredAt >= (fits() ? UNMEASURED.ms : kind.staysFullMs);
  const isTrifle = fits() && tally.added < (kind.trifleBytes ?? 0);
  if ((isOld && !isTrifle) || tally.added > mostBytes * UNMEASURED.partOfRoom) {
    // Calls that arrive meanwhile go by the estimate, and start no scan of their own.
    Object.assign(tally, {
      measured: tally.measured + tally.added,
      measuredAt: Date.now(),
      added: 0,
    });
    tally.measured = await measure(db, kind, ownerId);
  }
  if (!fits()) return false;
  tally.added += bytes;
  return true;
}

/** A little over what it will measure. */
const sizeOf = (record: object): number => ROW_BYTES + JSON.stringify(record).length;

/** Call it with whatever a member saves that is not a file or a folder. */
export async function requireRoomForRecords(
  tx: Database,
  workspaceId: string,
  saved: object,
): Promise<void> {
  if (await takeRoom(tx, STUDIO, await roomOf(tx, workspaceId), sizeOf(saved))) return;
  const message =
    'This account has no room for more galleries, links, clients or documents. Delete some first.';
  throw new ApiError(422, 'too_many_records', message);
}

/** The refusal is a temporary one, so that a device keeps a release that was signed on it. */
export async function requireRoomForAnswers(
  tx: Database,
  workspaceId: string,
  answers: object,
): Promise<void> {
  const room = await roomOf(tx, workspaceId);
  const mostBytes = room.mostBytes + MORE_FOR_ANSWERS;
  if (await takeRoom(tx, ANSWERS, { ...room, mostBytes }, sizeOf(answers))) return;
  const message = 'The sender’s account has no room for more signed documents just now.';
  throw new ApiError(429, 'rate_limited', message, HOUR / SECOND);
}

/** Heavy users stop at half of the room, which leaves the rest for everyone else. */
export const takeVisitorsRoom = (
  db: Database,
  room: Room,
  bytes: number,
  isHeavyUser: boolean,
): Promise<boolean> =>
  takeRoom(db, VISITORS, isHeavyUser ? { ...room, mostBytes: room.mostBytes / 2 } : room, bytes);

type Guest = Spender & { workspaceId: string };

/** Anyone has the first half. The second is rationed, so that no network or link can soon fill it. */
async function takeCrowdsRoom(
  ctx: Context,
  kind: Kind,
  guest: Guest,
  bytes: number,
): Promise<boolean> {
  const room = await roomOf(ctx.db, guest.workspaceId);
  const mostBytes = room.mostBytes + MORE_FOR_CROWDS;
  if (await takeRoom(ctx.db, kind, { ...room, mostBytes: mostBytes / 2 }, bytes)) return true;
  const most = (mostBytes * RATION.partOfRoom) / 1000;
  const ration = { ...RATION, name: `${RATION.name}:${kind.name}`, most };
  try {
    await spendThroughLink(ctx, ration, guest, Math.ceil(bytes / 1000));
  } catch (error) {
    if (isApiError(error, 'rate_limited')) return false;
    throw error;
  }
  return takeRoom(ctx.db, kind, { ...room, mostBytes }, bytes);
}

/** For hearts, picks, verdicts, opens and downloads. */
export const takeRoomForTraces = (
  ctx: Context,
  guest: Guest,
  bytes = ROW_BYTES,
): Promise<boolean> => takeCrowdsRoom(ctx, TRACES, guest, bytes);

/** For a new visitor and their session. It goes by their browser, since they have no id yet. */
export async function requireRoomForVisitor(
  ctx: Context,
  { link, sessionHash, ip }: LinkHolder,
): Promise<void> {
  const guest = { workspaceId: link.workspaceId, linkId: link.id, visitorId: sessionHash, ip };
  if (await takeCrowdsRoom(ctx, VISITS, guest, 2 * ROW_BYTES)) return;
  const message = 'This link has had too many new visitors. Let the sender know.';
  throw new ApiError(429, 'rate_limited', message, HOUR / SECOND);
}
