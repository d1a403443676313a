import type { Account } from '../accounts/account';
import {
  listUnbrandedLinks,
  postLinkedBrandKeys,
  type LinkedBrandKey,
  type UnbrandedLink,
} from '../api/contracts/brand';
import type { Task } from '../background/scheduler';
import { inEachWorkspace, type TaskDevice } from '../background/tasks';
import type { Bytes } from '../bytes';
import { fulfilled } from '../fulfilled';
import { openAddress, sealLinkedBrandKey } from '../sharing/linkSecrets';
import type { Workspace } from '../workspaces/workspace';
import { findBrandKey } from './brandKey';

/** Gives the brand key to links that were made without it. One that is damaged holds up no other. */
export async function brandSentLinks(
  account: Account,
  workspace: Workspace,
  after?: string,
): Promise<void> {
  const { api, primitives: cipher } = account;
  const params = { id: workspace.id };

  async function seal(link: UnbrandedLink, brandKey: Bytes): Promise<LinkedBrandKey> {
    const address = await openAddress(cipher, workspace.keyring, link);
    return { id: link.id, linkedBrandKey: await sealLinkedBrandKey(cipher, address, brandKey) };
  }

  const { links, next } = await api.call(listUnbrandedLinks, { params, query: { after } });
  const brandKey = links.length > 0 && (await findBrandKey(account, workspace));
  if (!brandKey) return;
  const sealed = await fulfilled(links.map((link) => seal(link, brandKey)));
  await api.call(postLinkedBrandKeys, { params, body: { links: sealed } });
  if (next) await brandSentLinks(account, workspace, next);
}

export const brandLinks = ({ account, hub }: TaskDevice): Task<'brandLinks'> =>
  inEachWorkspace(hub, {
    name: 'brandLinks',
    events: [],
    run: (workspace) => brandSentLinks(account, workspace),
  });
