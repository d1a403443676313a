import { ApiError } from '../api/errors';

export const MAX_FOLDER_DEPTH = 10;

/** The workspace's root has depth 0, and a folder with no subfolder has height 1. */
export const fitsUnder = (parentDepth: number, subtreeHeight = 1): boolean =>
  parentDepth + subtreeHeight <= MAX_FOLDER_DEPTH;

export const tooDeep = (): ApiError =>
  new ApiError(422, 'too_deep', `Folders can be at most ${MAX_FOLDER_DEPTH} levels deep.`);

export const intoItself = (): ApiError =>
  new ApiError(422, 'into_itself', 'A folder can’t be moved into itself.');
