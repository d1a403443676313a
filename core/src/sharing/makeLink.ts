import {
  changeLink,
  createLink,
  createShare,
  type LinkSettings,
  type NewLinkKeys,
} from '../api/contracts/sharing';
import { newSeed, nextSeed, seedFrom } from '../crypto/formSeed';
import { givenRights, STANDARD_RIGHTS } from '../rules/linkRights';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { prepareLink } from './linkSecrets';
import { sealLinkName } from './linkStatus';
import { sendGrants } from './sendGrants';
import { prepareShare, type Share, type Target } from './shares';
import { itemsInside } from './targetItems';

export type NamedSettings = LinkSettings & { name?: string };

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
  { name, ...target }: Target & { name?: string },
  store: (keys: NewLinkKeys, share: Share) => Promise<unknown>,
  formSeed = newSeed(open.account.primitives),
): Promise<MadeLink> {
  const { account } = open;
  // A link's target never changes, so another target must be another link.
  const seed = seedFrom(formSeed, target.targetType, [...target.targetIds].sort().join());
  const library = await open.sync();
  return withCurrentKey(account, open.workspace, async (workspace) => {
    const { share, row } = await prepareShare(account, workspace, target, seed);
    await account.api.call(createShare, { params: { id: workspace.id }, body: row });
    await sendGrants(account, share, await itemsInside({ account, workspace, library }, target));
    const link = await prepareLink(account, workspace, share, seed);
    const sealedName = await sealLinkName(account.primitives, workspace.keyring, link.row.id, name);
    await store({ ...link.row, sealedName }, share);
    return { linkId: link.row.id, url: link.url };
  });
}

export async function makeLink(
  open: OpenWorkspace,
  target: Target,
  { name, ...settings }: NamedSettings,
  seed = newSeed(open.account.primitives),
): Promise<MadeLink> {
  const { api } = open.account;
  let isRevoked = false;

  async function bringUpToDate({ id, sealedName }: NewLinkKeys): Promise<void> {
    const rights = { ...STANDARD_RIGHTS, ...givenRights(settings) };
    await api.call(changeLink, { params: { id }, body: { ...settings, rights, sealedName } });
    await open.rows.sync();
    isRevoked = Boolean(open.rows.get('links', id)?.revokedAt);
  }

  const store = (keys: NewLinkKeys): Promise<unknown> =>
    api.call(createLink, { body: { ...keys, ...settings }, ifTaken: () => bringUpToDate(keys) });
  const sectionIds = settings.rights?.sectionIds;
  const link = await issueLink(open, { ...target, sectionIds, name }, store, seed);
  return isRevoked ? makeLink(open, target, { ...settings, name }, nextSeed(seed)) : link;
}
