import { MAX_ITEMS_PER_CALL } from '../api/contracts/library';
import { MAX_GRANTS_PER_CALL, type NewGrant } from '../api/contracts/sharing';
import { chunks, groupBy, remembered } from '../lists';
import { createNamer } from '../rules/names';
import { loadGranter } from '../sharing/granter';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { Workspace } from '../workspaces/workspace';
import type { Item } from './item';
import type { Library } from './library';

/** Names, depths and grants can only be judged from the whole tree. */
export const wholeLibrary = (open: OpenWorkspace): Promise<Library> =>
  open.library.isComplete ? Promise.resolve(open.library) : open.sync();

export async function inCalls<Entry>(
  entries: readonly Entry[],
  send: (some: Entry[]) => Promise<unknown>,
): Promise<void> {
  for (const some of chunks(entries, MAX_ITEMS_PER_CALL)) await send(some);
}

export function withName<Named extends Item>(item: Named, name: string): Named {
  const record = name === item.record.name ? item.record : { ...item.record, name };
  return { ...item, name, record };
}

/** Numbers the items whose names are taken in the folders that they enter. Others keep their record. */
export function withFreeNames(library: Pick<Library, 'children'>, items: readonly Item[]): Item[] {
  const namers = new Map<string | null, ReturnType<typeof createNamer>>();
  return items.map((item) => {
    const freeName = remembered(namers, item.parentId, () =>
      createNamer(library.children(item.parentId).map(({ name }) => name)),
    );
    return withName(item, freeName(item.name, item.kind));
  });
}

/** The grants that items owe to links on the folders above them, once the index shows them there. */
export async function grantsForPlaced(
  open: OpenWorkspace,
  workspace: Workspace,
  items: readonly Item[],
  reach: 'alone' | 'with contents',
): Promise<NewGrant[]> {
  if (items.every(({ parentId }) => parentId === null)) return [];
  const granter = await loadGranter(open.account, workspace);
  const { library } = open;
  const grants: NewGrant[] = [];
  for (const [parentId, siblings] of groupBy(items, (item) => item.parentId)) {
    const above = library.path(parentId).map(({ id }) => id);
    if (!granter.isShared(above) || grants.length >= MAX_GRANTS_PER_CALL) continue;
    const contents = reach === 'alone' ? [] : siblings.flatMap(({ id }) => library.descendants(id));
    grants.push(...(await granter.grantsFor(above, [...siblings, ...contents])));
  }
  return grants.slice(0, MAX_GRANTS_PER_CALL);
}
