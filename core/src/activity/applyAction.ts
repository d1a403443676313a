import type { ClientAction, Picks } from '../api/contracts/clientActions';

/** What the server will make of an action. Applying one that it already holds changes nothing. */
export function applyAction(picks: Picks, action: ClientAction, at: number): Picks {
  const { hearts, comments, selections } = picks;
  switch (action.type) {
    case 'heart': {
      const others = hearts.filter((fileId) => fileId !== action.fileId);
      return { ...picks, hearts: action.on ? [...others, action.fileId] : others };
    }
    case 'comment': {
      const { id, fileId, bodyEnc } = action;
      if (comments.some((comment) => comment.id === id)) return picks;
      const comment = { id, fileId, bodyEnc, repliedBy: null, createdAt: at, editedAt: null };
      return { ...picks, comments: [...comments, comment] };
    }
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
      const { id, fileIds, bodyEnc } = action;
      if (selections.some((selection) => selection.id === id)) return picks;
      const selection = { id, fileIds, bodyEnc, createdAt: at, reopenedAt: null };
      return { ...picks, selections: [selection, ...selections.slice(0, 1)] };
    }
  }
}
