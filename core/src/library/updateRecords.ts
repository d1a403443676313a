import { notFound } from '../api/errors';
import { putRecords } from '../api/contracts/library';
import type { ItemRecord } from '../crypto/itemKeys';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { inCalls, wholeLibrary } from './arrivals';
import type { Item } from './item';
import { sealRecord } from './itemRows';
import type { Library } from './library';

export function requireItem(library: Library, itemId: string): Item {
  const item = library.get(itemId);
  if (!item) throw notFound('item');
  return item;
}

/** Changes some of each item's record and keeps the rest. */
export async function updateRecords(
  open: OpenWorkspace,
  changes: readonly { id: string; details: Partial<ItemRecord> }[],
): Promise<void> {
  const { api, primitives } = open.account;
  const library = await wholeLibrary(open);
  const changed = changes.map(({ id, details }) => {
    const old = requireItem(library, id);
    const record = { ...old.record, ...details };
    return { ...old, record, name: record.name };
  });

  async function send(some: Item[]): Promise<unknown> {
    const items = await Promise.all(
      some.map(async (item) => ({ id: item.id, nameEnc: await sealRecord(primitives, item) })),
    );
    return api.call(putRecords, { params: { id: open.workspace.id }, body: { items } });
  }
  await open.change({ items: changed }, () => inCalls(changed, send));
}
