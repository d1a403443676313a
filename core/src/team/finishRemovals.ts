import type { Account } from '../accounts/account';
import type { Vault } from '../accounts/vault';
import { renewWithdrawnRequests } from '../requests/fileRequest';
import { replaceWithdrawnLinks } from '../sharing/replaceLinks';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { owesRotation, rotateAfterLeavers } from './manageTeam';
import { loadTeam } from './team';

const TO_RESEND = 'team/toResend';

export interface LinkToResend {
  title: string;
  url: string;
}

export const linksToResend = async (vault: Vault): Promise<LinkToResend[]> =>
  (await vault.getJson<LinkToResend[]>(TO_RESEND)) ?? [];

export const forgetLinksToResend = (vault: Vault): Promise<void> => vault.delete(TO_RESEND);

async function replaceLinks(open: OpenWorkspace, vault: Vault): Promise<void> {
  // One at a time, since the server stops listing a link as soon as it is replaced.
  const keep = async (link: LinkToResend): Promise<void> =>
    vault.setJson(TO_RESEND, [...(await linksToResend(vault)), link]);
  await open.sync();
  await replaceWithdrawnLinks(open, keep);
  await renewWithdrawnRequests(open, keep);
}

/**
 * What only the owner's device can do once someone has gone: rotate the keys that a leaver held,
 * and replace the links that were ended. `reopen` gives a workspace with its latest key.
 */
export async function finishRemovals(
  account: Account,
  vault: Vault,
  reopen: (workspaceId: string) => Promise<OpenWorkspace | undefined>,
): Promise<void> {
  let team = await loadTeam(account);
  if (owesRotation(team)) team = await rotateAfterLeavers(account).then(() => loadTeam(account));
  for (const { workspaceId, keyVersion } of team.rosters.map(({ keyring }) => keyring)) {
    const finishedUpTo = `team/finishedUpTo/${workspaceId}`;
    if (keyVersion <= ((await vault.getJson<number>(finishedUpTo)) ?? 1)) continue;
    const open = await reopen(workspaceId);
    if (open) await replaceLinks(open, vault);
    await vault.setJson(finishedUpTo, keyVersion);
  }
}
