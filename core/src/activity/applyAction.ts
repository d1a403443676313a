import type { ClientAction, CommentRow, PhotoAction, Picks } from '../api/contracts/clientActions';

/** An action that names files, as one on their photos. */
export function onPhotos(action: ClientAction, photoOf: (fileId: string) => string): PhotoAction {
  if ('fileId' in action) return { ...action, photoId: photoOf(action.fileId) };
  return 'fileIds' in action ? { ...action, photoIds: action.fileIds.map(photoOf) } : action;
}

function withComment(picks: Picks, comment: CommentRow): Picks {
  if (picks.comments.some(({ id }) => id === comment.id)) return picks;
  return { ...picks, comments: [...picks.comments, comment] };
}

/** What the server will make of an action. Applying one that it already holds changes nothing. */
export function applyAction(picks: Picks, given: ClientAction, at: number): Picks {
  const action = onPhotos(given, (fileId) => fileId);
  const { hearts, comments, selections } = picks;
  switch (action.type) {
    case 'heart': {
      const others = hearts.filter((photoId) => photoId !== action.photoId);
      return { ...picks, hearts: action.on ? [...others, action.photoId] : others };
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
    case 'restoreComment':
      return withComment(picks, action.comment);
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
      return { ...picks, comments: comments.filter(({ id }) => id !== action.commentId) };
    case 'selection': {
      const { id, photoIds, bodyEnc } = action;
      if (selections.some((selection) => selection.id === id)) return picks;
      const selection = { id, photoIds, bodyEnc, createdAt: at, reopenedAt: null };
      return { ...picks, selections: [selection, ...selections.slice(0, 1)] };
    }
  }
}
