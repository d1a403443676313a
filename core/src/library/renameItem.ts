import { notFound } from '../api/errors';
import { putRecord } from '../api/library';
import type { ItemRecord } from '../crypto/itemKeys';
import { createNamer, itemName } from '../rules/names';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { wholeLibrary } from './arrivals';
import type { Item } from './item';
import { sealRecord } from './itemRows';

async function requireItem(open: OpenWorkspace, itemId: string): Promise<Item> {
  const item = (await wholeLibrary(open)).get(itemId);
  if (!item) throw notFound('item');
  return item;
}

/** Changes some of an item's record and keeps the rest. */
export async function updateRecord(
  open: OpenWorkspace,
  itemId: string,
  details: Partial<ItemRecord>,
): Promise<void> {
  const { api, primitives } = open.account;
  const old = await requireItem(open, itemId);
  const record = { ...old.record, ...details };
  const item = { ...old, record, name: record.name };
  await open.change({ items: [item] }, async () => {
    const body = { nameEnc: await sealRecord(primitives, item) };
    return api.call(putRecord, { params: { id: item.workspaceId, itemId }, body });
  });
}

/** Resolves with the name that the item got, which is numbered if the wanted one was taken. */
export async function renameItem(
  open: OpenWorkspace,
  itemId: string,
  wanted: string,
): Promise<string> {
  const { parentId, kind } = await requireItem(open, itemId);
  const others = open.library.children(parentId).filter(({ id }) => id !== itemId);
  const name = createNamer(others.map((other) => other.name))(itemName.parse(wanted), kind);
  await updateRecord(open, itemId, { name });
  return name;
}
