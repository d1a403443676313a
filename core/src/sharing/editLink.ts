import { changeLink } from '../api/contracts/sharing';
import { upgradeGallery } from '../galleries/editGallery';
import { mayLackSections } from '../rules/linkRights';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { sealLinkName } from './linkStatus';
import type { NamedSettings } from './makeLink';

/** Changes only what is named. The link keeps its address, and its open pages follow. */
export async function editLink(
  open: OpenWorkspace,
  id: string,
  targetId: string,
  { name, ...settings }: Partial<NamedSettings>,
): Promise<void> {
  const { account } = open;
  if (mayLackSections(settings.rights)) await upgradeGallery(open, targetId);
  await withCurrentKey(account, open.workspace, async ({ keyring }) => {
    const sealedName =
      name === undefined ? undefined : await sealLinkName(account.primitives, keyring, id, name);
    await account.api.call(changeLink, { params: { id }, body: { ...settings, sealedName } });
  });
}
