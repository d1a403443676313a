import type { PhotoAction } from '@glassine/core/api/contracts/clientActions';
import { isForGuests, may } from '@glassine/core/rules/linkRights';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { ChoiceAction } from '../choosing/checkChoice';
import { isPickOn, linksSharing, standingSending, type LinkedList } from '../choosing/scope';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { activityEntries, clientActions as actions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { photoVersions } from '../db/schema/review';
import { deleteComment, editComment, restoreComment } from '../review/changeComment';
import { announceToThread, isReadThrough, linkOf } from '../review/threads';
import { isVerdict, lastSwapAt } from '../review/verdicts';
import type { Visit } from '../visitors/requireVisitor';
import { actionsBy } from './picks';
import { announceChange, announceEntries, recordActivity, withdraw } from './recordActivity';

type Addition = Pick<
  typeof actions.$inferInsert,
  'id' | 'photoId' | 'photoIds' | 'bodyEnc' | 'listId' | 'previousId'
> & {
  type: Exclude<typeof actions.$inferInsert.type, 'deletedPin'>;
  versionId?: string;
  isShared?: boolean;
  roundBegan?: number;
};

export const nameOf = ({ label, email }: { label: string | null; email: string | null }): string =>
  label ?? email ?? '';

const heartOn = ({ visitor }: Visit, photoId: string): SQL | undefined =>
  and(actionsBy(visitor.id, 'heart'), eq(actions.photoId, photoId));

const fileOfPhoto = (galleryId: string, photoId: string | SQL): SQL =>
  sql`(select file_id from ${galleryItems} where gallery_id = ${galleryId} and id = ${photoId})`;

/** The file that was named, if this photo ever had it, and otherwise the one that it has now. */
export const fileOfVersion = (
  galleryId: string,
  photoId: string,
  versionId?: string,
): SQL => sql`coalesce(
  (select file_id from ${photoVersions}
    where gallery_id = ${galleryId} and photo_id = ${photoId} and file_id = ${versionId ?? null}),
  ${fileOfPhoto(galleryId, photoId)})`;

const filesOfPhotos = (galleryId: string, photoIds: string[]): SQL => sql`array(
  select ${fileOfPhoto(galleryId, sql`photo_id`)}
  from unnest(${sql.param(photoIds)}::uuid[]) with ordinality as chosen (photo_id, place)
  order by place)`;

async function add(ctx: Context, tx: Database, visit: Visit, addition: Addition): Promise<void> {
  const { workspaceId, targetId: galleryId, linkId, visitor } = visit;
  const isGuest = isForGuests(visit.rights);
  const isShared = addition.isShared && (addition.listId || may(visit.rights, 'sharedComments'));
  const happening = {
    id: addition.id,
    kind: addition.type,
    count: addition.photoIds?.length,
    workspaceId,
    subjectId: galleryId,
    visitorId: visitor.id,
    linkId,
    listId: addition.listId,
    actor: nameOf(visitor),
    runsFrom: addition.roundBegan,
  };
  const entry = isGuest ? undefined : await recordActivity(ctx, tx, happening);
  await tx.insert(actions).values({
    ...addition,
    fileId: addition.photoId && fileOfVersion(galleryId, addition.photoId, addition.versionId),
    fileIds: addition.photoIds && filesOfPhotos(galleryId, addition.photoIds),
    galleryId,
    linkId,
    visitorId: visitor.id,
    sharedOn: isShared ? linkOf(visit) : null,
    clientLabel: nameOf(visitor),
    isGuest,
    entryId: entry?.id,
    createdAt: entry?.updatedAt ?? ctx.clock.now(),
  });
}

async function giveVerdict(
  ctx: Context,
  tx: Database,
  visit: Visit,
  { id, photoId, versionId, verdict }: Extract<PhotoAction, { type: 'verdict' }>,
): Promise<void> {
  const onVersion = and(eq(actions.photoId, photoId), eq(actions.fileId, versionId));
  const earlier = and(eq(actions.visitorId, visit.visitor.id), isVerdict, onVersion);
  const isSame = verdict && and(earlier, eq(actions.type, verdict), isReadThrough(visit));
  if (isSame && (await tx.$count(actions, isSame)) > 0) return;
  await withdraw(tx, earlier);
  if (!verdict) return;
  const roundBegan = await lastSwapAt(tx, visit.targetId, photoId);
  await add(ctx, tx, visit, { id, type: verdict, photoId, versionId, isShared: true, roundBegan });
}

async function saveChoice(
  ctx: Context,
  tx: Database,
  visit: Visit,
  action: ChoiceAction,
  lists: LinkedList[],
): Promise<void> {
  const { id: visitorId } = visit.visitor;
  const list = lists.find(({ id }) => id === action.listId);
  const isShared = list?.isTogether;
  if (action.type === 'selection') {
    const previousId = (await standingSending(tx, list, visitorId))?.id;
    if (previousId) {
      await tx.update(actions).set({ isSuperseded: true }).where(eq(actions.id, previousId));
      await announceEntries(tx, eq(activityEntries.id, previousId));
    }
    const photoIds = [...new Set(action.photoIds)];
    await add(ctx, tx, visit, { ...action, photoIds, isShared, previousId });
  } else if (list) {
    const onPhoto = and(isPickOn(list, visitorId), eq(actions.photoId, action.photoId));
    const isOwn = eq(actions.visitorId, visitorId);
    if (action.type === 'unpick') {
      await withdraw(tx, and(onPhoto, or(isOwn, isAnyOf(actions.id, action.pickIds))));
      await announceChange(tx, visit.workspaceId, visit.targetId);
    } else if ((await tx.$count(actions, and(onPhoto, isOwn))) === 0) {
      await add(ctx, tx, visit, action);
    }
  }
  for (const linkId of isShared ? linksSharing(list) : []) await announceToThread(tx, linkId);
}

export async function saveAction(
  ctx: Context,
  tx: Database,
  visit: Visit,
  action: PhotoAction,
  lists: LinkedList[],
): Promise<void> {
  switch (action.type) {
    case 'comment':
      return add(ctx, tx, visit, action);
    case 'selection':
    case 'pick':
    case 'unpick':
      return saveChoice(ctx, tx, visit, action, lists);
    case 'leaveOut': {
      const hearts = and(
        actionsBy(visit.visitor.id, 'heart'),
        isAnyOf(actions.photoId, action.photoIds),
      );
      await tx.update(actions).set({ isLeftOut: action.on }).where(hearts);
      return;
    }
    case 'heart': {
      const { on, ...heart } = action;
      const existing = heartOn(visit, heart.photoId);
      if (on) return (await tx.$count(actions, existing)) ? undefined : add(ctx, tx, visit, heart);
      await withdraw(tx, existing);
      break;
    }
    case 'editComment':
      await editComment(ctx, tx, visit, action);
      break;
    case 'deleteComment':
      await deleteComment(ctx, tx, visit, action);
      break;
    case 'restoreComment':
      await restoreComment(tx, visit, action.comment.id);
      break;
    case 'verdict':
      await giveVerdict(ctx, tx, visit, action);
  }
  await announceChange(tx, visit.workspaceId, visit.targetId);
}
