import type { ClientAction, CommentRow, PhotoAction, Picks } from '../api/contracts/clientActions';
import type { OwnLists } from '../choosing/namedLists';

export type OwnPicks = Picks & Partial<OwnLists>;

/** An action that names files, as one on their photos. */
export function onPhotos(action: ClientAction, photoOf: (fileId: string) => string): PhotoAction {
  if ('fileId' in action) return { ...action, photoId: photoOf(action.fileId) };
  return 'fileIds' in action ? { ...action, photoIds: action.fileIds.map(photoOf) } : action;
}

function withComment(picks: OwnPicks, comment: CommentRow): OwnPicks {
  if (picks.comments.some(({ id }) => id === comment.id)) return picks;
  return { ...picks, comments: [...picks.comments, comment] };
}

function withoutComment(picks: OwnPicks, id: string, pin: number | undefined): OwnPicks {
  const comment = picks.comments.find((one) => one.id === id);
  const comments = picks.comments.filter((one) => one !== comment);
  if (!comment || !pin) return { ...picks, comments };
  const { photoId, versionId, isShared, createdAt } = comment;
  const deleted = { id, photoId, versionId, isShared, createdAt, pin };
  return { ...picks, comments, deletedPins: [...(picks.deletedPins ?? []), deleted] };
}

/** What the server will make of an action. Applying one that it already holds changes nothing. */
export function applyAction(picks: OwnPicks, given: ClientAction, at: number): OwnPicks {
  const action = onPhotos(given, (fileId) => fileId);
  const { hearts, comments, selections, leftOut = [], listPicks = [], sendings = [] } = picks;
  switch (action.type) {
    case 'heart': {
      const others = hearts.filter((photoId) => photoId !== action.photoId);
      if (action.on) return { ...picks, hearts: [...others, action.photoId] };
      return {
        ...picks,
        hearts: others,
        leftOut: picks.leftOut?.filter((id) => id !== action.photoId),
      };
    }
    case 'leaveOut': {
      const others = leftOut.filter((photoId) => !action.photoIds.includes(photoId));
      return { ...picks, leftOut: action.on ? [...others, ...action.photoIds] : others };
    }
    case 'pick': {
      const others = listPicks.filter(({ id }) => id !== action.id);
      return { ...picks, listPicks: [...others, { ...action, author: null }] };
    }
    case 'unpick': {
      const kept = listPicks.filter(
        ({ id, listId, photoId, author }) =>
          listId !== action.listId ||
          photoId !== action.photoId ||
          (author !== null && !action.pickIds.includes(id)),
      );
      return { ...picks, listPicks: kept };
    }
    case 'comment': {
      const { id, photoId, bodyEnc, versionId = null, isShared = false } = action;
      const own = { repliedBy: null, author: null, isUnread: false, editedAt: null, version: null };
      return withComment(picks, {
        ...own,
        id,
        photoId,
        bodyEnc,
        versionId,
        isShared,
        createdAt: at,
      });
    }
    case 'restoreComment': {
      const deletedPins = picks.deletedPins?.filter(({ id }) => id !== action.comment.id);
      return withComment({ ...picks, deletedPins }, action.comment);
    }
    case 'verdict':
      return picks;
    case 'editComment': {
      const edit = { bodyEnc: action.bodyEnc, editedAt: at };
      return {
        ...picks,
        comments: comments.map((old) => (old.id === action.commentId ? { ...old, ...edit } : old)),
      };
    }
    case 'deleteComment':
      return withoutComment(picks, action.commentId, action.pin);
    case 'selection': {
      const { id, photoIds, bodyEnc, listId } = action;
      if (selections.some((selection) => selection.id === id)) return picks;
      const selection = { id, photoIds, bodyEnc, createdAt: at, reopenedAt: null };
      if (!listId) return { ...picks, selections: [selection, ...selections.slice(0, 1)] };
      const others = sendings.filter((sending) => sending.listId !== listId);
      return { ...picks, sendings: [...others, { ...selection, listId }] };
    }
  }
}
