import { isLocked, selectionShortfall } from '@glassine/core/activity/selectionRules';
import type { PhotoAction } from '@glassine/core/api/contracts/clientActions';
import { notInBoth } from '@glassine/core/lists';
import { eq } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { clientActions as actions } from '../db/schema/activity';
import { galleries, galleryItems } from '../db/schema/galleries';
import { photosInView } from '../visitors/galleryListing';
import type { Visit } from '../visitors/requireVisitor';
import { hasLists, isPickOn, standingSending, type LinkedList } from './scope';

export const CHOICE_REFUSALS = {
  photo_gone: 'That photo is no longer in the gallery.',
  list_changed: 'The studio has changed the lists. Have another look at yours.',
  list_sent: 'That list has been sent, so it can’t change until the studio reopens it.',
  list_edited: 'The list changed before it could be sent. Check it and send it again.',
  selection_locked: 'Your selection has already been sent. Ask the studio to reopen it.',
  selection_outdated:
    'A photo that you chose has left the gallery. Check your selection and send it again.',
  selection_size:
    'The number of photos to choose has changed. Check your selection and send it again.',
};

type Problem = keyof typeof CHOICE_REFUSALS | null;

export type ChoiceAction = Extract<PhotoAction, { type: 'pick' | 'unpick' | 'selection' }>;

export const isChoice = (action: PhotoAction): action is ChoiceAction =>
  ['pick', 'unpick', 'selection'].includes(action.type);

async function checkSending(
  tx: Database,
  visit: Visit,
  list: LinkedList | undefined,
  photoIds: string[],
): Promise<Problem> {
  const onShow = await photosInView(tx, visit);
  if (!photoIds.every((id) => onShow.has(id))) return 'selection_outdated';

  // What the sender saw must be what the list holds, or someone's latest edit would be dropped.
  if (list) {
    const picks = await tx
      .selectDistinct({ id: actions.photoId })
      .from(actions)
      .where(isPickOn(list, visit.visitor.id));
    const held = picks.flatMap(({ id }) => (id && onShow.has(id) ? id : []));
    if (notInBoth(held, photoIds).length > 0) return 'list_edited';
  }

  const { selectionMin, selectionMax } = galleries;
  const limits =
    list ??
    onlyRow(
      await tx
        .select({ selectionMin, selectionMax })
        .from(galleries)
        .where(eq(galleries.id, visit.targetId)),
    );
  return selectionShortfall(photoIds.length, onShow.size, limits) ? 'selection_size' : null;
}

export async function checkChoice(
  tx: Database,
  visit: Visit,
  action: ChoiceAction,
  lists: LinkedList[],
): Promise<Problem> {
  const { listId, isShared = false } = action;
  const list = lists.find(({ id }) => id === listId);
  const isAsShown = listId ? list?.isTogether === isShared : !(await hasLists(tx, visit.targetId));
  if (!isAsShown) return 'list_changed';
  if (isLocked(await standingSending(tx, list, visit.visitor.id)))
    return list ? 'list_sent' : 'selection_locked';

  if (action.type === 'selection')
    return checkSending(tx, visit, list, [...new Set(action.photoIds)]);
  if (action.type === 'unpick') return null;
  const found = await photosInView(tx, visit, eq(galleryItems.id, action.photoId));
  return found.size === 0 ? 'photo_gone' : null;
}
