import { isLocked, selectionShortfall } from '@glassine/core/activity/selectionRules';
import type { PhotoAction } from '@glassine/core/api/contracts/clientActions';
import { may } from '@glassine/core/rules/linkRights';
import { eq } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { clientActions } from '../db/schema/activity';
import { galleries, galleryItems } from '../db/schema/galleries';
import { canRestoreComment } from '../review/changeComment';
import { photosInView } from '../visitors/galleryListing';
import type { Visit } from '../visitors/requireVisitor';
import { actionsBy, latestSelections } from './picks';

const MAX_COMMENTS_PER_CLIENT = 5000;

export const REFUSALS = {
  hearts_off: 'This link doesn’t take favourites.',
  comments_off: 'This link doesn’t take comments.',
  selections_off: 'This link doesn’t take selections.',
  approval_off: 'This link doesn’t take approvals.',
  version_outdated: 'That photo has a new version. Have another look at it.',
  comment_gone: 'That comment can no longer be brought back.',
  photo_gone: 'That photo is no longer in the gallery.',
  too_many_comments: 'This gallery can’t take any more of your comments.',
  selection_locked: 'Your selection has already been sent. Ask the studio to reopen it.',
  selection_outdated:
    'A photo that you chose has left the gallery. Check your selection and send it again.',
  selection_size:
    'The number of photos to choose has changed. Check your selection and send it again.',
};

const RIGHT_NEEDED = {
  heart: 'hearts',
  comment: 'comments',
  editComment: 'comments',
  deleteComment: 'comments',
  restoreComment: 'comments',
  verdict: 'approval',
  selection: 'selections',
} as const;

type Problem = keyof typeof REFUSALS | null;

async function checkSelection(tx: Database, visit: Visit, photoIds: string[]): Promise<Problem> {
  const [latest] = await latestSelections(tx, visit.visitor.id);
  if (isLocked(latest)) return 'selection_locked';

  const onShow = await photosInView(tx, visit);
  if (!photoIds.every((id) => onShow.has(id))) return 'selection_outdated';

  const limits = await tx
    .select({ selectionMin: galleries.selectionMin, selectionMax: galleries.selectionMax })
    .from(galleries)
    .where(eq(galleries.id, visit.targetId))
    .then(onlyRow);
  return selectionShortfall(new Set(photoIds).size, onShow.size, limits) ? 'selection_size' : null;
}

/** What was said of a photo can be taken back even after the photo has gone. */
export async function checkAction(
  tx: Database,
  visit: Visit,
  action: PhotoAction,
): Promise<Problem> {
  const right = RIGHT_NEEDED[action.type];
  if (!may(visit.rights, right)) return `${right}_off`;
  if (action.type === 'selection') return checkSelection(tx, visit, action.photoIds);
  if (action.type === 'restoreComment')
    return (await canRestoreComment(tx, visit, action.comment.id)) ? null : 'comment_gone';
  if (
    action.type === 'comment' ||
    action.type === 'verdict' ||
    (action.type === 'heart' && action.on)
  ) {
    const found = await photosInView(tx, visit, eq(galleryItems.id, action.photoId));
    if (found.size === 0) return 'photo_gone';
  }
  if (action.type === 'verdict') {
    const current = await photosInView(tx, visit, eq(galleryItems.fileId, action.versionId));
    if (!current.has(action.photoId)) return 'version_outdated';
  }
  if (action.type === 'comment') {
    const written = await tx.$count(clientActions, actionsBy(visit.visitor.id, 'comment'));
    if (written >= MAX_COMMENTS_PER_CLIENT) return 'too_many_comments';
  }
  return null;
}
