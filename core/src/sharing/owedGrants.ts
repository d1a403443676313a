import type { EndpointOutput } from '../api/contracts/endpoint';
import { fillShare, listOwedGrants, MOST_OWED_IDS } from '../api/contracts/sharing';
import { leaveBrandKey, wrapBrandKey } from '../brand/brandKey';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { sendGrants } from './sendGrants';
import { openShares } from './shares';
import { itemsInside } from './targetItems';

/** Gives links what they still lack. The server says what is owed, and this device what is inside. */
export async function settleOwedGrants(
  open: OpenWorkspace,
  known?: EndpointOutput<typeof listOwedGrants>,
): Promise<void> {
  const { account } = open;
  const fetchPage = (after?: string): Promise<EndpointOutput<typeof listOwedGrants>> =>
    account.api.call(listOwedGrants, { params: { id: open.workspace.id }, query: { after } });
  const owed = known ?? (await fetchPage());
  if (owed.shares.length > 0) await open.sync();
  const { workspace } = open;

  for (const row of owed.shares) {
    const [share] = await openShares(account.primitives, workspace.keyring, [row]);
    if (!share) continue;
    const lacking = new Set(row.itemIds);
    const lacks = (id: string): boolean => lacking.has(id) || row.itemIds.length === MOST_OWED_IDS;
    if (lacking.size > 0) await sendGrants(account, share, await itemsInside(open, share), lacks);
    const brandKeyWrapped = row.lacksBrand && (await wrapBrandKey(account, workspace, share));
    if (brandKeyWrapped)
      await account.api.call(fillShare, {
        params: { id: share.id },
        body: { items: [], brandKeyWrapped },
      });
  }
  if (owed.lacksBrandKey && workspace.ownerId === account.userId)
    await leaveBrandKey(account, workspace);
  if (owed.next) await settleOwedGrants(open, await fetchPage(owed.next));
}
