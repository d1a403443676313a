import type { PhotoAction } from '@glassine/core/api/contracts/clientActions';
import { may } from '@glassine/core/rules/linkRights';
import { eq } from 'drizzle-orm';
import { checkChoice, CHOICE_REFUSALS, isChoice } from '../choosing/checkChoice';
import type { LinkedList } from '../choosing/scope';
import type { Database } from '../db/database';
import { clientActions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { canRestoreComment } from '../review/changeComment';
import { photosInView } from '../visitors/galleryListing';
import type { Visit } from '../visitors/requireVisitor';
import { actionsBy } from './picks';

const MAX_COMMENTS_PER_CLIENT = 5000;

export const REFUSALS = {
  ...CHOICE_REFUSALS,
  hearts_off: 'This link doesn’t take favourites.',
  comments_off: 'This link doesn’t take comments.',
  selections_off: 'This link doesn’t take selections.',
  approval_off: 'This link doesn’t take approvals.',
  version_outdated: 'That photo has a new version. Have another look at it.',
  comment_gone: 'That comment can no longer be brought back.',
  too_many_comments: 'This gallery can’t take any more of your comments.',
  no_room: 'This gallery has no room for more. Let the photographer know.',
};

const RIGHT_NEEDED = {
  heart: 'hearts',
  comment: 'comments',
  editComment: 'comments',
  deleteComment: 'comments',
  restoreComment: 'comments',
  verdict: 'approval',
  selection: 'selections',
  pick: 'selections',
  unpick: 'selections',
  leaveOut: 'selections',
} as const;

type Problem = keyof typeof REFUSALS | null;

/** What was said of a photo can be taken back even after the photo has gone. */
export async function checkAction(
  tx: Database,
  visit: Visit,
  action: PhotoAction,
  lists: LinkedList[],
): Promise<Problem> {
  const right = RIGHT_NEEDED[action.type];
  if (!may(visit.rights, right)) return `${right}_off`;
  if (isChoice(action)) return checkChoice(tx, visit, action, lists);
  if (action.type === 'restoreComment')
    return (await canRestoreComment(tx, visit, action.comment.id)) ? null : 'comment_gone';
  if (action.type === 'verdict') {
    const current = await photosInView(tx, visit, eq(galleryItems.fileId, action.versionId));
    if (current.has(action.photoId)) return null;
  }
  if (
    action.type === 'comment' ||
    action.type === 'verdict' ||
    (action.type === 'heart' && action.on)
  ) {
    const found = await photosInView(tx, visit, eq(galleryItems.id, action.photoId));
    if (found.size === 0) return 'photo_gone';
  }
  if (action.type === 'verdict') return 'version_outdated';
  if (action.type === 'comment') {
    const written = await tx.$count(clientActions, actionsBy(visit.visitor.id, 'comment'));
    if (written >= MAX_COMMENTS_PER_CLIENT) return 'too_many_comments';
  }
  return null;
}
