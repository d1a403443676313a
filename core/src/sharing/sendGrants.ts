import type { Account } from '../accounts/account';
import { MAX_GRANTS_PER_CALL, fillShare } from '../api/sharing';
import { grant } from '../crypto/shareKeys';
import type { Keyed } from './shares';
import type { Siblings } from './targetItems';

/** Sends the keys that a share lacks, and a new place for each of their siblings. */
export async function sendGrants(
  { api, primitives }: Account,
  share: Keyed,
  inside: readonly Siblings[],
  lacks: (itemId: string) => boolean = () => true,
): Promise<void> {
  const placed = inside
    .filter((siblings) => siblings.some(({ id }) => lacks(id)))
    .flatMap((siblings) => siblings.map(({ id, key }, position) => ({ id, key, position })));

  for (let start = 0; start < placed.length; start += MAX_GRANTS_PER_CALL) {
    const items = await Promise.all(
      placed.slice(start, start + MAX_GRANTS_PER_CALL).map(async ({ id, key, position }) => ({
        itemId: id,
        position,
        wrappedKey: lacks(id) ? await grant.seal(primitives, share.key, id, key) : undefined,
      })),
    );
    await api.call(fillShare, { params: { id: share.id }, body: { items } });
  }
}
