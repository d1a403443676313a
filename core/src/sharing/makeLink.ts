import {
  createLink,
  createShare,
  type LinkSettings,
  type NewLinkKeys,
} from '../api/contracts/sharing';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { prepareLink } from './linkSecrets';
import { sendGrants } from './sendGrants';
import { prepareShare, type Target } from './shares';
import { itemsInside } from './targetItems';

export interface MadeLink {
  linkId: string;
  url: string;
}

/**
 * Each link gets a share key of its own, so a revoked link's key opens nothing added later. The
 * link is stored last, so nobody meets a share that is half filled.
 */
export async function issueLink(
  open: OpenWorkspace,
  target: Target,
  store: (keys: NewLinkKeys) => Promise<unknown>,
): Promise<MadeLink> {
  const { account } = open;
  const library = await open.sync();
  return withCurrentKey(account, open.workspace, async (workspace) => {
    const { share, row } = await prepareShare(account, workspace, target);
    await account.api.call(createShare, { params: { id: workspace.id }, body: row });
    await sendGrants(account, share, await itemsInside({ account, workspace, library }, target));
    const link = await prepareLink(account, workspace, share);
    await store(link.row);
    return { linkId: link.row.id, url: link.url };
  });
}

export function makeLink(
  open: OpenWorkspace,
  target: Target,
  settings: LinkSettings,
): Promise<MadeLink> {
  return issueLink(open, { ...target, sectionIds: settings.rights?.sectionIds }, (keys) =>
    open.account.api.call(createLink, { body: { ...keys, ...settings } }),
  );
}
