import { putRecords, type RecordSwap } from '../api/contracts/library';
import { isApiError } from '../api/errors';
import type { ItemRecord, StudioRecord } from '../crypto/itemKeys';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { Workspace } from '../workspaces/workspace';
import { inCalls, withFreeNames, wholeLibrary } from './placeItems';
import { isFile, type Item } from './item';
import { sealRecords } from './itemRows';

/** A try fails only because another write succeeded, so this many devices can race for one item. */
const MOST_TRIES = 8;

/** The fields to set. The rest of each record is kept. */
interface RecordChange {
  record?: Partial<ItemRecord>;
  /** For files only. */
  studio?: StudioRecord;
}

/** It may be asked several times, each time about a fresher item. Null leaves the item alone. */
type Edit = (item: Item) => RecordChange | null;

function edited(item: Item | undefined, edit: Edit): Item[] {
  const change = item && edit(item);
  if (!change) return [];
  const record = { ...item.record, ...change.record };
  const studio = isFile(item) && change.studio && { studio: { ...item.studio, ...change.studio } };
  return [{ ...item, ...studio, record, name: record.name }];
}

/** Runs a write that swaps records, and runs it again after a sync if one of its rows had changed. */
export async function onFreshRows<Result>(
  open: OpenWorkspace,
  write: (workspace: Workspace) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await withCurrentKey(open.account, open.workspace, write);
    } catch (error) {
      if (tries === MOST_TRIES || !isApiError(error, 'item_changed')) throw error;
      await open.sync();
    }
  }
}

function sealSwaps(
  { account }: OpenWorkspace,
  { keyring }: Workspace,
  items: readonly Item[],
): Promise<RecordSwap[]> {
  return Promise.all(
    items.map(async (item) => ({
      id: item.id,
      changeNumber: item.changeNumber,
      ...(await sealRecords(account.primitives, keyring, item)),
    })),
  );
}

/**
 * Syncs first for a folder that was made a moment ago and has no confirmed row yet, and for a file
 * whose studio record may be missing only from an index that release 1.0 saved.
 */
async function awaitRows(open: OpenWorkspace, ids: readonly string[]): Promise<void> {
  const rows = ids.map((id) => open.confirmed(id));
  if (rows.some((row) => !row || (isFile(row) && !row.studio))) await open.sync();
}

/**
 * Edits items' records as the server has them, those in Recently Deleted too, so that no other
 * device's change is undone. Gives what was saved: a purged item is passed over.
 */
export async function updateRecords(
  open: OpenWorkspace,
  itemIds: readonly string[],
  edit: Edit,
): Promise<Item[]> {
  const library = await wholeLibrary(open);
  const ids = [...new Set(itemIds)];
  const saved: Item[] = [];

  const save = (some: string[]): Promise<void> =>
    onFreshRows(open, async (workspace) => {
      await awaitRows(open, some);
      const changed = some.flatMap((id) => edited(open.confirmed(id), edit));
      if (changed.length === 0) return;
      const items = await sealSwaps(open, workspace, changed);
      const body = { keyVersion: workspace.keyring.keyVersion, items };
      await open.account.api.call(putRecords, { params: { id: workspace.id }, body });
      saved.push(...changed);
    });
  const items = ids.flatMap((id) => edited(library.get(id), edit));
  await open.change({ items }, () => inCalls(ids, save));
  return saved;
}

/**
 * The records of items that a move or a restore had to number. One that has been renamed since
 * is named afresh from its new name.
 */
export async function sealNumbered(
  open: OpenWorkspace,
  workspace: Workspace,
  placed: readonly Item[],
  before: ReadonlyMap<string, Item>,
): Promise<RecordSwap[]> {
  const numbered = placed.filter(({ id, record }) => record !== before.get(id)?.record);
  const ids = new Set(numbered.map(({ id }) => id));
  await awaitRows(open, [...ids]);
  const fresh = numbered.flatMap(({ id, parentId, name }) => {
    const row = open.confirmed(id);
    const isRenamed = row?.record.name !== before.get(id)?.record.name;
    return row ? { ...row, parentId, name: isRenamed ? row.name : name } : [];
  });
  const children = (folderId: string | null): Item[] =>
    open.library.children(folderId).filter(({ id }) => !ids.has(id));
  return sealSwaps(open, workspace, withFreeNames({ children }, fresh));
}
