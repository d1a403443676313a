import type { Account } from '../accounts/account';
import type { EndpointInput } from '../api/contracts/endpoint';
import { fillShare } from '../api/contracts/sharing';
import { grant } from '../crypto/shareKeys';
import { chunks } from '../lists';
import { mayGrant, type Share } from './shares';
import type { Siblings } from './targetItems';

/** The device seals one batch while the server stores the one before. */
const GRANTS_PER_BATCH = 1000;

type Placed = EndpointInput<typeof fillShare>['body']['items'][number];

/** Sends the keys that a share lacks, and a new place for each of their siblings. */
export async function sendGrants(
  { api, primitives }: Account,
  share: Share,
  inside: readonly Siblings[],
  lacks: (itemId: string) => boolean = () => true,
): Promise<void> {
  const placed = inside
    .map((siblings) => siblings.filter((item) => mayGrant(share, item)))
    .filter((siblings) => siblings.some(({ id }) => lacks(id)))
    .flatMap((siblings) => siblings.map(({ id, key }, position) => ({ id, key, position })));

  const seal = (batch: typeof placed = []): Promise<Placed[]> =>
    Promise.all(
      batch.map(async ({ id, key, position }) => ({
        itemId: id,
        position,
        wrappedKey: lacks(id) ? await grant.seal(primitives, share.key, id, key) : undefined,
      })),
    );

  const batches = chunks(placed, GRANTS_PER_BATCH);
  let items = await seal(batches.shift());
  while (items.length > 0) {
    const storing = api.call(fillShare, { params: { id: share.id }, body: { items } });
    [items] = await Promise.all([seal(batches.shift()), storing]);
  }
}
