import { onPhotos } from '@glassine/core/activity/applyAction';
import type {
  ClientAction,
  PhotoAction,
  Refusal,
} from '@glassine/core/api/contracts/clientActions';
import { DAY, MINUTE } from '@glassine/core/clock';
import { isForGuests, may } from '@glassine/core/rules/linkRights';
import { and, eq } from 'drizzle-orm';
import { askToCount } from '../audiences/guestHearts';
import { isChoice } from '../choosing/checkChoice';
import { listsThrough, lockLists, type LinkedList } from '../choosing/scope';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { appliedActions } from '../db/schema/activity';
import { galleryItems as items, replacedFiles as replaced } from '../db/schema/galleries';
import { publish, transactAndPublish } from '../events/publish';
import { spendThroughLink, type Spender } from '../limits/linkLimit';
import { spend } from '../limits/rateLimit';
import {
  RECEIPT_BYTES,
  roomOf,
  ROW_BYTES,
  takeRoomForTraces,
  takeVisitorsRoom,
} from '../limits/recordRoom';
import { announceTallies } from '../review/tallies';
import { announceToThread, linkOf } from '../review/threads';
import type { Visit } from '../visitors/requireVisitor';
import { checkAction, REFUSALS } from './checkAction';
import { nextRevision } from './picks';
import { saveAction } from './saveAction';

const PER_CLIENT = { name: 'clientActions', most: 3000, perMs: 10 * MINUTE };

// Each of these sounds on a phone. They are counted apart, so that talk never stops a selection.
const REMARKS = { name: 'remarks', most: 1000, perMs: 10 * MINUTE };
const SELECTIONS = { name: 'selections', most: 250, perMs: 10 * MINUTE };
/** Nobody is charged for what clients write. This holds 5,000 of the longest comments. */
const KILOBYTES = { name: 'clientKilobytes', most: 100_000, perMs: 30 * DAY };
/** In a small account, a visitor has only this much of the room that all its visitors share. */
const PART_OF_ROOM = 1 / 10;
/** A selection keeps each photo's id and its file's. */
const BYTES_PER_CHOICE = 32;

function storedBytes(action: ClientAction): number {
  if (!('bodyEnc' in action)) return 0;
  const { bodyEnc, fileIds, photoIds } = { fileIds: [], photoIds: [], ...action };
  return (
    ROW_BYTES +
    Buffer.byteLength(bodyEnc ?? '', 'base64') +
    BYTES_PER_CHOICE * (fileIds.length + photoIds.length)
  );
}

const addsMark = (action: ClientAction): boolean =>
  action.type === 'pick' ||
  (action.type === 'heart' && action.on) ||
  (action.type === 'verdict' && Boolean(action.verdict));

const traceBytes = (actions: ClientAction[]): number =>
  actions.length * RECEIPT_BYTES + actions.filter(addsMark).length * ROW_BYTES;

/** Whether the account has room for a call's comments and selections, and for the rest. */
type Room = Record<'forWords' | 'forTraces', boolean>;

const isRemark = (action: ClientAction): boolean =>
  action.type === 'verdict'
    ? action.verdict === 'changeRequest'
    : ['comment', 'editComment'].includes(action.type);

async function countActions(ctx: Context, who: Spender, actions: ClientAction[]): Promise<void> {
  const selections = actions.filter(({ type }) => type === 'selection');
  await spend(ctx, PER_CLIENT, who.visitorId, actions.length);
  await spendThroughLink(ctx, REMARKS, who, actions.filter(isRemark).length);
  await spendThroughLink(ctx, SELECTIONS, who, selections.length);
}

async function findRoomForWords(
  ctx: Context,
  { workspaceId }: Visit,
  who: Spender,
  actions: ClientAction[],
): Promise<boolean> {
  const bytes = actions.reduce((sum, action) => sum + storedBytes(action), 0);
  if (bytes === 0) return true;
  const room = await roomOf(ctx.db, workspaceId);
  const most = Math.min(KILOBYTES.most, (room.mostBytes * PART_OF_ROOM) / 1000);
  const isHeavyUser = await spendThroughLink(
    ctx,
    { ...KILOBYTES, most },
    who,
    Math.ceil(bytes / 1000),
  );
  return takeVisitorsRoom(ctx.db, room, bytes, isHeavyUser);
}

async function announceToOthers(tx: Database, visit: Visit, actions: PhotoAction[]): Promise<void> {
  const photoIds = actions.flatMap((action) => ('photoId' in action ? action.photoId : []));
  const gallery = { id: visit.targetId, workspaceId: visit.workspaceId };
  await announceTallies(tx, gallery, photoIds.length === actions.length ? photoIds : undefined);
  if (may(visit.rights, 'sharedComments') && actions.some(({ type }) => type !== 'heart'))
    await announceToThread(tx, linkOf(visit));
}

/** A file stands for the photo that has it now, or failing that, the one that it was swapped out of. */
async function findPhotos(
  tx: Database,
  galleryId: string,
  actions: ClientAction[],
): Promise<PhotoAction[]> {
  const fileIds = actions.flatMap((action) =>
    'fileId' in action ? action.fileId : 'fileIds' in action ? action.fileIds : [],
  );
  const former = tx
    .select({ fileId: replaced.oldFileId, photoId: replaced.newFileId })
    .from(replaced)
    .where(and(eq(replaced.galleryId, galleryId), isAnyOf(replaced.oldFileId, fileIds)));
  const current = tx
    .select({ fileId: items.fileId, photoId: items.id })
    .from(items)
    .where(and(eq(items.galleryId, galleryId), isAnyOf(items.fileId, fileIds)));
  const rows = fileIds.length > 0 ? [...(await former), ...(await current)] : [];
  const photoIds = new Map(rows.map(({ fileId, photoId }) => [fileId, photoId]));
  return actions.map((action) => onPhotos(action, (fileId) => photoIds.get(fileId) ?? fileId));
}

async function lockedLists(tx: Database, visit: Visit): Promise<LinkedList[]> {
  await lockLists(tx, visit.targetId);
  return listsThrough(tx, visit);
}

async function applyOnce(
  ctx: Context,
  tx: Database,
  visit: Visit,
  action: PhotoAction,
  lists: LinkedList[],
  room: Room,
): Promise<Refusal[]> {
  const receipt = { galleryId: visit.targetId, id: action.id };
  const { rowCount } = await tx.insert(appliedActions).values(receipt).onConflictDoNothing();
  if (rowCount === 0) return [];

  const hasWords = 'bodyEnc' in action;
  const fits = hasWords ? room.forWords : room.forTraces || !addsMark(action);
  const code = fits ? await checkAction(tx, visit, action, lists) : 'no_room';
  if (!code) {
    await saveAction(ctx, tx, visit, action, lists);
    // Taking something back needs no room, and can go without its receipt.
    if (hasWords || room.forTraces) return [];
  }
  // With no receipt, a client that missed a refusal is refused again, not told that all is well.
  await tx
    .delete(appliedActions)
    .where(and(eq(appliedActions.galleryId, receipt.galleryId), eq(appliedActions.id, action.id)));
  return code ? [{ id: action.id, code, message: REFUSALS[code] }] : [];
}

export async function receiveActions(
  ctx: Context,
  visit: Visit,
  actions: ClientAction[],
  ip: string,
): Promise<{ revision: number; refused: Refusal[] }> {
  const who = { linkId: visit.linkId, visitorId: visit.visitor.id, ip };
  await countActions(ctx, who, actions);
  const room = {
    forWords: await findRoomForWords(ctx, visit, who, actions),
    forTraces: await takeRoomForTraces(ctx, { ...visit, ...who }, traceBytes(actions)),
  };

  return transactAndPublish(ctx.db, async (tx) => {
    const revision = await nextRevision(tx, visit.visitor.id);
    const refused: Refusal[] = [];
    const found = await findPhotos(tx, visit.targetId, actions);
    const lists = found.some(isChoice) ? await lockedLists(tx, visit) : [];
    for (const action of found)
      refused.push(...(await applyOnce(ctx, tx, visit, action, lists, room)));
    if (refused.length < found.length) await announceToOthers(tx, visit, found);
    // A refusal means that their page is behind, as when a photo has been deleted.
    if (refused.length > 0) await publish(tx, `visitor:${visit.visitor.id}`, { kind: 'gallery' });
    if (isForGuests(visit.rights)) await askToCount(ctx, tx, visit.linkId);
    return { revision, refused };
  });
}
