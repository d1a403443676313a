import { wholeLibrary } from '../library/placeItems';
import { createNamer, repairName } from '../rules/names';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { loadGranter } from './granter';

/**
 * A folder that comes from elsewhere joins one of its name. If a link shows any of that one, this
 * gives the path a numbered name instead, so that no client sees another's files by coincidence.
 */
export async function avoidShared(
  open: OpenWorkspace,
  parentId: string | null,
): Promise<(path: readonly string[]) => string[]> {
  const [library, { targetIds }] = await Promise.all([
    wholeLibrary(open),
    loadGranter(open.account, open.workspace),
  ]);
  const taken = targetIds.flatMap(
    (id) => library.path(id).find((folder) => folder.parentId === parentId)?.name ?? [],
  );
  return ([top, ...below]) =>
    top === undefined ? [] : [createNamer(taken)(repairName(top, 'folder'), 'folder'), ...below];
}
