import { allPages } from '../api/contracts/paging';
import { getRequest } from '../api/contracts/requests';
import { isUnreadable } from '../api/contracts/unreadable';
import { countUnfinished } from '../api/contracts/uploads';
import { notFound } from '../api/errors';
import { indexClients, studioIn, type WorkKind } from '../clients/belongings';
import { fileIdsOf } from '../galleries/arrangement';
import { loadContents } from '../galleries/loadGalleries';
import { isFolder, type Item } from '../library/item';
import { ItemTree } from '../library/itemTree';
import type { Library, Tree } from '../library/library';
import { sortItems } from '../library/sortItems';
import { adoptArrivals } from '../requests/adopt';
import { fetchLinkShare } from '../sharing/linkSecrets';
import type { OpenedRow } from '../sync/rowKinds';
import { EMPTY_QUEUE, uploadsTo, type QueueSnapshot } from '../uploads/queue/snapshot';
import { isUnfinished } from '../uploads/queue/upload';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { WorkspaceHub } from '../workspaces/workspaceHub';
import { readOrList, trail, UNREADABLE, type Run } from './run';

export interface ClientAddress {
  id: string;
  workspaceId: string;
}

type Kind = WorkKind | 'clients' | 'templates';
type Rows = { [One in Kind]: readonly OpenedRow<One>[] };

interface Items {
  tree: Tree;
  /** Each folder before its contents. */
  items: readonly Item[];
}

/** What is exported from one workspace, as it stood when the run began. */
export interface Scope extends Rows, Items {
  open: OpenWorkspace;
  /** Recently Deleted, with each thing that was deleted at the top. */
  deleted: Items;
}

/** What this device has, and the server does not. */
export interface Unsent {
  queue: QueueSnapshot;
  releases: number;
}

const ONE_OF: Record<Kind, string> = {
  clients: 'A client',
  galleries: 'A gallery',
  links: 'A link',
  requests: 'A file request',
  signatures: 'A signature request',
  templates: 'A template',
};

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

/** The names of the folders above an item, outermost first. */
export const foldersAbove = ({ tree, deleted }: Scope, { id, parentId }: Item): string[] =>
  (deleted.tree.get(id) ? deleted.tree : tree).path(parentId).map(({ name }) => name);

export const everyItem = ({ items, deleted }: Scope): Item[] => [...items, ...deleted.items];

export const whereIn = ({ open }: Pick<Scope, 'open'>, ...names: string[]): string =>
  trail(open.workspace.name, ...names);

/** A copy, in order of name, that later changes to the Library leave alone. */
function itemsOf(taken: Item[]): Items {
  const tree = new ItemTree();
  for (const item of sortItems(taken, { by: 'name', descending: false })) tree.set(item.id, item);
  return { tree, items: tree.descendants(null) };
}

const deletedIn = (library: Library): Item[] =>
  library
    .deleted()
    .flatMap(({ item, contents }) => [{ ...item, parentId: null }, ...contents])
    .map((item) => ({ ...item, deletedAt: null }));

/** What has yet to reach the server. Any of it may be a client's. */
async function listUnsent(run: Run, scopes: Scope[], { queue, releases }: Unsent): Promise<void> {
  const add = (count: number, what: string, where: string, reason: string): unknown =>
    count > 0 && run.problems.push({ name: counted(count, what), where, reason });
  const isHere = 'Not uploaded from this device yet.';

  add(releases, 'signed release', '', isHere);
  for (const scope of scopes) {
    const { id } = scope.open.workspace;
    const where = whereIn(scope);
    // A photo that already shows is listed by name, when its original is asked for.
    const waiting = uploadsTo(queue, id).filter(
      (one) => isUnfinished(one) && !scope.tree.get(one.fileId),
    );
    add(waiting.length, 'file', where, isHere);
    const unfinished = await readOrList(run, { name: 'Unfinished uploads', where }, () =>
      run.account.api.call(countUnfinished, { params: { id } }),
    );
    const isElsewhere = 'Still coming from another device, which may have more to send.';
    add(unfinished?.uploadsElsewhere ?? 0, 'file', where, isElsewhere);
  }
}

/** What is known to be there, though not even its name can be read. Any of it may be a client's. */
function listUnreadable({ problems }: Run, scope: Scope): void {
  const { open, items, requests } = scope;
  const { library, rows } = open;
  const add = (count: number, what: string, reason: string, ...where: string[]): unknown =>
    count > 0 &&
    problems.push({ name: counted(count, what), where: whereIn(scope, ...where), reason });

  add(library.unreadable, 'item', UNREADABLE.damaged, 'Library');
  for (const id of [null, ...items.filter(isFolder).map((folder) => folder.id)]) {
    const names = library.path(id).map(({ name }) => name);
    add(library.newerIn(id).length, 'item', UNREADABLE.newer, 'Library', ...names);
  }
  for (const { title, unreadableCount } of requests)
    add(unreadableCount, 'received file', UNREADABLE.damaged, 'File requests', title);
  for (const [kind, name] of Object.entries(ONE_OF)) {
    for (const row of rows.list(kind as Kind).all) {
      if (isUnreadable(row))
        problems.push({ name, where: whereIn(scope), reason: UNREADABLE[row.unreadable] });
    }
  }
  if (rows.hasUnknownKinds)
    problems.push({ name: 'Other records', where: whereIn(scope), reason: UNREADABLE.newer });
}

async function synced(run: Run, hub: WorkspaceHub, id: string): Promise<OpenWorkspace> {
  const open = hub.open(id);
  if (!open) throw notFound('workspace');
  const received = { name: 'Newly received files', where: whereIn({ open }) };
  await readOrList(run, received, () => adoptArrivals(open));
  await Promise.all([open.sync(), open.rows.sync()]);
  return open;
}

function wholeWorkspace(open: OpenWorkspace): Scope {
  const templates = open.rows.list('templates').rows;
  const { library } = open;
  const deleted = itemsOf(deletedIn(library));
  return { ...studioIn(open), ...itemsOf(library.descendants(null)), open, templates, deleted };
}

/** A client's files are those in their folders, and those that their galleries and links show. */
async function oneClient(run: Run, open: OpenWorkspace, clientId: string): Promise<Scope> {
  const client = open.rows.get('clients', clientId);
  if (!client) throw notFound('client');
  const theirs = indexClients(studioIn(open)).belongingsOf(clientId);
  const roots = [theirs.folders.map(({ id }) => id)];
  const where = whereIn({ open });
  const add = async (name: string, read: () => Promise<string[]>): Promise<unknown> =>
    roots.push((await readOrList(run, { name: `The files of ${name}`, where }, read)) ?? []);

  for (const { id, title } of theirs.galleries)
    await add(title, async () => fileIdsOf((await loadContents(open, id)).arrangement));
  for (const { id, name, targetCount, firstTargetId } of theirs.links) {
    if (targetCount === 1) roots.push([firstTargetId]);
    else
      await add(
        name || 'a link',
        async () => (await fetchLinkShare(open.account, open.workspace, id)).targetIds,
      );
  }
  for (const { id, title } of theirs.requests) await add(title, () => receivedIds(open, id));

  const { library } = open;
  const taken = new Set<string>();
  for (const item of roots.flat().flatMap((id) => library.get(id) ?? [])) {
    const related = [...library.path(item.parentId), item, ...library.descendants(item.id)];
    for (const { id } of related) taken.add(id);
  }
  const items = itemsOf(library.descendants(null).filter(({ id }) => taken.has(id)));
  return { ...theirs, ...items, open, clients: [client], templates: [], deleted: itemsOf([]) };
}

async function receivedIds({ account }: OpenWorkspace, id: string): Promise<string[]> {
  const files = await allPages('files', (query) =>
    account.api.call(getRequest, { params: { id }, query }),
  );
  return files.map((file) => file.id);
}

/** One client, or else every workspace that the account owns. */
export async function findScopes(
  run: Run,
  hub: WorkspaceHub,
  client: ClientAddress | null,
  unsent: Unsent = { queue: EMPTY_QUEUE, releases: 0 },
): Promise<Scope[]> {
  await hub.refresh();
  const scopes: Scope[] = [];
  if (client) {
    scopes.push(await oneClient(run, await synced(run, hub, client.workspaceId), client.id));
  } else {
    for (const { id } of hub.workspaces.filter(({ role }) => role === 'owner'))
      scopes.push(wholeWorkspace(await synced(run, hub, id)));
    const name = counted(hub.newerCount, 'workspace');
    if (hub.newerCount > 0) run.problems.push({ name, where: '', reason: UNREADABLE.newer });
  }
  await listUnsent(run, scopes, unsent);
  for (const scope of scopes) listUnreadable(run, scope);
  return scopes;
}
